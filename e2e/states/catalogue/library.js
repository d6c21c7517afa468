import { SAMPLE_LETTERS } from "../../../dev/sampleLetters";
import { fillField, pressButtons, selectControl, switchTab } from "./steps";

const SAMPLE = {
  children: [{ name: "はな" }, { name: "そら" }],
  scans: [
    {
      title: "園だより 5月号",
      text: "12日(水) 遠足\n水筒とお弁当を持たせてください。",
      childIndex: 0,
      pageCount: 2,
      dayOffset: -3,
      pdfPath: "photos/unread.pdf",
      pdfPageCount: 6
    },
    { childIndex: 1, status: "draft", dayOffset: -1 },
    { pageCount: 0, pagePaths: ["photos/missing.jpg"], createdAt: "2026-12-10T09:00:00.000Z" },
    ...SAMPLE_LETTERS
  ],
  events: [
    { dayOffset: 1, title: "遠足", childIndex: 0, scanIndex: 0, items: ["水筒", "お弁当"] },
    { dayOffset: 7, title: "身体測定", childIndex: 0, scanIndex: 0 }
  ]
};
const BOX = encodeURIComponent(JSON.stringify({ x: 0.08, y: 0.3, width: 0.84, height: 0.05 }));

export const LIBRARY_STATES = [
  {
    name: "sheet-photo-marked",
    launch: { path: `/photo?scanId=scan-0&pageIndex=1&box=${BOX}`, sample: SAMPLE },
    text: "予定を読み取った場所"
  },
  { name: "sheet-photo-rotated", steps: [pressButtons("右に回転")], text: "2 / 2" },
  { name: "sheets", steps: [pressButtons("閉じる", "おたより")], text: "よく見る", isLong: true },
  { name: "sheets-search", steps: [fillField("おたよりを検索", "水筒")], text: "毎朝の検温" },
  {
    name: "sheets-no-match",
    steps: [fillField("おたよりを検索", "運動会")],
    text: "見つかりませんでした"
  },
  {
    name: "sheet-draft",
    steps: [pressButtons("入力を消す", /^5月10日/)],
    text: "まだ登録していない下書きです"
  },
  {
    name: "sheet",
    steps: [pressButtons("戻る", /^園だより/)],
    text: "続きを読み取る",
    isLong: true
  },
  { name: "sheet-title", steps: [pressButtons("タイトルを変更")], text: "保存" },
  {
    name: "sheet-delete",
    steps: [pressButtons("キャンセル", "おたよりを削除")],
    text: "おたよりだけ削除する"
  },
  {
    name: "sheet-text",
    steps: [pressButtons("キャンセル", "戻る", /^警報が出たときは/)],
    text: "全文を見る"
  },
  { name: "sheet-text-viewer", steps: [pressButtons("全文を見る")], text: "この文章を共有" },
  {
    name: "sheet-unread",
    steps: [
      pressButtons("戻る", "戻る"),
      selectControl("radio", "未設定"),
      pressButtons(/^2026年12月10日/)
    ],
    text: "中の言葉でさがせるようになります"
  },
  {
    name: "sheet-photo-missing",
    steps: [pressButtons("1ページ目を見る")],
    text: "写真が見つかりません"
  },

  {
    name: "search-blank",
    launch: { path: "/search", sample: SAMPLE },
    text: "予定とおたよりを探す"
  },
  { name: "search-results", steps: [fillField("検索する言葉", "水筒")], text: "毎朝の検温" },
  {
    name: "search-no-results",
    steps: [fillField("検索する言葉", "運動会")],
    text: "見つかりませんでした"
  },

  {
    name: "long-scan",
    launch: { sample: "longText" },
    steps: [switchTab("撮影")],
    text: "だれの？"
  },
  { name: "long-sheets", steps: [pressButtons("下書きと過去のおたより")], text: "予定10件" },
  { name: "long-sheet", steps: [pressButtons(/予定10件$/)], text: "4ページ目を見る" }
];
