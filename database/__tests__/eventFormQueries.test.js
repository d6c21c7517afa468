import { setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createEvent } from "../../test/factories";
import { listRecentItemLabels } from "../eventFormQueries";

setUpActionTests();

test.each([
  ["", ["水筒", "帽子", "水着"]],
  ["ﾌﾟｰﾙ", ["水着", "水筒", "帽子"]]
])("for the title %j, recent item labels are %j", async (title, expected) => {
  const events = [
    createEvent({ title: "プール", labels: ["水着"] }),
    createEvent({ labels: ["水筒"] }),
    createEvent({ labels: ["水筒", "帽子"] })
  ];
  const { database } = await startTestApp({ events });

  expect(await listRecentItemLabels(database, title)).toEqual(expected);
});
