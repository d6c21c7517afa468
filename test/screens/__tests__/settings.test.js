import { screen } from "expo-router/testing-library";
import { strToU8, zipSync } from "fflate";

import { createChild, createEvent } from "../../factories";
import { closeApp, openApp, setUpScreenTests } from "../app";
import { listReminders, listStoredEvents } from "../device";
import {
  getButton,
  getRadio,
  listEventRows,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { HANA, SHEET, SORA, TRIP } from "../records";

setUpScreenTests();

describe("children", () => {
  const FAMILY = {
    children: [HANA, SORA],
    events: [createEvent({ childId: "hana" })],
    settings: { eventFilter: "hana" }
  };

  test("a blank name is refused", async () => {
    await openApp("/child/new");

    await pressButtons("保存");

    expect(screen.getByRole("alert", { name: "名前を入力してください" })).toBeOnTheScreen();
  });

  test("an edit shows in Settings and in the reminder", async () => {
    const device = await openApp("/settings", FAMILY);

    await pressButtons("はな", "学年、未設定");
    await pressControl("radio", "年中");
    await typeText("名前", "はなこ");
    await typeText("クラス", "うさぎ組");
    await pressButtons("保存");

    expect(getButton("はなこ、年中 うさぎ組")).toBeOnTheScreen();
    expect(await listReminders(device)).toEqual(["2027-05-11 19:00 はなこ：明日は遠足"]);
  });

  test("an eleventh cannot be added", async () => {
    await openApp("/settings", { children: Array.from({ length: 10 }, () => createChild()) });

    expect(getButton("お子さまを追加")).toBeDisabled();
    expect(screen.getByText("お子さまは10人まで登録できます。")).toBeOnTheScreen();
  });

  test.each([
    ["予定は「未設定」にして残す", ["5月12日(水)、遠足"]],
    ["予定も削除する", []]
  ])("deleting one with %s resets the filter and leaves %j", async (answer, expectedRows) => {
    await openApp("/child/hana", FAMILY);

    await pressButtons("お子さまを削除", answer);

    expect(getRadio("すべて")).toBeChecked();
    expect(listEventRows()).toEqual(expectedRows);
  });
});

test("cancelling Delete all data deletes nothing", async () => {
  const device = await openApp("/settings", { events: [TRIP] });

  await pressButtons("すべてのデータを削除", "キャンセル");

  expect(await listStoredEvents(device)).toHaveLength(1);
});

test("Settings shows the version", async () => {
  await openApp("/settings");

  expect(screen.getByText("1.0.0")).toBeOnTheScreen();
});

test("the privacy text states the AI provider's exceptions", async () => {
  await openApp("/settings");

  await pressButtons("プライバシーについて");

  expect(screen.getByText(/法令上の義務.*不正利用/)).toBeOnTheScreen();
});

test.each([
  ["/privacy", "プライバシーポリシーを開く", "https://example.com/privacy"],
  ["/settings", "お問い合わせ", "mailto:support@example.com"]
])("on %s, %s opens the address of the build", async (path, label, expectedUrl) => {
  const { system } = await openApp(path);

  await pressButtons(label);

  expect(system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("a package's licence opens with its full text", async () => {
  await openApp("/settings");

  await pressButtons("ライセンス", "@babel/runtime、MIT");

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe("backup", () => {
  async function createBackupBytes() {
    const { backupFiles } = await openApp("/backup", {
      children: [HANA],
      scans: [SHEET],
      events: [createEvent({ scanId: "sheet", childId: "hana" })],
      settings: { reminderTime: "20:30" }
    });
    await pressButtons("バックアップを作る");
    await closeApp();
    return backupFiles.getSharedFiles()[0].bytes;
  }

  async function pickBackup(bytes) {
    const device = await openApp("/backup", { events: [createEvent({ title: "参観" })] });
    device.backupFiles.setPickedBytes(bytes);
    await pressButtons("ファイルから復元する");
    return device;
  }

  test("can be saved on the phone", async () => {
    const { backupFiles } = await openApp("/backup", { events: [TRIP] });

    await pressButtons("この端末のフォルダに保存する");

    expect(backupFiles.getSavedFiles()).toHaveLength(1);
    expect(screen.getByText("バックアップを保存しました")).toBeOnTheScreen();
  });

  test("restores on a new phone after showing its contents", async () => {
    const device = await pickBackup(await createBackupBytes());
    expect(screen.getByText(/お子さま1人・予定1件・おたより1件/)).toBeOnTheScreen();

    await pressButtons("復元する");

    expect(listEventRows()).toEqual(["5月12日(水)、遠足、はな"]);
    expect(await listReminders(device)).toEqual(["2027-05-11 20:30 はな：明日は遠足"]);
    expect(await device.photos.list()).toHaveLength(2);
  });

  test.each([
    ["foreign", { "notes.txt": strToU8("メモ") }, /あしたくのバックアップではありません/],
    ["damaged", { "manifest.json": strToU8("{") }, /ファイルが壊れています/],
    [
      "newer",
      { "manifest.json": strToU8('{ "format": "ashitaku-backup", "version": 999 }') },
      /アプリを更新してから/
    ]
  ])("a %s file is explained and changes nothing", async (kind, files, message) => {
    const device = await pickBackup(zipSync(files, { level: 0, mtime: "2027-05-01" }));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listStoredEvents(device)).toMatchObject([{ title: "参観" }]);
  });
});
