import { fireEvent, screen } from "expo-router/testing-library";

import { createCandidate } from "../../factories";
import { openApp, returnToForeground, runUntilIdle, setUpScreenTests } from "../app";
import { holdNextCall } from "../device";
import {
  getButton,
  getHeading,
  getRadio,
  listAnnouncements,
  listEventRows,
  openReview,
  pressControl,
  pressButtons,
  selectTab,
  typeText
} from "../interactions";
import { DRAFT, HANA, SORA } from "../records";

setUpScreenTests();

function countPages() {
  return screen.queryAllByRole("button", { name: /ページ目を見る$/ }).length;
}

function openDraft(deviceOptions) {
  return openApp("/scan", { scans: [DRAFT], ...deviceOptions });
}

describe("the camera", () => {
  test("runs only while its tab is focused", async () => {
    await openApp("/scan");
    expect(screen.getByTestId("cameraPreview")).toBeOnTheScreen();

    await selectTab("設定");

    expect(screen.queryByTestId("cameraPreview", { includeHiddenElements: true })).toBeNull();
  });

  test("when denied, leaves the photo library", async () => {
    const { photoLibrary } = await openApp("/scan", {}, ({ camera }) =>
      camera.setPermission("undetermined", "denied")
    );
    expect(getHeading("カメラを使えません")).toBeOnTheScreen();
    photoLibrary.setSelection(["front", "back"]);

    await pressButtons("写真から選ぶ");

    expect(countPages()).toBe(2);
  });

  test("starts after it is allowed in the system settings", async () => {
    const { camera, system } = await openApp("/scan", {}, (device) =>
      device.camera.setPermission("denied")
    );
    system.openSettings.mockImplementation(async () => camera.setPermission("granted"));

    await pressButtons("設定を開く");
    await returnToForeground();

    expect(getButton("シャッター")).toBeEnabled();
  });

  test("asks again when a one-time grant expires while the app runs", async () => {
    const { camera } = await openApp("/scan");
    camera.setPermission("undetermined");
    await returnToForeground();

    await pressButtons("カメラを許可する");

    expect(getButton("シャッター")).toBeEnabled();
  });

  test("can be started again after a failure", async () => {
    const { camera } = await openApp("/scan", {}, (device) => device.camera.setFailing(true));
    camera.setFailing(false);

    await pressButtons("カメラを起動する");

    expect(getButton("シャッター")).toBeEnabled();
  });
});

describe("pages", () => {
  test("stop at 40, and the rest of a selection is accounted for", async () => {
    const { photoLibrary } = await openDraft();
    jest.spyOn(photoLibrary, "pickImages").mockResolvedValue(Array(41).fill("photo"));

    await pressButtons("写真から選ぶ");
    expect(getHeading("2件を取り込めませんでした")).toBeOnTheScreen();
    await pressButtons("閉じる");

    expect(screen.getByText("10件を読み取る")).toBeOnTheScreen();
    expect(screen.getByLabelText("シャッター")).toBeDisabled();
  });

  test("that fail to import are reported", async () => {
    const { photos } = await openApp("/scan");
    photos.setFailing(true);

    await pressButtons("シャッター");

    expect(getHeading("1件を取り込めませんでした")).toBeOnTheScreen();
  });

  test("can be removed, which deletes the file", async () => {
    const { photos } = await openDraft();

    await pressButtons("1ページ目を削除", "削除する");

    expect(getButton("読み取る")).toBeDisabled();
    expect(await photos.list()).toEqual([]);
  });

  test("keep a child who is chosen while the first photo is still importing", async () => {
    const { photos } = await openApp("/scan", { children: [HANA, SORA] });
    const finishImport = holdNextCall(photos, "importPage");

    await pressButtons("シャッター");
    await pressControl("radio", "そら");
    await finishImport();

    expect(getRadio("そら")).toBeChecked();
  });

  test("come back as a draft after the app was killed during Review", async () => {
    const scans = [{ ...DRAFT, status: "review", childId: "sora" }];

    await openApp("/scan", { children: [HANA, SORA], scans });

    expect(countPages()).toBe(1);
    expect(getRadio("そら")).toBeChecked();
    expect(getButton("読み取る")).toBeEnabled();
  });
});

describe("reading", () => {
  test("sends nothing without consent, which is asked for once", async () => {
    const { reader } = await openDraft({ settings: { readConsentVersion: 0 } });
    const read = jest.spyOn(reader, "read");

    await pressButtons("読み取る");
    await pressButtons("キャンセル");
    expect(read).not.toHaveBeenCalled();
    await pressButtons("読み取る", "同意して読み取る", "閉じる", "読み取る");

    expect(read).toHaveBeenCalledTimes(2);
  });

  test("the consent names what is sent, the provider and its exceptions", async () => {
    await openDraft({ settings: { readConsentVersion: 0 } });

    await pressButtons("読み取る");

    const consentPattern = /写真・PDF・文章.*Anthropic.*法令上の義務や不正利用.*保存される場合/s;
    expect(screen.getByText(consentPattern)).toBeOnTheScreen();
  });

  test("becomes possible when the connection returns", async () => {
    const { network } = await openApp("/scan", { scans: [DRAFT] }, (device) =>
      device.network.setOffline(true)
    );

    await runUntilIdle(() => network.setOffline(false));

    expect(getButton("読み取る")).toBeEnabled();
    expect(screen.queryByText("オフラインのため読み取れません")).toBeNull();
  });

  test("is not announced as impossible while another tab is open", async () => {
    const { network } = await openDraft();
    await selectTab("予定");

    await runUntilIdle(() => network.setOffline(true));

    expect(listAnnouncements()).not.toContain("オフラインのため読み取れません");
  });

  test.each([
    ["network", "サーバーにつながりませんでした"],
    ["refused", "しばらくしてから再試行してください"],
    ["tooManyEvents", "予定が多すぎて読み取れません"]
  ])("the failure %s says %s and keeps the page", async (code, message) => {
    const { reader } = await openDraft();
    reader.setMode(code);

    await pressButtons("読み取る");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listAnnouncements()).toContain(message);
    expect(countPages()).toBe(1);
  });

  test("a failed scan can be retried after a restart", async () => {
    await openApp("/scan", { scans: [{ ...DRAFT, status: "failed", errorCode: "timeout" }] });

    await pressButtons("再試行");

    expect(getButton("1件を登録する")).toBeEnabled();
  });

  test("Cancel returns to the draft, and a late response is ignored", async () => {
    const { reader } = await openDraft();
    let sendResponse;
    jest.spyOn(reader, "read").mockReturnValue(new Promise((resolve) => (sendResponse = resolve)));
    await pressButtons("読み取る");
    expect(screen.getByText("おたよりを読んでいます")).toBeOnTheScreen();

    await pressButtons("キャンセル");
    await runUntilIdle(() => sendResponse({ candidates: [createCandidate()] }));

    expect(screen).toHavePathname("/scan");
    expect(getButton("読み取る")).toBeEnabled();
  });

  test("dismissing the spinner with the back button cancels the request", async () => {
    const { reader } = await openDraft();
    reader.setMode("pending");
    await pressButtons("読み取る");

    await runUntilIdle(() => fireEvent(getHeading("読み取り中"), "requestClose"));

    expect(getButton("シャッター")).toBeEnabled();
  });
});

describe("nothing found", () => {
  test("follows a malformed response, and 再試行 reads again", async () => {
    const { reader } = await openDraft();
    reader.setMode("garbage");
    await pressButtons("読み取る");
    expect(getHeading("予定が見つかりませんでした")).toBeOnTheScreen();

    reader.setMode("fixed");
    await pressButtons("再試行");

    expect(getButton("1件を登録する")).toBeEnabled();
  });

  test("撮り直す starts with no pages, and keeps the old draft", async () => {
    const { photos } = await openReview([]);

    await pressButtons("撮り直す");

    expect(getButton("読み取る")).toBeDisabled();
    expect(await photos.list()).toHaveLength(1);
  });

  test.each([
    ["おたよりだけ保存", []],
    ["手入力で追加", ["戻る"]]
  ])("after %s, the sheet is not page 1 of the next scan", async (buttonName, closingButtons) => {
    const { photos } = await openReview([]);

    await pressButtons(buttonName, ...closingButtons);
    await selectTab("撮影");

    expect(countPages()).toBe(0);
    expect(await photos.list()).toHaveLength(1);
  });

  test("手入力で追加 adds an event for the sheet's child", async () => {
    await openReview([], { children: [HANA, SORA], childId: "sora" });

    await pressButtons("手入力で追加");
    await typeText("タイトル", "参観");
    await pressButtons("保存");

    expect(listEventRows()).toEqual(["5月11日(火)、参観、そら"]);
  });
});
