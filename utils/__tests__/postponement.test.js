import { createEvent } from "../../test/factories";
import { selectObsoleteRainDates } from "../postponement";
import { selectOuting } from "../rainDate";

const trip = createEvent({ id: "trip", title: "親子遠足", childId: "hana", scanId: "may" });

function createRainDate(overrides) {
  return createEvent({ date: "2027-05-19", kind: "rainDate", childId: "hana", ...overrides });
}

function classifyRainDate(rainDate, otherEvents = []) {
  const result = selectObsoleteRainDates(trip, "2027-05-19", [trip, ...otherEvents, rainDate]);
  if (result.sureRainDates.includes(rainDate)) return "sure";
  return result.unsureRainDates.includes(rainDate) ? "unsure" : "unrelated";
}

test.each([
  [{ title: "親子遠足" }, "sure"],
  [{ title: "親子遠足（雨天時の予備日）" }, "sure"],
  [{ title: "親子遠足 予備日", kind: "event" }, "sure"],
  [{ title: "遠足予備日", scanId: "may" }, "sure"],
  [{ title: "遠足予備日", scanId: "june" }, "unsure"],
  [{ title: "予備日" }, "unsure"],
  [{ title: "えんそく予備日" }, "unsure"],
  [{ title: "親子遠足予備日", childId: null }, "unsure"],
  [{ title: "親子遠足予備日", childId: "sora" }, "unrelated"],
  [{ title: "親子遠足予備日", date: "2027-05-20" }, "unrelated"],
  [{ title: "身体測定", kind: "event" }, "unrelated"]
])("for 親子遠足 moved to 2027-05-19, the rain date %j is %s", (overrides, expected) => {
  expect(classifyRainDate(createRainDate(overrides))).toBe(expected);
});

test("the rain date of another event is unrelated", () => {
  const sportsDay = createEvent({ title: "運動会", date: "2027-05-15", childId: "hana" });

  expect(classifyRainDate(createRainDate({ title: "運動会" }), [sportsDay])).toBe("unrelated");
});

test("the rain date of an event that is being renamed is unsure", () => {
  const rainDate = createRainDate({ title: "親子遠足" });
  const renamedTrip = { ...trip, title: "えんそく" };

  const result = selectObsoleteRainDates(renamedTrip, "2027-05-19", [trip, rainDate]);

  expect(result.unsureRainDates).toEqual([rainDate]);
});

describe("selectOuting", () => {
  const rainDate = createRainDate({ title: "遠足予備日", scanId: "may" });

  test("prefers an event from the rain date's sheet", () => {
    const laterTrip = createEvent({ date: "2027-05-15", childId: "hana" });

    expect(selectOuting(rainDate, [trip, laterTrip])).toBe(trip);
  });

  test("takes the latest of equal matches", () => {
    const laterTrip = { ...trip, date: "2027-05-15" };

    expect(selectOuting(rainDate, [trip, laterTrip])).toBe(laterTrip);
  });

  test.each([
    { date: "2027-05-19" },
    { date: "2027-03-19" },
    { kind: "deadline" },
    { childId: "sora" }
  ])("leaves out an event with %j", (overrides) => {
    expect(selectOuting(rainDate, [{ ...trip, ...overrides }])).toBeNull();
  });
});
