import { readRoutineRecords } from "../../database/routine";
import { setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createChild } from "../../test/factories";
import { createOneOffItem, createPause, createWeeklyItem } from "../../test/routineFactories";
import { deleteChild } from "../children";
import { addWeeklyItems, setWeeklyItemDay } from "../routine";

setUpActionTests();

const children = [createChild({ id: "hana" }), createChild({ id: "sora", name: "そら" })];
const SHOES = createWeeklyItem("上履き", [1], "hana");

test("keeps both of two weekday changes that start together", async () => {
  const services = await startTestApp({ children, weeklyItems: [SHOES] });

  await Promise.all([3, 5].map((weekday) => setWeeklyItemDay(services, SHOES.id, weekday, true)));

  const { weeklyItems } = await readRoutineRecords(services.database);
  expect(weeklyItems).toMatchObject([{ weekdays: [1, 3, 5] }]);
});

test("adds an item that only a sibling has", async () => {
  const services = await startTestApp({ children, weeklyItems: [SHOES] });

  const addedItems = await addWeeklyItems(services, { childId: "sora", labels: ["上履き"] });

  expect(addedItems).toMatchObject([{ childId: "sora", label: "上履き" }]);
});

test("deletes a child's routine with the child, also when the events are kept", async () => {
  const services = await startTestApp({
    children,
    weeklyItems: [SHOES, createWeeklyItem("体操服", [4], "sora")],
    pauses: [createPause("2027-07-21", "2027-08-31", "hana")],
    oneOffItems: [createOneOffItem("空き箱", "2027-05-11", "hana")]
  });

  await deleteChild(services, "hana", { shouldDeleteEvents: false });

  expect(await readRoutineRecords(services.database)).toMatchObject({
    weeklyItems: [{ label: "体操服" }],
    pauses: [],
    oneOffItems: []
  });
});
