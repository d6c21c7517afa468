import { readNewsletter, tapPage } from "./reviewSheet";
import { fillField, patchFakes, pressButtons, readCandidates, selectControl } from "./steps";

function createCandidate(date, title, fields) {
  return { date, title, items: [], confidence: 0.95, ...fields };
}

function chooseWords(...words) {
  return words.map((word) => selectControl("checkbox", word));
}

const SUMMER_DAYS = ["21", "22", "23", "24", "25", "26", "27"].map((day) =>
  createCandidate(`2027-07-${day}`, "プール開放", {
    warnings: ["rangeTruncated"],
    note: "期間：7月21日〜8月6日"
  })
);

const FLAGGED_CANDIDATES = [
  createCandidate("2027-05-19", "身体測定", { warnings: ["weekdayMismatch"] }),
  createCandidate("2027-06-01", "避難訓練", {
    confidence: 0.5,
    source: { pageIndex: 0, text: "6月1日(火) 避難訓練 防災ずきん", boundingBox: null }
  }),
  createCandidate("2027-06-08", "交通安全教室", { warnings: ["cancelled"] }),
  createCandidate("2027-06-09", "14:40下校", { dismissalTime: "14:40", confidence: 0.5 }),
  ...SUMMER_DAYS,
  createCandidate("2028-03-21", "卒園式", { warnings: ["uncertainYear"] }),
  createCandidate(null, "誕生会")
];

const REISSUED_CANDIDATES = [
  createCandidate("2027-05-14", "歯科健診"),
  createCandidate("2027-05-18", "発音測定"),
  createCandidate("2027-05-20", "遠足", { warnings: ["cancelled"] }),
  createCandidate("2027-05-24", "いもほり", { items: ["長靴"], startTime: "10:00" }),
  createCandidate("2027-05-26", "保育参観", {
    warnings: ["cancelled"],
    source: { pageIndex: 0, text: "26日の保育参観は延期します。", boundingBox: null }
  }),
  createCandidate("2027-06-04", "プール開き（変更）")
];

const PAST_CANDIDATES = [
  createCandidate("2027-04-08", "入園式"),
  createCandidate("2027-04-22", "誕生会")
];

const MERGED_CANDIDATES = [
  createCandidate("2027-05-31", "親子教室", { items: ["スリッパ"] }),
  createCandidate("2027-05-31", "持ち物", { items: ["名札"] })
];

const LONG_NAME = "じゅげむじゅげむごこうのすりきれかいじゃ";
const LONG_TITLE = "親子ふれあい遠足と保護者会の合同説明会".repeat(3);
const LONG_CANDIDATES = [
  createCandidate("2028-01-12", LONG_TITLE, {
    items: ["名前を書いた大きめのビニール袋と、ぬれた服を入れるための予備のビニール袋", "水筒"],
    startTime: "10:30",
    endTime: "14:45",
    kind: "deadline",
    note: "雨天の場合は、当日の朝7時までにメールでお知らせします。".repeat(3),
    confidence: 0.5,
    titleSuggestions: [`${LONG_TITLE}です`],
    source: { pageIndex: 0, text: LONG_TITLE, boundingBox: null }
  }),
  createCandidate("2028-01-13", "誕生会")
];

const SAVED_EVENTS = [
  { date: "2027-05-14", title: "歯科健診" },
  { date: "2027-05-18", title: "発育測定" },
  { date: "2027-05-20", title: "遠足" },
  { date: "2027-05-24", title: "いもほり", items: ["軍手"], startTime: "09:30", scanIndex: 0 },
  { date: "2027-05-21", title: "遠足", kind: "rainDate" },
  { date: "2027-05-26", title: "保育参観" },
  { date: "2027-05-28", title: "プール開き" }
].map((event) => ({ ...event, childIndex: 0 }));

function createLaunch(records) {
  return { path: "/scan", sample: { settings: { readConsentVersion: 2 }, ...records } };
}

function createDraftLaunch(name, draft = { childIndex: 0 }) {
  return createLaunch({
    children: [{ name, grade: "age4" }, { name: "そら" }],
    scans: [{ childIndex: 0 }, { status: "draft", ...draft }],
    events: SAVED_EVENTS
  });
}

export const REVIEW_STATES = [
  {
    name: "review",
    launch: createLaunch({ children: [{ name: "そら", grade: "elementary2" }] }),
    steps: [readNewsletter],
    text: "2年生だより 5月号",
    isLong: true
  },
  {
    name: "review-attention",
    steps: [selectControl("radio", "要確認 2"), selectControl("checkbox", "19(水)")],
    text: "タイトルを図工の材料にする",
    isLong: true
  },
  {
    name: "review-page",
    steps: [selectControl("radio", "おたよりで確認")],
    text: "読み取った予定"
  },
  {
    name: "review-words",
    steps: [tapPage(/^line-空き箱/), ...chooseWords("セロハン", "テープ")],
    text: "使う言葉をタップ"
  },
  {
    name: "review-word-target",
    steps: [pressButtons(/^入れる予定/)],
    text: "どの予定に入れますか？"
  },
  {
    name: "review-page-text",
    steps: [pressButtons("キャンセル", "言葉を閉じる", "文字で見る", /^１１日/)],
    text: "使う言葉をタップ"
  },
  {
    name: "review-words-for-row",
    steps: [selectControl("radio", "リスト"), pressButtons("おたよりから選ぶ")],
    text: "使う言葉のある行をタップ"
  },
  {
    name: "review-folded",
    steps: [
      selectControl("radio", "リスト"),
      selectControl("radio", /^すべて/),
      pressButtons(/^ほかの学年/, /^祝日/)
    ],
    text: "こどもの日"
  },
  {
    name: "review-added-row",
    steps: [pressButtons("足りない予定を追加"), fillField("タイトル", "保護者会")],
    text: "日付を選ぶ"
  },
  {
    name: "review-invalid",
    steps: [pressButtons(/件を登録する$/)],
    text: "「保護者会」の日付を選んでください"
  },
  {
    name: "review-discard",
    steps: [pressButtons("閉じる", "破棄")],
    text: "このおたよりを破棄しますか？"
  },
  {
    name: "events-registered",
    steps: [pressButtons("キャンセル"), fillField("タイトル", ""), pressButtons(/件を登録する$/)],
    text: "6件を登録しました"
  },

  {
    name: "review-flagged",
    launch: createDraftLaunch("はな"),
    steps: [readCandidates(FLAGGED_CANDIDATES)],
    text: "要確認 6",
    isLong: true
  },
  { name: "review-long-range", steps: [pressButtons(/^プール開放、/)], text: "平日だけ" },
  {
    name: "review-all-past",
    steps: [pressButtons("閉じる"), readCandidates(PAST_CANDIDATES)],
    text: "すべて過ぎた日付です"
  },
  {
    name: "review-all-registered",
    steps: [pressButtons("閉じる"), readCandidates(REISSUED_CANDIDATES.slice(0, 1))],
    text: "すべて登録済みです"
  },
  {
    name: "review-nothing-found",
    steps: [pressButtons("閉じる"), readCandidates([])],
    text: "予定が見つかりませんでした",
    isLong: true
  },
  {
    name: "review-nothing-found-offline",
    steps: [patchFakes({ network: { isOffline: true } })],
    text: "オフラインのため読み取れません"
  },
  {
    name: "review-reissued",
    steps: [
      patchFakes({ network: { isOffline: false } }),
      readCandidates(REISSUED_CANDIDATES, "再試行"),
      selectControl("radio", "予定を削除する")
    ],
    text: "登録済みの予定が中止になりました",
    isLong: true
  },
  {
    name: "review-unanswered",
    steps: [pressButtons(/件を削除する$/)],
    text: "「いもほり」をどうしますか？"
  },
  {
    name: "events-updated",
    steps: [pressButtons("更新する", "通知を止めて残す", "日付を変更する")],
    text: "3件を更新、2件を削除しました"
  },

  {
    name: "review-whose",
    launch: createDraftLaunch("はな", {}),
    steps: [readCandidates(MERGED_CANDIDATES)],
    text: "だれのおたよりですか？"
  },
  {
    name: "review-merged",
    steps: [selectControl("radio", "はな"), fillField("タイトル", "親子教室")],
    text: "1件にまとめます"
  },
  {
    name: "review-past-date",
    steps: [pressButtons(/^日付、/, "2027年5月3日", "決定")],
    text: "すでに過ぎた日付です"
  },

  {
    name: "long-review-editor",
    launch: createDraftLaunch(LONG_NAME),
    steps: [readCandidates(LONG_CANDIDATES)],
    text: "2件見つかりました",
    isLong: true
  },
  {
    name: "long-review-details",
    steps: [pressButtons("時刻・メモ")],
    text: "開始時刻",
    isLong: true
  },
  {
    name: "long-review",
    steps: [pressButtons(/の編集を閉じる$/)],
    text: "2件見つかりました",
    isLong: true
  }
];
