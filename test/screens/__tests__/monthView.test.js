import { createEvent } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { holdNextCall } from "../device";
import { getButton, getRadio, listEventRows, press, pressButtons } from "../interactions";
import { HANA, SORA } from "../records";

setUpScreenTests();

const OPTIONS = {
  children: [HANA, SORA],
  events: [
    createEvent({ childId: "hana" }),
    createEvent({ childId: "sora", title: "参観" }),
    createEvent({ date: "2027-06-04", title: "歯科検診" })
  ]
};

test("marks each child's days and the holidays, and lists the chosen day", async () => {
  await openApp("/", OPTIONS);
  await pressButtons("月で表示");
  expect(getRadio("5月5日(水)、こどもの日")).toBeOnTheScreen();

  await press("radio", "5月12日(水)、はな・そらの予定あり");

  expect(listEventRows().sort()).toEqual(["5月12日(水)、参観、そら", "5月12日(水)、遠足、はな"]);
});

test("steps to the next month, where Manual Add starts on the chosen day", async () => {
  await openApp("/", OPTIONS);

  await pressButtons("月で表示", "次の月");
  await press("radio", "6月4日(金)、未設定の予定あり");
  await pressButtons("予定を追加");

  expect(getButton("日付、6月4日(金)")).toBeOnTheScreen();
});

test("counts a second step that comes before the first month has loaded", async () => {
  const device = await openApp("/", OPTIONS);
  await pressButtons("月で表示");
  const releaseRead = holdNextCall(device.connection, "getAllAsync");

  await pressButtons("次の月", "次の月");
  await releaseRead();

  expect(getRadio("7月1日(木)")).toBeChecked();
});
