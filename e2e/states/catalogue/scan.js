import { chooseFiles } from "../../support/controls";
import { getSheetCase } from "../../support/sheets";
import { chooseFile, patchFakes, press, switchTab } from "./steps";

const SHEET_PATH = getSheetCase("acceptance-3").imagePath;
const CHILDREN = [{ name: "はな" }, { name: "そら" }];

const TEXTS_BY_READ_ERROR = {
  network: "通信が途切れました",
  timeout: "時間内に読み取れませんでした",
  refused: "しばらくしてから再試行してください",
  server: "サーバーで問題が起きています",
  imageRejected: "読み取れない画像がありました",
  imageTooLarge: "画像が大きすぎます",
  pageMissing: "写真が見つかりません"
};

const READ_ERROR_STATES = Object.entries(TEXTS_BY_READ_ERROR).map(([mode, text]) => ({
  name: `scan-failed-${mode}`,
  steps: [patchFakes({ reader: { mode } }), press(/^(読み取る|再試行)$/)],
  text
}));

const SHEETS_SAMPLE = {
  children: CHILDREN,
  scans: [
    { childIndex: 0, pageCount: 2, createdAt: "2027-04-28T09:00:00.000Z" },
    { childIndex: 1, status: "draft", createdAt: "2027-05-10T09:00:00.000Z" },
    { pageCount: 0, pagePaths: ["photos/missing.jpg"], createdAt: "2026-12-10T09:00:00.000Z" }
  ],
  events: [
    { dayOffset: 1, title: "遠足", childIndex: 0, scanIndex: 0, items: ["水筒", "お弁当"] },
    { dayOffset: 7, title: "身体測定", childIndex: 0, scanIndex: 0 }
  ]
};

export const SCAN_STATES = [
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
    steps: [press("下書きと過去のおたより")],
    text: "おたよりはまだありません"
  },
  {
    name: "scan-import-failed",
    steps: [press("新しく撮影する"), chooseFile("写真から選ぶ", "empty.jpg", Buffer.alloc(64))],
    text: "取り込めませんでした"
  },
  {
    name: "scan-one-page",
    steps: [press("閉じる", "シャッター")],
    text: "1 / 4ページ",
    isLong: true
  },
  {
    name: "scan-delete-page",
    steps: [press("1ページ目を削除")],
    text: "このページを削除しますか？"
  },
  {
    name: "scan-consent",
    steps: [press("キャンセル", "読み取る")],
    text: "写真を送って読み取ります"
  },
  { name: "scan-reading", steps: [press("同意して読み取る")], text: "おたよりを読んでいます" },
  {
    name: "scan-offline",
    steps: [press("キャンセル"), patchFakes({ network: { isOffline: true } })],
    text: "オフラインのため読み取れません"
  },
  {
    name: "scan-camera-denied",
    steps: [patchFakes({ network: { isOffline: false }, camera: { permission: "denied" } })],
    text: "カメラを使えません",
    isLong: true
  },
  {
    name: "scan-camera-failed",
    steps: [patchFakes({ camera: { permission: "granted", isFailing: true } })],
    text: "カメラを起動できませんでした"
  },
  {
    name: "scan-too-many-photos",
    steps: [(page) => chooseFiles(page, "写真から選ぶ", Array(4).fill(SHEET_PATH))],
    text: "残りの1枚は"
  },

  {
    name: "scan-four-pages",
    launch: {
      path: "/scan",
      sample: {
        settings: { hasReadConsent: true },
        children: CHILDREN,
        scans: [{ childIndex: 0, pageCount: 4, status: "draft" }]
      }
    },
    text: "一度に読み取れるのは4ページまでです"
  },
  ...READ_ERROR_STATES,

  {
    name: "sheets",
    launch: { sample: SHEETS_SAMPLE },
    steps: [switchTab("撮影"), press("下書きと過去のおたより")],
    text: "2ページ・予定2件"
  },
  { name: "sheet-draft", steps: [press(/^5月10日/)], text: "まだ登録していない下書きです" },
  { name: "sheet", steps: [press("戻る", /^4月28日/)], text: "身体測定" },
  { name: "sheet-photo", steps: [press("2ページ目を見る")], text: "2 / 2" },
  { name: "sheet-delete", steps: [press("閉じる", "おたよりを削除")], text: "写真だけ削除する" },
  {
    name: "sheet-no-events",
    steps: [press("キャンセル", "戻る", /^2026年12月10日/)],
    text: "このおたよりの予定はありません"
  },
  { name: "sheet-photo-missing", steps: [press("1ページ目を見る")], text: "写真が見つかりません" }
];
