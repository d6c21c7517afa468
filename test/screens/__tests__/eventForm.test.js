import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import { failNextWrite, holdNextCall, listReminders, listStoredEvents } from "../device";
import {
  dismissPicker,
  getButton,
  getCheckbox,
  getHeading,
  layOutScreen,
  listEventRows,
  performBackGesture,
  pickTime,
  pressControl,
  pressButtons,
  pressTwice,
  typeText
} from "../interactions";
import { HANA, SHEET, SORA, TRIP } from "../records";

setUpScreenTests();

function openTrip(overrides, deviceOptions) {
  return openApp("/event/trip", { events: [{ ...TRIP, ...overrides }], ...deviceOptions });
}

function getAlert(message) {
  return screen.getByRole("alert", { name: message });
}

test("Manual Add saves every field and shows the event in the list", async () => {
  const device = await openApp("/", { children: [HANA, SORA] });
  await pressButtons("予定を追加");

  await typeText("タイトル", "参観");
  await pressControl("radio", "次の月曜");
  await pressControl("switch", "終日");
  await pickTime("開始時刻を選ぶ", "09:30");
  await pickTime("終了時刻を選ぶ", "11:00");
  await pickTime("下校時刻を選ぶ", "12:10");
  await pressControl("radio", "そら");
  await pressControl("switch", /^前日の通知/);
  await typeText("メモ", "体育館に集合");
  await pressButtons("保存");

  expect(listEventRows()).toEqual([
    expect.stringContaining("5月17日(月)、参観、そら、9:30〜11:00")
  ]);
  expect(await listStoredEvents(device)).toMatchObject([
    { note: "体育館に集合", dismissalTime: "12:10", remindEnabled: false }
  ]);
});

test("Save shows that it is busy before the write ends", async () => {
  const device = await openTrip();
  holdNextCall(device.connection, "runAsync");

  await pressButtons("保存");

  expect(getButton("保存")).toBeBusy();
});

test("a double tap on Save adds one event", async () => {
  const device = await openApp("/event/new");
  await typeText("タイトル", "参観");

  await pressTwice("保存");

  expect(await listStoredEvents(device)).toHaveLength(1);
});

test("saving tomorrow's event after the reminder time offers the morning reminder", async () => {
  await openApp("/event/new", { time: "2027-05-10T21:00" });
  await typeText("タイトル", "参観");

  await pressButtons("保存");

  expect(getHeading("朝の通知をオンにしますか？")).toBeOnTheScreen();
});

describe("validation", () => {
  test("a blank title is reported on Save, and nothing is saved", async () => {
    const device = await openApp("/event/new");
    expect(screen.queryByRole("alert")).toBeNull();

    await pressButtons("保存");

    expect(getAlert("タイトルを入力してください")).toBeOnTheScreen();
    expect(await listStoredEvents(device)).toEqual([]);
  });

  test("lengths count an emoji as one character, and never truncate the input", async () => {
    await openTrip();

    await typeText("タイトル", "👨‍👩‍👧".repeat(60));
    await typeText("持ち物1", "あ".repeat(41));
    await typeText("メモ", "あ".repeat(501));

    expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
      "持ち物は40文字以内で入力してください",
      "メモは500文字以内で入力してください"
    ]);
    expect(screen.getByLabelText("メモ")).not.toHaveProp("maxLength");
  });

  test.each(["09:00", "10:00"])(
    "a start of 10:00 with an end of %s blocks Save",
    async (endTime) => {
      const device = await openTrip({ allDay: false, startTime: "10:00" });

      await pickTime("終了時刻を選ぶ", endTime);
      await pressButtons("保存");

      expect(getAlert("終了時刻は開始時刻より後にしてください")).toBeOnTheScreen();
      expect(await listStoredEvents(device)).toMatchObject([{ endTime: null }]);
    }
  );
});

describe("a deadline", () => {
  test("starts with the advance reminder of the setting", async () => {
    const device = await openApp("/event/new", { settings: { deadlineAdvanceDayCount: 3 } });
    await typeText("タイトル", "申込書");

    await pressControl("radio", "しめきり");
    await pressButtons("保存");

    expect(await listStoredEvents(device)).toMatchObject([
      { kind: "deadline", advanceReminderDayCount: 3 }
    ]);
  });

  test("does not say 提出済み before it is submitted", async () => {
    await openTrip({ kind: "deadline" });

    expect(getCheckbox("提出した、あと2日")).not.toBeChecked();
    expect(screen.queryByText(/提出済み/)).toBeNull();
  });

  test("that is submitted has no reminder, also after Save", async () => {
    const device = await openTrip({ kind: "deadline" });

    await pressControl("checkbox", /^提出した/);
    await pressButtons("保存");

    expect(await listReminders(device)).toEqual([]);
  });
});

test("an event that is edited out of the child filter stays in the list", async () => {
  await openTrip(
    { childId: "hana" },
    { children: [HANA, SORA], settings: { eventFilter: "hana" } }
  );

  await pressControl("radio", "そら");
  await pressButtons("保存");

  expect(listEventRows()).toEqual([expect.stringContaining("遠足、そら")]);
});

describe("leaving", () => {
  test("without edits asks nothing", async () => {
    await openTrip();

    await pressButtons("戻る");

    expect(screen).toHavePathname("/");
  });

  test("with edits asks first, and follows either answer", async () => {
    await openTrip();
    await typeText("タイトル", "親子遠足");

    await pressButtons("戻る", "編集を続ける");
    expect(screen.getByLabelText("タイトル")).toHaveDisplayValue("親子遠足");
    await pressButtons("戻る", "破棄して戻る");

    expect(listEventRows()).toEqual([expect.stringContaining("、遠足、")]);
  });
});

test("a failed write is reported and keeps the input for another try", async () => {
  const device = await openTrip();
  await typeText("タイトル", "親子遠足");
  failNextWrite(device);

  await pressButtons("保存");
  expect(getHeading("保存できませんでした")).toBeOnTheScreen();
  await pressButtons("閉じる", "保存");

  expect(await listStoredEvents(device)).toMatchObject([{ title: "親子遠足" }]);
});

test("deleting an event removes it and its reminder", async () => {
  const device = await openTrip();

  await pressButtons("予定を削除", "削除する");

  expect(getHeading("おたよりを撮影して予定を追加しましょう")).toBeOnTheScreen();
  expect(await listReminders(device)).toEqual([]);
});

describe("dialogs", () => {
  test("take the screen reader's focus and hide the screen behind", async () => {
    await openTrip();

    await pressButtons("予定を削除");

    const [target, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([target.props.role, eventType]).toEqual(["heading", "focus"]);
    expect(screen.queryByRole("button", { name: "保存" })).toBeNull();
  });

  test("close on the platform's back gesture, and the screen stays", async () => {
    await openTrip();
    await pressButtons("予定を削除");

    await performBackGesture(getHeading("この予定を削除しますか？"));

    expect(getButton("保存")).toBeOnTheScreen();
  });
});

test("dismissing the date picker keeps the date", async () => {
  await openTrip();
  await pressButtons("日付、5月12日(水)");

  await dismissPicker();

  expect(getButton("日付、5月12日(水)")).toBeOnTheScreen();
});

describe("the source photo", () => {
  async function openPhoto() {
    await openTrip({ scanId: "sheet" }, { scans: [SHEET] });
    await pressButtons("おたよりの写真を見る");
    await layOutScreen();
  }

  test("opens full screen, with paging", async () => {
    await openPhoto();

    await pressButtons("次のページ");

    expect(screen.getByText("2 / 2")).toBeOnTheScreen();
    expect(getButton("次のページ")).toBeDisabled();
  });

  test("opens at the page and box that the event was read from", async () => {
    const reading = { pageIndex: 1, boundingBox: { x: 0.1, y: 0.2, width: 0.5, height: 0.05 } };
    await openTrip({ scanId: "sheet", reading }, { scans: [SHEET] });

    await pressButtons("おたよりの写真を見る");

    expect(screen.getSearchParams()).toMatchObject({
      pageIndex: "1",
      box: JSON.stringify(reading.boundingBox)
    });
  });

  test("says so when its file is missing", async () => {
    await openPhoto();

    const image = screen.getByLabelText("おたよりの1ページ目");
    await runUntilIdle(() => fireEvent(image, "error", { nativeEvent: { error: "ENOENT" } }));

    expect(screen.getByText("写真が見つかりません")).toBeOnTheScreen();
  });
});
