import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { listReminders } from "../device";
import { getCheckbox, getRadio, listEventRows, pressControl, pressButtons } from "../interactions";

setUpScreenTests();

function openWithDeadline(date) {
  return openApp("/", { events: [createEvent({ kind: "deadline", title: "申込書", date })] });
}

test("checking 提出した in the row marks the deadline and stops its reminder", async () => {
  const device = await openWithDeadline("2027-05-13");
  expect(listEventRows()).toEqual(["5月13日(木)、申込書、あと3日"]);

  await pressControl("checkbox", "申込書を提出した");

  expect(listEventRows()).toEqual(["5月13日(木)、申込書、提出済み"]);
  expect(await listReminders(device)).toEqual([]);
});

test("an unsubmitted deadline stays in the upcoming list however old it is", async () => {
  await openWithDeadline("2027-03-01");

  expect(listEventRows()).toEqual(["3月1日(月)、申込書、期限切れ"]);
});

test("an overdue deadline moves to the past list once it is submitted", async () => {
  await openWithDeadline("2027-05-08");

  await pressControl("checkbox", "申込書を提出した");

  expect(listEventRows()).toEqual([]);
  expect(screen.getByText(/「過去」で見返せます/)).toBeOnTheScreen();
  await pressControl("radio", "過去");
  expect(getCheckbox("申込書を提出した")).toBeChecked();
});

test("saving an overdue deadline returns to the upcoming list that showed it", async () => {
  await openWithDeadline("2027-03-01");

  await pressButtons(/^3月1日.*申込書/, "保存");

  expect(getRadio("これから")).toBeChecked();
});
