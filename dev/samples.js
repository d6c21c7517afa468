import { CHILD_COLORS } from "../constants/colors";
import { GRADES } from "../constants/grades";
import { createLibrarySample, SAMPLE_LETTERS } from "./sampleLetters";

const CHILD_NAMES = "はな そら ゆい はると あおい りく ひまり みなと さくら いつき".split(" ");
const TITLES = "遠足 身体測定 授業参観 調理実習 避難訓練 誕生会 プール開き 歯科健診 個人面談".split(
  " "
);
const ITEM_LABELS = "水筒 お弁当 レジャーシート 体操服 タオル エプロン 上ばき 名札 帽子".split(" ");
const WEEKLY_LABELS =
  "上履き 給食袋 白衣 ハンカチ コップ 図書袋 絵の具 習字道具 縄跳び 連絡帳".split(" ");
const SAMPLE_SCAN_COUNT = 125;
const SAMPLE_EVENTS_PER_DAY = 4;

// Events give `dayOffset` from today, and refer to children and scans by index.
const FAMILY = {
  children: [
    { name: "はな", grade: "age4", className: "さくら組" },
    { name: "そら", grade: "elementary2", className: "1組" }
  ],
  scans: [
    {
      childIndex: 0,
      title: "園だより",
      text: "園だより\n行事予定\n遠足 水筒・お弁当・レジャーシート\n身体測定 体操服"
    },
    ...SAMPLE_LETTERS
  ],
  events: [
    { dayOffset: -4, title: "交通安全教室", childIndex: 1, items: ["帽子"] },
    {
      dayOffset: 1,
      title: "遠足",
      childIndex: 0,
      scanIndex: 0,
      startTime: "09:30",
      endTime: "14:00",
      items: ["水筒", "お弁当", "レジャーシート", "おしぼり"],
      packedItems: ["水筒", "レジャーシート"],
      note: "歩きやすい靴で登園してください。"
    },
    { dayOffset: 3, title: "保健調査票の提出", childIndex: 1, kind: "deadline" },
    {
      dayOffset: 4,
      title: "授業参観",
      childIndex: 1,
      dismissalTime: "14:30",
      items: ["スリッパ", "名札"]
    },
    { dayOffset: 7, title: "身体測定", childIndex: 0, scanIndex: 0 },
    { dayOffset: 7, title: "調理実習", childIndex: 1, items: ["エプロン", "三角巾", "マスク"] },
    { dayOffset: 10, title: "遠足", childIndex: 0, scanIndex: 0, kind: "rainDate" },
    { dayOffset: 14, title: "プール開き", childIndex: 1, items: ["水着", "水泳帽", "タオル"] },
    { dayOffset: 15, title: "歯科健診", childIndex: 1, items: ["歯ブラシ"] },
    { dayOffset: 16, title: "避難訓練", childIndex: 1, items: ["防災ずきん"] },
    { dayOffset: 16, title: "誕生会", childIndex: 0, scanIndex: 0 },
    { dayOffset: 24, title: "資源回収", startTime: "08:00" }
  ],
  weeklyItems: [
    { childIndex: 1, label: "上履き", weekdays: [1] },
    { childIndex: 1, label: "体操服", weekdays: [1, 4] },
    { childIndex: 1, label: "給食袋", weekdays: [1, 2, 3, 4, 5] },
    { childIndex: 0, label: "お昼寝布団", weekdays: [1] },
    { childIndex: 0, label: "カラー帽子", weekdays: [1] }
  ]
};

function repeatToLength(text, length) {
  return text.repeat(length).slice(0, length);
}

function createList(length, createElement) {
  return Array.from({ length }, (_, index) => createElement(index));
}

function createLongTextSample() {
  return {
    children: CHILD_NAMES.map((name, index) => ({
      name: index % 3 === 0 ? repeatToLength(name, 20) : name,
      grade: GRADES[index].id,
      className: "ひまわり組"
    })),
    scans: [{ childIndex: 0, pageCount: 4 }],
    events: createList(CHILD_COLORS.length, (index) => ({
      dayOffset: 1 + Math.floor(index / 2),
      title: repeatToLength(`${TITLES[index % TITLES.length]}と保護者会の合同説明会および`, 60),
      childIndex: index,
      scanIndex: 0,
      kind: ["event", "deadline", "rainDate"][index % 3],
      startTime: "09:30",
      endTime: "14:00",
      items: [repeatToLength("名前を書いた大きめのビニール袋と", 40), ...ITEM_LABELS],
      note: repeatToLength("雨天の場合は、当日の朝7時までにメールでお知らせします。", 500)
    }))
  };
}

/** Events are centred on today at a fixed density, so every size shows the same screens. */
function createLargeSample(eventCount) {
  const childCount = CHILD_NAMES.length;
  return {
    children: CHILD_NAMES.map((name, index) => ({ name, grade: GRADES[index].id })),
    scans: createList(SAMPLE_SCAN_COUNT, (index) => ({
      childIndex: index % childCount,
      pageCount: 4
    })),
    events: createList(eventCount, (index) => ({
      dayOffset: Math.floor((index - eventCount / 2) / SAMPLE_EVENTS_PER_DAY),
      title: TITLES[index % TITLES.length],
      childIndex: index % childCount,
      scanIndex: index % SAMPLE_SCAN_COUNT,
      items: createList(5, (offset) => ITEM_LABELS[(index + offset) % ITEM_LABELS.length])
    })),
    weeklyItems: createList(childCount * WEEKLY_LABELS.length, (index) => ({
      childIndex: Math.floor(index / WEEKLY_LABELS.length),
      label: WEEKLY_LABELS[index % WEEKLY_LABELS.length],
      weekdays: [1 + (index % 5)]
    }))
  };
}

export const SAMPLE_FACTORIES = {
  firstLaunch: () => ({ settings: { onboarded: false } }),
  empty: () => ({}),
  family: () => FAMILY,
  longText: createLongTextSample,
  events500: () => createLargeSample(500),
  events5000: () => createLargeSample(5000),
  sheets50: () => createLibrarySample(50),
  sheets500: () => createLibrarySample(500)
};
