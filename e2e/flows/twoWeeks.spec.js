import {
  getButton,
  getControl,
  getField,
  getHeading,
  openTab,
  pickDate,
  pressButton,
  selectOption
} from "../support/controls";
import {
  listPendingReminders,
  openPreview,
  setClock,
  simulateForeground
} from "../support/preview";
import { expect, test } from "../support/test";

// Monday, October 11 is スポーツの日.
const SAMPLE = {
  children: [{ name: "はな" }, { name: "そら" }],
  events: [
    {
      date: "2027-10-07",
      title: "身体測定",
      childIndex: 1,
      dismissalTime: "12:10",
      items: ["体操着"]
    },
    { date: "2027-10-15", title: "工作", childIndex: 0, items: ["牛乳パック"] }
  ]
};

async function checkItems(page, labels) {
  for (const label of labels) {
    await getControl(page, "checkbox", label).click();
    await expect(getControl(page, "checkbox", label)).toBeChecked();
  }
}

async function enterWeeklyItems(page) {
  await pressButton(page, "いつもの持ち物");
  await pressButton(page, "お昼寝布団を追加");
  await selectOption(page, "そら");
  await pressButton(page, "上履きを追加");
  await pressButton(page, "体操服を追加");
  await checkItems(page, ["体操服、木曜日"]);
  await pressButton(page, "戻る");
}

async function setAdvanceReminder(page) {
  await pressButton(page, /^10月15日/);
  await pressButton(page, /^早めの通知/);
  await selectOption(page, "1週間前");
  await pressButton(page, "保存");
}

async function addOneOffItem(page) {
  await pressButton(page, "あしたの持ち物を追加");
  await getField(page, "持ち物の名前").fill("どんぐり");
  await pressButton(page, "はなに追加");
  await expect(getControl(page, "checkbox", "どんぐり")).toBeVisible();
}

async function addLateEvent(page) {
  await pressButton(page, "予定を追加");
  await getField(page, "タイトル").fill("いもほり");
  await selectOption(page, "明日");
  await selectOption(page, "はな");
  await getField(page, "新しい持ち物").fill("長ぐつ");
  await pressButton(page, "保存");
  await pressButton(page, "朝7:00に通知する");
}

async function addPause(page) {
  await openTab(page, "設定");
  await pressButton(page, "いつもの持ち物");
  await selectOption(page, "そら");
  await pressButton(page, "お休みの期間を追加");
  await pressButton(page, "振替休業日");
  await pressButton(page, /^始まりの日/);
  await pickDate(page, "2027年10月18日");
  await pressButton(page, "保存");
  await expect(getButton(page, /^振替休業日/)).toBeVisible();
  await pressButton(page, "戻る");
  await openTab(page, "予定");
}

const MONDAY_EVENING = [
  "19:00 はな：明日の持ち物 / 持ち物：お昼寝布団",
  "19:00 そら：明日の持ち物 / 持ち物：上履き・体操服"
];

// `morning` and `evening` are the notifications that arrive; the parent acts at 15:00 and 20:30.
const DAYS = [
  { date: "10-03", evening: MONDAY_EVENING },
  { date: "10-04", at2030: addLateEvent },
  {
    date: "10-05",
    morning: ["07:00 今日の持ち物、あと1つ / はな：長ぐつ"],
    at1500: addOneOffItem,
    evening: ["19:00 はな：明日の持ち物 / 持ち物：どんぐり"],
    at2030: (page) => checkItems(page, ["どんぐり"])
  },
  { date: "10-06", evening: ["19:00 そら：明日は身体測定 / 持ち物：体操着\n12:10下校"] },
  { date: "10-07", morning: ["07:00 今日の持ち物、あと1つ / そら：体操着"] },
  {
    date: "10-08",
    at1500: (page) => expect(getHeading(page, "火曜日の持ち物")).toBeVisible(),
    evening: ["19:00 はな：1週間後は工作 / 持ち物：牛乳パック"]
  },
  { date: "10-09" },
  { date: "10-10" },
  { date: "10-11", evening: MONDAY_EVENING, at2030: (page) => checkItems(page, ["上履き"]) },
  { date: "10-12", morning: ["07:00 今日の持ち物、あと2つ / はな：お昼寝布団\nそら：体操服"] },
  {
    date: "10-13",
    evening: ["19:00 そら：明日の持ち物 / 持ち物：体操服"],
    at2030: (page) => checkItems(page, ["体操服"])
  },
  { date: "10-14", evening: ["19:00 はな：明日は工作 / 持ち物：牛乳パック"] },
  { date: "10-15", morning: ["07:00 今日の持ち物、あと1つ / はな：牛乳パック"], at1500: addPause },
  { date: "10-16" },
  { date: "10-17", evening: [MONDAY_EVENING[0]] },
  { date: "10-18", morning: ["07:00 今日の持ち物、あと1つ / はな：お昼寝布団"] }
];

/** Expects exactly these notifications until `time`, delivers them, and opens the app then. */
async function advanceTo(page, date, time, expectedNotifications = []) {
  async function listDueNotifications() {
    return (await listPendingReminders(page))
      .filter(({ fireAt }) => fireAt <= `2027-${date} ${time}`)
      .map(({ fireAt, title, body }) => `${fireAt.slice(-5)} ${title} / ${body}`)
      .sort();
  }

  await expect.poll(listDueNotifications).toEqual(expectedNotifications.toSorted());
  await setClock(page, `2027-${date}T${time}`);
  await page.evaluate(() => globalThis.ashitakuDev.services.notifier.deliverDue());
  await simulateForeground(page);
}

test("a parent of two is reminded through two weeks with a Monday holiday", async ({ page }) => {
  await openPreview(page, { sample: SAMPLE, now: "2027-10-03T10:00" });
  await test.step("enter the weekly items", () => enterWeeklyItems(page));
  await test.step("ask for a week's notice", () => setAdvanceReminder(page));

  for (const day of DAYS) {
    await test.step(day.date, async () => {
      await advanceTo(page, day.date, "15:00", day.morning);
      await day.at1500?.(page);
      await advanceTo(page, day.date, "20:30", day.evening);
      await day.at2030?.(page);
    });
  }
});
