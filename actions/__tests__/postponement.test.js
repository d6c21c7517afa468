import { getEvent } from "../../database/events";
import {
  describeEntries,
  describeEvents,
  describeReminders,
  restartApp,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createEvent, createScan } from "../../test/factories";
import { exportEvent, exportEvents } from "../calendar";
import { postponeEvent, saveEvent } from "../events";

setUpActionTests();

const trip = createEvent({
  items: [{ label: "水筒", isPacked: true }, { label: "帽子" }],
  startTime: "09:00",
  endTime: "14:00",
  note: "園庭に集合"
});
const rainDate = createEvent({ date: "2027-05-19", kind: "rainDate", labels: ["水筒", "傘"] });

function startWithRainDate(overrides) {
  return startTestApp({ events: [trip, { ...rainDate, ...overrides }] });
}

test.each([
  ["2027-05-19", ["2027-05-19 遠足"]],
  ["2027-05-26", ["2027-05-26 遠足"]],
  ["2027-05-14", ["2027-05-14 遠足", "2027-05-19 遠足"]]
])("postponing to %s, with a rain date on 2027-05-19, leaves %j", async (newDate, expected) => {
  const services = await startWithRainDate();

  await postponeEvent(services, trip.id, newDate);

  expect(await describeEvents(services)).toEqual(expected);
});

test("postponing to the second of two rain dates replaces both", async () => {
  const secondRainDate = createEvent({ date: "2027-05-26", kind: "rainDate" });
  const services = await startTestApp({ events: [trip, rainDate, secondRainDate] });

  await postponeEvent(services, trip.id, "2027-05-26");

  expect(await describeEvents(services)).toEqual(["2027-05-26 遠足"]);
});

test("editing the date replaces the rain date as postponing does", async () => {
  const services = await startWithRainDate({ title: "遠足予備日", kind: "event" });

  await saveEvent(services, { ...trip, date: "2027-05-19" });

  expect(await describeEvents(services)).toEqual(["2027-05-19 遠足"]);
});

test.each([
  ["once it is confirmed", [rainDate.id], ["2027-05-19 親子遠足"]],
  ["not without that", [], ["2027-05-19 親子遠足", "2027-05-19 遠足予備日"]]
])("a rain date from another sheet is replaced %s", async (_, replacedIds, expected) => {
  const scans = [createScan(), createScan()];
  const events = [
    { ...trip, title: "親子遠足", scanId: scans[0].id },
    { ...rainDate, title: "遠足予備日", scanId: scans[1].id }
  ];
  const services = await startTestApp({ scans, events });

  await postponeEvent(services, trip.id, "2027-05-19", { replacedIds });

  expect(await describeEvents(services)).toEqual(expected);
});

test.each([
  ["a past date", "2027-05-09"],
  ["its own date", "2027-05-01"]
])("a past event cannot be postponed to %s", async (_, newDate) => {
  const services = await startTestApp({ events: [{ ...trip, date: "2027-05-01" }] });

  await expect(postponeEvent(services, trip.id, newDate)).rejects.toThrow(`newDate is ${newDate}`);
});

test("a rain date stays when its note and the event's do not fit in one", async () => {
  const services = await startWithRainDate({ note: "あ".repeat(500) });

  await postponeEvent(services, trip.id, "2027-05-19");

  expect(await describeEvents(services)).toEqual(["2027-05-19 遠足", "2027-05-19 遠足"]);
});

describe("on its rain date, the event", () => {
  test("has one reminder, without the rain date's label", async () => {
    const services = await startWithRainDate();

    await postponeEvent(services, trip.id, "2027-05-19");

    expect(await describeReminders(services)).toEqual(["2027-05-18 19:00 明日は遠足"]);
  });

  test("has the items of both, none of them packed", async () => {
    const services = await startWithRainDate();

    const { event } = await postponeEvent(services, trip.id, "2027-05-19");

    expect(event.items).toMatchObject([
      { label: "水筒", isPacked: false },
      { label: "帽子", isPacked: false },
      { label: "傘", isPacked: false }
    ]);
  });

  test("takes the rain date's times and note", async () => {
    const times = { startTime: "10:00", endTime: null, dismissalTime: "13:30" };
    const services = await startWithRainDate({ ...times, allDay: false, note: "給食なし" });

    await postponeEvent(services, trip.id, "2027-05-19");

    expect(await getEvent(services.database, trip.id)).toMatchObject({
      ...times,
      note: "園庭に集合\n給食なし"
    });
  });

  test("keeps its own times when the rain date has none", async () => {
    const services = await startWithRainDate();

    const { event } = await postponeEvent(services, trip.id, "2027-05-19");

    expect(event).toMatchObject({ allDay: false, startTime: "09:00", endTime: "14:00" });
  });

  test("keeps a time that the parent has just edited", async () => {
    const services = await startWithRainDate({ allDay: false, startTime: "10:00" });

    const { event } = await saveEvent(services, {
      ...trip,
      date: "2027-05-19",
      startTime: "08:30"
    });

    expect(event.startTime).toBe("08:30");
  });
});

describe("the calendar", () => {
  test.each([
    ["the event", [trip.id]],
    ["the rain date", [rainDate.id]],
    ["both", [trip.id, rainDate.id]]
  ])("has one entry when %s had been exported", async (_, exportedIds) => {
    const services = await startWithRainDate();
    for (const id of exportedIds) await exportEvent(services, id);

    await postponeEvent(services, trip.id, "2027-05-19");

    expect(await describeEntries(services)).toEqual(["2027-05-19 遠足"]);
  });

  async function postponeWithFailedRemoval() {
    const services = await startWithRainDate();
    await exportEvents(services, [trip.id, rainDate.id]);
    jest.spyOn(services.calendar, "deleteEntry").mockRejectedValueOnce(new Error("injected"));
    return { services, result: await postponeEvent(services, trip.id, "2027-05-19") };
  }

  test("reports a rain date's entry that could not be removed", async () => {
    const { result } = await postponeWithFailedRemoval();

    expect(result.failedEntryCount).toBe(1);
  });

  test("loses that entry at the next launch", async () => {
    const { services } = await postponeWithFailedRemoval();

    await restartApp(services);

    expect(await describeEntries(services)).toEqual(["2027-05-19 遠足"]);
  });
});
