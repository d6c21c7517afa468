import { createChild, createEvent } from "../../test/factories";
import { formatEventTitle, formatPackingList } from "../eventText";

test.each([
  ["遠足", "event", "遠足"],
  ["遠足", "rainDate", "遠足（予備日）"],
  ["遠足予備日", "rainDate", "遠足予備日"]
])("the title %s of kind %s is shown as %s", (title, kind, expected) => {
  expect(formatEventTitle({ title, kind })).toBe(expected);
});

test("formats the packing list by child, with ticks and times", () => {
  const child = createChild();
  const events = [
    createEvent({ title: "資源回収" }),
    createEvent({
      childId: child.id,
      startTime: "09:30",
      items: [{ label: "水筒", isPacked: true }, { label: "帽子" }]
    })
  ];

  expect(formatPackingList({ date: "2027-05-12", events, children: [child] })).toBe(
    "5月12日(水)の持ち物\n\n■ はな：遠足 9:30\n☑ 水筒\n□ 帽子\n\n■ 資源回収\n持ち物の登録はありません"
  );
});
