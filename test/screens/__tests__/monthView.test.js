import { screen, within } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createEvent } from "../../factories";
import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import { holdNextCall } from "../device";
import { getButton, getRadio, listEventRows, pressControl, pressButtons } from "../interactions";
import { HANA, SORA } from "../records";

setUpScreenTests();

const EVENTS = [
  createEvent({ childId: "hana" }),
  createEvent({ childId: "sora", title: "参観" }),
  createEvent({ date: "2027-06-04", title: "歯科検診" })
];

async function openMonth(events = EVENTS) {
  const device = await openApp("/", { children: [HANA, SORA], events });
  await pressControl("radio", "月");
  return device;
}

function swipeMonth(translationX) {
  const pan = getByGestureTestId("monthSwipe");
  return runUntilIdle(() => fireGestureHandler(pan, [{ translationX: 0 }, { translationX }]));
}

test("shows each title in its child's colour", async () => {
  await openMonth();

  const cell = within(getRadio("5月12日(水)、はな：遠足、そら：参観"));

  expect(cell.getByText("遠足")).toHaveStyle({ color: "#A03A55" });
  expect(cell.getByText("参観")).toHaveStyle({ color: "#27608A" });
});

test("names a holiday, and counts the titles that do not fit below it", async () => {
  await openMonth(["一", "二", "三"].map((title) => createEvent({ title, date: "2027-05-05" })));

  expect(getRadio("5月5日(水)、こどもの日、一、ほか2件")).toHaveTextContent("5こどもの日一+2");
});

test("lists the chosen day", async () => {
  await openMonth();

  await pressControl("radio", /^5月12日/);

  expect(listEventRows()).toEqual(["5月12日(水)、遠足、はな", "5月12日(水)、参観、そら"]);
});

test("follows the child filter", async () => {
  await openMonth();

  await pressControl("radio", "そら");

  expect(getRadio("5月12日(水)、そら：参観")).toBeOnTheScreen();
});

test("steps to the next month, where Manual Add starts on the chosen day", async () => {
  await openMonth();

  await pressButtons("次の月");
  await pressControl("radio", "6月4日(金)、歯科検診");
  await pressButtons("予定を追加");

  expect(getButton("日付、6月4日(金)")).toBeOnTheScreen();
});

test.each([
  [-120, "2027年6月"],
  [120, "2027年4月"],
  [-30, "2027年5月"]
])("a swipe by %i pt shows %s", async (translationX, expected) => {
  await openMonth();

  await swipeMonth(translationX);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("returns to today from another month", async () => {
  await openMonth();

  await pressButtons("前の月", "今日に戻る");

  expect(getRadio("5月10日(月)、今日")).toBeChecked();
});

test("shows the next month's titles without waiting for the database", async () => {
  const device = await openMonth();
  const releaseRead = holdNextCall(device.connection, "getAllAsync");

  await pressButtons("次の月");

  expect(getRadio("6月4日(金)、歯科検診")).toBeOnTheScreen();
  await releaseRead();
});

test("does not call a day empty before its month has loaded", async () => {
  const device = await openMonth([createEvent({ date: "2027-07-01" })]);
  const releaseRead = holdNextCall(device.connection, "getAllAsync");

  await pressButtons("次の月", "次の月");
  expect(screen.queryByText(/予定はありません/)).toBeNull();
  await releaseRead();

  expect(listEventRows()).toEqual(["7月1日(木)、遠足"]);
});
