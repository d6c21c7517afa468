import sharp from "sharp";

import { READ_FAILURE_TEXTS } from "../../../utils/failureTexts";
import { chooseFiles } from "../../support/controls";
import { setFakeState } from "../../support/preview";
import { LIBRARY_STATES } from "./library";
import { chooseFile, fillField, patchFakes, pressButtons, selectControl } from "./steps";

const CHILDREN = [{ name: "はな" }, { name: "そら" }];
const CONSENT = { readConsentVersion: 2 };
const MESSAGE = "保護者の皆様\n5月25日(火)に保護者会を行います。\n持ち物：スリッパ、名札";
const PDF_FILE = {
  name: "園だより5月号.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%")
};

// Every failure is the same notice, so these are the usual ones and those with the longest texts.
const READ_ERROR_STATES = ["network", "serverTimeout", "quotaExceeded", "encryptedPdf"].map(
  (mode) => ({
    name: `scan-failed-${mode}`,
    steps: [patchFakes({ reader: { mode } }), pressButtons(/^(読み取る|再試行)$/)],
    text: READ_FAILURE_TEXTS[mode].detail
  })
);

/** Makes the fake reader answer with the first 4 of a PDF's 6 pages, all blank. */
async function stubLongPdfResponse(page) {
  const create = { width: 70, height: 100, channels: 3, background: "white" };
  const jpegBase64 = (await sharp({ create }).jpeg().toBuffer()).toString("base64");
  const sheet = { pageCount: 6, pages: Array(4).fill({ jpegBase64 }) };
  await setFakeState(page, { reader: { mode: "fixed", candidates: [], sheet } });
}

const CAPTURE_STATES = [
  {
    name: "scan",
    launch: {
      path: "/scan",
      sample: { children: CHILDREN },
      state: { reader: { mode: "pending" } }
    },
    text: "シャッター"
  },
  {
    name: "sheets-empty",
    steps: [pressButtons("下書きと過去のおたより")],
    text: "おたよりはまだありません"
  },
  {
    name: "scan-import-failed",
    steps: [pressButtons("撮影"), chooseFile("写真から選ぶ", "empty.jpg", Buffer.alloc(64))],
    text: "取り込めませんでした"
  },
  {
    name: "scan-one-page",
    steps: [pressButtons("閉じる", "シャッター")],
    text: "1ページ目を見る",
    isLong: true
  },
  {
    name: "scan-delete-page",
    steps: [pressButtons("1ページ目を削除")],
    text: "このページを削除しますか？"
  },
  {
    name: "scan-consent",
    steps: [pressButtons("キャンセル", "読み取る")],
    text: "おたよりを送って読み取ります"
  },
  {
    name: "scan-reading",
    steps: [pressButtons("同意して読み取る")],
    text: "おたよりを読んでいます"
  },
  {
    name: "scan-offline",
    steps: [pressButtons("キャンセル"), patchFakes({ network: { isOffline: true } })],
    text: "オフラインのため読み取れません"
  },
  {
    name: "scan-camera-denied",
    steps: [patchFakes({ network: { isOffline: false }, camera: { permission: "denied" } })],
    text: "カメラを使えません",
    isLong: true
  },
  {
    name: "scan-camera-expired",
    steps: [patchFakes({ camera: { permission: "undetermined" } })],
    text: "カメラを許可する"
  },
  {
    name: "scan-camera-failed",
    steps: [patchFakes({ camera: { permission: "granted", isFailing: true } })],
    text: "カメラを起動できませんでした"
  }
];

const BATCH_STATES = [
  {
    name: "scan-three-pages",
    launch: {
      path: "/scan",
      sample: {
        settings: CONSENT,
        children: CHILDREN,
        scans: [{ childIndex: 0, pageCount: 3, status: "draft" }]
      }
    },
    text: "1枚ずつ分ける"
  },
  ...READ_ERROR_STATES,
  {
    name: "scan-two-sheets",
    steps: [selectControl("switch", "3ページ目から別のおたより")],
    text: "2件を読み取る"
  },
  {
    name: "scan-batch-failed",
    steps: [pressButtons("2件を読み取る")],
    text: "2件を読み取れませんでした"
  },
  { name: "scan-batch-failure-reason", steps: [pressButtons("閉じる")], text: "1件目：" },
  {
    name: "scan-batch-reading",
    steps: [patchFakes({ reader: { mode: "pending" } }), pressButtons("再試行")],
    text: "読み取り中 1 / 2"
  }
];

const SOURCE_STATES = [
  {
    name: "text-blank",
    launch: { path: "/text", sample: { settings: CONSENT, children: CHILDREN } },
    text: "貼り付け"
  },
  { name: "text-refused", steps: [pressButtons("次へ")], text: "文章が入っていません" },
  { name: "text-filled", steps: [fillField("おたよりの文章", MESSAGE)], text: "貼り付け" },
  {
    name: "scan-text-and-pdf",
    steps: [pressButtons("次へ"), (page) => chooseFiles(page, "ファイル", PDF_FILE)],
    text: "2件目のPDFを削除"
  },
  {
    name: "scan-shared-link",
    steps: [patchFakes({ incomingShares: { inputs: [{ kind: "url" }] } })],
    text: "リンクの先は読み取れません"
  },
  {
    name: "scan-reading-text",
    steps: [patchFakes({ reader: { mode: "pending" } }), pressButtons("閉じる", "2件を読み取る")],
    text: "おたよりを読んでいます"
  },
  {
    name: "scan-pdf-rest",
    steps: [
      pressButtons("キャンセル", "1件目の文章を削除", "削除する"),
      stubLongPdfResponse,
      pressButtons("読み取る", "おたよりだけ保存")
    ],
    text: "続きのページも読み取りますか？"
  }
];

export const SCAN_STATES = [
  ...CAPTURE_STATES,
  ...BATCH_STATES,
  ...SOURCE_STATES,
  ...LIBRARY_STATES
];
