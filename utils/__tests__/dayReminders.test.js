import { createChild, createEvent } from "../../test/factories";
import { createPlanInputs, createWeeklyItem } from "../../test/routineFactories";
import { getDateFromReminderId, getReminderDate, listRemindersOn } from "../dayReminders";

const HANA = createChild({ id: "hana" });
const SORA = createChild({ id: "sora", name: "そら" });

/** The default event date, 2027-05-12, is a Wednesday. */
function listTexts(overrides, fireDate = "2027-05-11") {
  const inputs = createPlanInputs({ children: [HANA, SORA], ...overrides });
  return listRemindersOn(inputs, fireDate).map(({ title, body }) => [title, body]);
}

test.each([
  ["2027-05-12", new Date(2027, 4, 11, 20, 30)],
  ["2028-01-01", new Date(2027, 11, 31, 20, 30)],
  ["2028-03-01", new Date(2028, 1, 29, 20, 30)],
  ["2027-03-15", new Date(2027, 2, 14, 20, 30)],
  ["2027-11-08", new Date(2027, 10, 7, 20, 30)]
])("the reminder for %s is at the local time on the day before", (date, expected) => {
  expect(getReminderDate(date, "20:30")).toEqual(expected);
});

describe("the evening reminder", () => {
  test("lists the items under the child's name and the title", () => {
    const events = [createEvent({ childId: "hana", labels: ["水筒", "お弁当"] })];

    expect(listTexts({ events })).toEqual([["はな：明日は遠足", "持ち物：水筒・お弁当"]]);
  });

  test("says so when an event has no items", () => {
    expect(listTexts({ events: [createEvent()] })).toEqual([
      ["明日は遠足", "持ち物の登録はありません"]
    ]);
  });

  test("combines events with one line each", () => {
    const events = [createEvent({ labels: ["水筒"] }), createEvent({ title: "身体測定" })];

    expect(listTexts({ events })).toEqual([
      ["明日は遠足・身体測定", "【遠足】持ち物：水筒\n【身体測定】持ち物の登録はありません"]
    ]);
  });

  test("is separate for each sibling", () => {
    const events = [createEvent({ childId: "sora" }), createEvent({ childId: "hana" })];

    expect(listTexts({ events }).map(([title]) => title)).toEqual([
      "はな：明日は遠足",
      "そら：明日は遠足"
    ]);
  });

  test("gives the dismissal time on a further line", () => {
    const events = [createEvent({ labels: ["水筒"], dismissalTime: "12:10" })];

    expect(listTexts({ events })).toEqual([["明日は遠足", "持ち物：水筒\n12:10下校"]]);
  });

  test("has its own title on a day with only weekly items", () => {
    const weeklyItems = [createWeeklyItem("体操服", [3], "sora")];

    expect(listTexts({ weeklyItems })).toEqual([["そら：明日の持ち物", "持ち物：体操服"]]);
  });

  test("keeps a weekly item that is also in an event whose reminder is off", () => {
    const events = [createEvent({ labels: ["体操服", "水筒"], remindEnabled: false })];

    expect(listTexts({ events, weeklyItems: [createWeeklyItem("体操服", [3])] })).toEqual([
      ["明日の持ち物", "持ち物：体操服"]
    ]);
  });

  test.each([{ remindEnabled: false }, { kind: "deadline", isSubmitted: true }])(
    "is not sent for %j",
    (overrides) => {
      expect(listTexts({ events: [createEvent(overrides)] })).toEqual([]);
    }
  );
});

describe("the morning reminder", () => {
  const listMorningTexts = (overrides) =>
    listTexts({ morningReminderTime: "07:00", ...overrides }, "2027-05-12");

  test("lists the whole family's unpacked items", () => {
    const items = [{ label: "水筒", isPacked: true }, { label: "お弁当" }];
    const events = [
      createEvent({ childId: "hana", items }),
      createEvent({ childId: "sora", title: "調査票の提出", kind: "deadline" })
    ];
    const weeklyItems = [createWeeklyItem("体操服", [3], "sora")];

    expect(listMorningTexts({ events, weeklyItems })).toEqual([
      ["今日の持ち物、あと3つ", "はな：お弁当\nそら：調査票の提出・体操服"]
    ]);
  });

  test("leaves out a weekly item that was packed as the item of an event whose reminder is off", () => {
    const items = [{ label: "体操服", isPacked: true }];
    const events = [createEvent({ items, remindEnabled: false })];

    expect(listMorningTexts({ events, weeklyItems: [createWeeklyItem("体操服", [3])] })).toEqual(
      []
    );
  });

  test("is not sent when everything is packed", () => {
    const events = [createEvent({ items: [{ label: "水筒", isPacked: true }] })];

    expect(listMorningTexts({ events })).toEqual([]);
  });
});

test.each([
  [3, "2027-05-09", "3日後は工作"],
  [7, "2027-05-05", "1週間後は工作"]
])("an event reminds %i days ahead, without weekly items", (dayCount, fireDate, title) => {
  const events = [
    createEvent({ title: "工作", labels: ["牛乳パック"], advanceReminderDayCount: dayCount })
  ];
  const weeklyItems = [createWeeklyItem("体操服", [3])];

  expect(listTexts({ events, weeklyItems, shouldMoveHolidayItems: false }, fireDate)).toEqual([
    [title, "持ち物：牛乳パック"]
  ]);
});

test.each(["2027-05-09", "2027-05-11", "2027-05-12"])(
  "the id of the reminder on %s names the event's date",
  (fireDate) => {
    const events = [createEvent({ labels: ["水筒"], advanceReminderDayCount: 3 })];
    const inputs = createPlanInputs({ events, morningReminderTime: "07:00" });

    const [reminder] = listRemindersOn(inputs, fireDate);

    expect(getDateFromReminderId(reminder.id)).toBe("2027-05-12");
  }
);

test("reads no date from another notification's id", () => {
  expect(getDateFromReminderId("test-notification")).toBeNull();
});
