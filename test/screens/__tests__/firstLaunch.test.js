import { screen } from "expo-router/testing-library";

import { readFixture } from "../../readFixture";
import { openApp, restartApp, setUpScreenTests } from "../app";
import { listStoredChildren, listStoredEvents } from "../device";
import { getButton, getRadio, pressButtons, typeText } from "../interactions";

setUpScreenTests();

const FIRST_LAUNCH = { settings: { onboarded: false } };

test("explains where photos go, and asks for notifications only after Add Child", async () => {
  const { notifier } = await openApp("/", FIRST_LAUNCH, (device) =>
    device.notifier.setPermission("undetermined")
  );
  expect(screen.getByText("AIに送るのは読み取り時だけ")).toBeOnTheScreen();

  await pressButtons("お子さまを登録する");
  await typeText("名前", "はな");
  await pressButtons("保存");
  expect(await notifier.getPermission()).toBe("undetermined");
  await pressButtons("次へ");

  expect(await notifier.getPermission()).toBe("granted");
  expect(getRadio("はな")).toBeOnTheScreen();
});

test("is not shown again after a refusal, which leaves a banner", async () => {
  const device = await openApp("/", FIRST_LAUNCH, ({ notifier }) =>
    notifier.setPermission("undetermined", "denied")
  );
  await pressButtons("あとで登録する", "次へ");

  await restartApp(device);

  expect(screen.getByText("通知がオフです")).toBeOnTheScreen();
});

test("cannot be skipped by a link", async () => {
  await openApp("/event/new", FIRST_LAUNCH);

  expect(getButton("お子さまを登録する")).toBeOnTheScreen();
});

describe("もう1人追加", () => {
  async function addFirstChild() {
    const device = await openApp("/", FIRST_LAUNCH);
    await pressButtons("お子さまを登録する");
    await typeText("名前", "はな");
    await pressButtons("もう1人追加");
    return device;
  }

  test("saves the child and starts a sibling in another colour", async () => {
    const device = await addFirstChild();
    expect(screen.getByText("はなを登録しました")).toBeOnTheScreen();

    await typeText("名前", "そら");
    await pressButtons("保存");

    expect(await listStoredChildren(device)).toMatchObject([
      { name: "はな", color: "#E57F9A" },
      { name: "そら", color: "#5B9FD0" }
    ]);
    expect(screen).toHavePathname("/notifications");
  });

  test("can be left without a sibling", async () => {
    await addFirstChild();

    await pressButtons("追加せずに進む");

    expect(screen).toHavePathname("/notifications");
  });
});

test("restores a backup, and still asks for notifications", async () => {
  const device = await openApp("/", FIRST_LAUNCH);
  device.backupFiles.setPickedBytes(readFixture("backup-v1.zip"));

  await pressButtons("バックアップから復元する", "復元する");

  expect(await listStoredEvents(device)).not.toEqual([]);
  expect(screen).toHavePathname("/notifications");
});
