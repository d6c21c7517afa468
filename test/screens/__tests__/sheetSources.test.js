import { screen } from "expo-router/testing-library";

import { redirectSystemPath } from "../../../app/+native-intent";
import { createCandidate } from "../../factories";
import { createPdfResponse } from "../../readerResponses";
import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import {
  getButton,
  getHeading,
  getRadio,
  pressControl,
  pressButtons,
  typeText
} from "../interactions";
import { DRAFT, HANA, SORA } from "../records";
import { pressAndWaitForNextSheet } from "../sheets";

setUpScreenTests();

const MESSAGE = "5月12日は遠足です";

describe("a PDF", () => {
  async function registerFirstPages() {
    const device = await openApp("/scan");
    device.reader.setCandidates([createCandidate()], createPdfResponse(4, 6));
    await pressButtons("ファイル", "読み取る", "1件を登録する");
    device.reader.setCandidates([createCandidate({ title: "参観" })], createPdfResponse(2, 6));
    return jest.spyOn(device.reader, "read");
  }

  test("picked in the library waits on the capture screen, unsent", async () => {
    const { reader } = await openApp("/sheets");
    const read = jest.spyOn(reader, "read");

    await pressButtons("ファイル");

    expect(screen).toHavePathname("/scan");
    expect(screen.getByText("園だより")).toBeOnTheScreen();
    expect(read).not.toHaveBeenCalled();
  });

  test("waits as a draft while the phone is offline", async () => {
    await openApp("/scan", {}, ({ network }) => network.setOffline(true));

    await pressButtons("ファイル");

    expect(screen.getByText("園だより")).toBeOnTheScreen();
    expect(getButton("読み取る")).toBeDisabled();
  });

  test("over the limit is refused at once", async () => {
    const { filePicker } = await openApp("/scan");
    filePicker.setSelection([{ kind: "pdf", uri: "a", name: "a.pdf", size: 30_000_000 }]);

    await pressButtons("ファイル");

    expect(screen.getByText(/^PDFは20MBまでです/)).toBeOnTheScreen();
  });

  test("of more than 4 pages offers the rest after Register", async () => {
    const read = await registerFirstPages();
    expect(screen.getByText(/あと2ページ/)).toBeOnTheScreen();

    await pressAndWaitForNextSheet("続きを読み取る");
    await pressButtons("1件を登録する");

    expect(read.mock.lastCall[0].firstPageIndex).toBe(4);
    expect(screen).toHavePathname("/");
  });

  test("whose remaining pages were deferred offers it in the library", async () => {
    const read = await registerFirstPages();

    await pressButtons("あとで", "おたより", /^園だより/, "続きを読み取る（あと2ページ）");

    expect(read.mock.lastCall[0].firstPageIndex).toBe(4);
    expect(screen).toHavePathname("/review");
  });
});

describe("a text", () => {
  test("is pasted, takes the chosen child, and is sent by 読み取る", async () => {
    const { clipboard, reader } = await openApp("/scan", { children: [HANA, SORA] });
    const read = jest.spyOn(reader, "read");
    clipboard.setText(MESSAGE);
    await pressControl("radio", "そら");

    await pressButtons("文章", "貼り付け", "次へ");
    expect(getRadio("そら")).toBeChecked();
    expect(read).not.toHaveBeenCalled();
    await pressButtons("読み取る");

    expect(read.mock.lastCall[0]).toEqual({ text: MESSAGE });
  });

  test("can be corrected before it is read", async () => {
    const { reader } = await openApp("/text");
    const read = jest.spyOn(reader, "read");
    await typeText("おたよりの文章", "遠足");
    await pressButtons("次へ", "文章を見る");

    await typeText("おたよりの文章", MESSAGE);
    await pressButtons("次へ", "読み取る");

    expect(read.mock.calls.map(([source]) => source.text)).toEqual([MESSAGE]);
  });

  test("over the limit is refused, and stays in the field", async () => {
    await openApp("/text");
    await typeText("おたよりの文章", "あ".repeat(10_001));

    await pressButtons("次へ");

    expect(screen.getByText(/^文章は10,000文字までです/)).toBeOnTheScreen();
    expect(screen.getByText("10001 / 10000文字")).toBeOnTheScreen();
  });

  test("says so when the clipboard is empty", async () => {
    await openApp("/text");

    await pressButtons("貼り付け");

    expect(screen.getByText(/^貼り付ける文章がありません/)).toBeOnTheScreen();
  });
});

describe("the share sheet", () => {
  const shareInput = ({ incomingShares }, input) =>
    runUntilIdle(() => incomingShares.shareInputs([input]));

  test("opens the capture screen from a cold start", async () => {
    await openApp("/", {}, ({ incomingShares }) =>
      incomingShares.shareInputs([{ kind: "text", text: MESSAGE }])
    );

    expect(screen).toHavePathname("/scan");
    expect(getButton("文章を見る")).toBeOnTheScreen();
  });

  test("adds a photo beside an open draft, not to it", async () => {
    const device = await openApp("/scan", { scans: [DRAFT] });

    await shareInput(device, { kind: "image", uri: "shared" });

    expect(getButton("2件を読み取る")).toBeEnabled();
  });

  test("leaves an open form as it is", async () => {
    const device = await openApp("/event/new");
    await typeText("タイトル", "参観");

    await shareInput(device, { kind: "text", text: MESSAGE });

    expect(screen.getByLabelText("タイトル")).toHaveDisplayValue("参観");
    expect(screen.getByText("おたよりを「撮影」の下書きに入れました")).toBeOnTheScreen();
  });

  test("refuses a link, and says what to share instead", async () => {
    const device = await openApp("/");

    await shareInput(device, { kind: "url" });

    expect(getHeading("1件を取り込めませんでした")).toBeOnTheScreen();
    expect(screen.getByText(/^リンクの先は読み取れません/)).toBeOnTheScreen();
  });

  test.each([
    ["ashitaku://expo-sharing", true, "/"],
    ["ashitaku://expo-sharing", false, null],
    ["ashitaku://packing", false, "ashitaku://packing"]
  ])("the link %s, with initial %s, leads to %s", (path, initial, expected) => {
    expect(redirectSystemPath({ path, initial })).toBe(expected);
  });
});
