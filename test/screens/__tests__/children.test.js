import { screen } from "expo-router/testing-library";

import { createEvent } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { listReminders, listStoredChildren } from "../device";
import { listAnnouncements, pressControl, pressButtons, typeText } from "../interactions";
import { HANA, SORA } from "../records";

setUpScreenTests();

// An avatar is decoration, hidden from screen readers.
const getAvatar = (initial) => screen.getByText(initial, { includeHiddenElements: true });

test("the avatar keeps its initial after a colour change", async () => {
  await openApp("/child/hana", { children: [HANA] });

  await pressControl("radio", "みどり");

  expect(getAvatar("は")).toHaveStyle({ color: "#2C6B3A" });
});

test.each([
  ["はな", "ほかのお子さまと違う名前にしてください"],
  ["未設定", "「未設定」以外の名前にしてください"]
])("the name %s is refused with a reason", async (name, expected) => {
  const device = await openApp("/child/new", { children: [HANA] });

  await typeText("名前", name);
  await pressButtons("保存");

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(await listStoredChildren(device)).toHaveLength(1);
});

test("a new child's name does not clash with itself once it is saved", async () => {
  await openApp("/child/new");

  await typeText("名前", "はな");
  await pressButtons("保存");

  expect(listAnnouncements()).not.toContainEqual(expect.stringContaining("違う名前"));
});

test("deleting a child says that an event which 未設定 already has will be merged", async () => {
  const events = [null, "sora"].map((childId) => createEvent({ title: "プール", childId }));
  const device = await openApp("/child/sora", { children: [SORA], events });

  await pressButtons("お子さまを削除");
  expect(screen.getByText(/1つにまとめます/)).toBeOnTheScreen();
  await pressButtons("予定は「未設定」にして残す");

  expect(await listReminders(device)).toEqual(["2027-05-11 19:00 明日はプール"]);
});
