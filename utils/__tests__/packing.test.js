import { createEvent } from "../../test/factories";
import { countPackedItems, sortEventsByChild } from "../packing";

test("orders events as the children are ordered, with no child last", () => {
  const events = [null, "sora", "hana"].map((childId) => createEvent({ childId }));

  const sortedEvents = sortEventsByChild(events, [{ id: "hana" }, { id: "sora" }]);

  expect(sortedEvents.map((event) => event.childId)).toEqual(["hana", "sora", null]);
});

test("counts packed items across events", () => {
  const events = [
    createEvent({ items: [{ label: "水筒", isPacked: true }] }),
    createEvent({ labels: ["帽子", "名札"] })
  ];

  expect(countPackedItems(events)).toEqual({ packedCount: 1, itemCount: 3 });
});
