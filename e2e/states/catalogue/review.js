import { fillField, patchFakes, press, readCandidates, selectControl } from "./steps";

/** `rowIndex` is a row of the schedule table on the preview's sample sheet. */
function createSource(rowIndex, text) {
  const boundingBox = { x: 0.147, y: 0.443 + 0.048 * rowIndex, width: 0.706, height: 0.048 };
  return { pageIndex: 0, text, boundingBox };
}

function createCandidate(date, title, fields) {
  return { date, title, items: [], confidence: 0.95, ...fields };
}

const CLEAN_CANDIDATES = [
  createCandidate("2027-05-13", "遠足", {
    items: ["水筒", "お弁当", "レジャーシート"],
    startTime: "09:30",
    endTime: "14:00",
    note: "雨天時は5月20日に延期",
    source: createSource(0, "5月13日(木) 遠足")
  }),
  createCandidate("2027-05-17", "参加申込書の提出", { kind: "deadline" }),
  createCandidate("2027-05-20", "遠足", { kind: "rainDate" }),
  createCandidate("2027-05-21", "保育参観", { items: ["スリッパ", "名札"], audience: ["年中"] }),
  createCandidate("2027-05-25", "お泊まり保育説明会", { audience: ["年長"] }),
  createCandidate("2027-05-26", "内科健診", { audience: ["0歳児", "1歳児"] })
];

const FLAGGED_CANDIDATES = [
  createCandidate("2027-05-19", "身体測定", {
    warnings: ["weekdayMismatch"],
    source: createSource(1, "5月18日(火) 身体測定")
  }),
  createCandidate(null, "誕生会", { source: createSource(3, "5月27日(木) 誕生会") }),
  createCandidate("2027-06-01", "避難訓練", {
    confidence: 0.5,
    source: { pageIndex: 0, text: "6月1日(火) 避難訓練 防災ずきん", boundingBox: null }
  }),
  createCandidate("2027-05-07", "交通安全教室", { warnings: ["pastDate"] }),
  createCandidate("2028-03-20", "卒園式", { warnings: ["uncertainYear"] }),
  createCandidate("2027-07-21", "夏休み", {
    warnings: ["rangeTruncated"],
    note: "7月21日〜8月31日"
  })
];

const REISSUED_CANDIDATES = [
  createCandidate("2027-05-14", "歯科健診"),
  createCandidate("2027-05-24", "いもほり", { items: ["軍手", "長靴"], startTime: "10:00" }),
  createCandidate("2027-06-04", "プール開き")
];

const PAST_CANDIDATES = [
  createCandidate("2027-04-08", "入園式", { warnings: ["pastDate"] }),
  createCandidate("2027-04-22", "誕生会", { warnings: ["pastDate"] })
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
    source: createSource(0, LONG_TITLE)
  })
];

function createLaunch(name) {
  const sample = {
    settings: { hasReadConsent: true },
    children: [{ name, grade: "age4" }, { name: "そら" }],
    scans: [{ childIndex: 0, status: "draft" }],
    events: [
      { date: "2027-05-14", title: "歯科健診", childIndex: 0 },
      { date: "2027-05-24", title: "いもほり", childIndex: 0, items: ["軍手"], startTime: "09:30" },
      { date: "2027-05-28", title: "プール開き", childIndex: 0 }
    ]
  };
  return { path: "/scan", sample };
}

export const REVIEW_STATES = [
  {
    name: "review",
    launch: createLaunch("はな"),
    steps: [readCandidates(CLEAN_CANDIDATES)],
    text: "6件見つかりました",
    isLong: true
  },
  {
    name: "review-other-grades",
    steps: [press(/^ほかの学年・クラスの予定/)],
    text: "お泊まり保育説明会を登録する"
  },
  {
    name: "review-editor",
    steps: [press(/^ほかの学年・クラスの予定/, "遠足の詳細を編集")],
    text: "おたよりの該当部分",
    isLong: true
  },
  {
    name: "review-added-row",
    steps: [press("遠足の詳細を編集", "足りない予定を追加"), fillField("タイトル", "保護者会")],
    text: "日付を選ぶ"
  },
  {
    name: "review-invalid",
    steps: [press(/件を登録する$/)],
    text: "「保護者会」の日付を選んでください"
  },
  {
    name: "review-discard",
    steps: [press("閉じる", "破棄")],
    text: "このおたよりを破棄しますか？"
  },
  {
    name: "events-registered",
    steps: [press("キャンセル"), fillField("タイトル", ""), press(/件を登録する$/)],
    text: "4件を登録しました"
  },

  {
    name: "review-flagged",
    launch: createLaunch("はな"),
    steps: [readCandidates(FLAGGED_CANDIDATES)],
    text: "要確認 6件",
    isLong: true
  },
  {
    name: "review-all-past",
    steps: [press("閉じる"), readCandidates(PAST_CANDIDATES)],
    text: "すべて過ぎた日付です"
  },
  {
    name: "review-nothing-found",
    steps: [press("閉じる"), readCandidates([])],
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
      selectControl("checkbox", "登録済みの予定を更新する")
    ],
    text: "同じ名前の予定が別の日にあります",
    isLong: true
  },

  {
    name: "long-review",
    launch: createLaunch(LONG_NAME),
    steps: [readCandidates(LONG_CANDIDATES)],
    text: "1件見つかりました",
    isLong: true
  },
  { name: "long-review-editor", steps: [press(/の詳細を編集$/)], text: "開始時刻", isLong: true }
];
