// Every decision between readings of a sheet is a sum of these weights; see scoring.js. They are
// fitted to labeled sheets by bench/fitWeights.js.

export const THRESHOLDS = {
  /** The app checks a row by default from this confidence. */
  checked: 0.7,
  /** A date whose titles together are less likely is reported among the other dates. */
  candidate: 0.35,
  /** The same for a date outside a sentence, which is an event even when its title is illegible. */
  lineCandidate: 0.15,
  /** From this probability, another phrase of its sentence names the same event. */
  alias: 0.1,
  titleSuggestion: 0.02,
  item: 0.42,
  itemInTitle: 0.3,
  itemSuggestion: 0.04,
  /** From this probability, a statement gives an event its time, audience and notes. */
  link: 0.5
};

export const TITLE_WEIGHTS = {
  // The context of the date. Each title has exactly one.
  inSchedule: 0.4, // A row among other rows, or one that names an event
  inLine: -0.7, // Any other date outside a sentence, and a rain date
  inSentence: -1.5,
  deadline: 1,

  // The date.
  dateField: 0, // "日時 6/9"
  printedWeekday: 1.6, // In a sentence
  withTime: 0.9,
  onIssueDay: -3.6,
  beforeIssue: -4.9,
  farAhead: -3.2, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.4, // "21日は通常どおり登校"
  forSome: -1, // "希望する方は"
  fallback: -2.6, // "忘れた場合は9日に提出"
  formerPlan: -3.4, // "6/9に予定していた面談ですが"
  exception: -1.9, // "※5年は6/23"

  // The words of the date's row.
  row: 2.2, // "6/9 遠足"
  otherDateInRow: 1, // "6/9 遠足、6/10"
  leadingName: 2.7, // "出欠票(6/9までに提出)"
  inTable: 0.4,
  isolatedRow: -0.3, // Outside a list, and not the name of an event
  oneOfSeveral: -1.3,
  laterInRow: -2.6,
  namesDeadline: 4,

  // A phrase of the date's sentence.
  ownPhrase: -0.4,
  underDate: -0.6, // Of the sentence under a lone date
  held: 1.7, // "遠足を行います"
  exists: 2, // "遠足があります"
  predicate: 1.5, // "6/9は遠足です"
  topic: 0.8, // "遠足は"
  topicBeforeDate: 1.4, // "遠足は6/9です"
  object: 1.2, // "遠足を"
  modifiedByDate: 3.1, // "6/9の遠足"
  purpose: 0.2, // "図工で使うので6/9までに"
  besideDate: 0.9,
  otherClause: -1.8, // Beyond another date
  afterOtherDate: -2.9, // "9日に内科検診、11日に"
  hasAspect: 0.8, // "参観の日程"
  action: 2.4, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.3, // 新しい教科書配布
  handedOut: 2.1, // The same without 配布
  requested: 0.8, // An item that the sentence asks for
  oneOfItems: -3.8,
  itemList: 1.2, // はさみ・のり

  // A name in another statement.
  heading: -1.7,
  line: -0.8,
  partOfLine: -1.7, // The ヨガ of 親子講座「ヨガ」
  sheetTitle: 0.2,
  posterType: 1.4,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: 0.4, // A plain line amid the text of another event
  exclamation: -2.5,
  gapAbove: 0.7,
  otherSentence: -2.7,
  announced: 0.4, // "下記のとおり遠足を行います"
  introduced: 0.8, // "遠足は"
  used: 1.1, // "空き箱を", "図工で"
  offered: 1.4, // "申込書を配布"
  planned: 1.8, // "予定していた遠足"
  reported: -0.8, // "昨日の遠足では"
  awaitedObject: 0.9, // A thing, and the date's request has no object

  // Where that statement is.
  ownHeading: 2.2,
  sameArticle: 0.6,
  opensArticle: 1.4,
  directlyAbove: 0.7,
  onlyNeighbor: 0.6, // Directly below, and the line above names nothing
  directlyBelow: 2.1,
  below: -1.1,
  beyondBullet: -2.1,
  beyondDate: -1.7,
  ofOtherDate: -1.2,
  alreadyUsed: -2.5, // An earlier event has this name.
  besideOwnEvent: -0.7, // The date's own sentence names an event.
  besideOwnItem: 0, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 5.7,
  lastEvent: -0.5,
  firstEvent: -2,
  qualifiedEvent: 2.1, // The last event, for a rain date or an exception
  eventInParagraph: 1.8,
  otherSession: 0.7, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 4.6,
  replacedEvent: 3.3, // Its date is cancelled or postponed.
  doubtfulEvent: -3.6,

  // A title that a rule makes.
  dismissal: 0.7, // 13:30下校
  debit: 1.7, // 引き落とし
  collection: 3.6, // 集金
  itemsLabel: 4.4, // 持ち物
  anyApplication: 0, // 申込締切
  placeholder: 0, // 行事

  // The title of a deadline.
  dueForm: 2.4, // 申込書の提出
  application: -2.8, // 遠足 申込締切
  submittedEvent: -1.6, // 遠足の提出

  // The wording of the name.
  eventName: 2.2, // It ends like an event.
  listedEvent: 0.6,
  containsEvent: 1.2, // 送る会のボウリング
  knownItem: 0.7,
  quotation: 1.5,
  bareSuffix: -2.9, // 見学, 練習
  genericName: -2.4,
  person: -2.3,
  location: -1,
  staffOnly: -2,
  twoCharacters: -2.2,
  onlyKana: -1.4,
  long: -1.4,
  hasDigit: -1,
  hasSeparator: -1.3,
  malformed: -0.9,
  recognizedUnknown: -0.3, // Read by OCR, and no event
  illegibleUnknown: -0.2, // The same, with an unclear character
  partlyIllegible: -0.7, // An unlisted event with an unclear character
  illegible: -2
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 0.8, // "持ち物:水筒"
  unlabeledList: -3.7, // "遠足 水筒・帽子"
  phrase: -4.6,
  amount: -2.2,
  titleObject: -4.3, // The 申込書 of the title 申込書の提出
  mentioned: -2.7, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.3, // "水筒を持たせて"
  submit: 2.9, // "申込書を提出"
  wear: 2.6, // "帽子をかぶって"
  use: 2, // "のりを使います"
  need: 4.1, // "軍手が必要です"
  ask: 4.4, // "お弁当をお願いします"
  enclose: 2.4, // "袋に入れて"
  handOut: 0, // "調査票を配りました"
  takeHome: -1.8, // "上ばきを持ち帰ります"
  pleaded: 1.1, // "ください"
  pastTense: -1.6,
  supplied: -1.5, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -0.9,
  companion: -1.5, // "封筒に300円を入れて"
  unmarked: -1.8,
  inModifier: -1.5, // "通知表を入れる袋"
  directlyBeforeVerb: 0.8,
  farFromVerb: -0.9,
  otherObject: -1.2,
  otherClause: -1.6,
  statedItems: 5.1, // "持ち物は水筒です"
  conditional: 1.1, // "お持ちの方は"
  standing: -2.4, // "毎日"
  bySchool: -3.4, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 2.4,
  inOtherField: -3.3,
  notBrought: -2.2, // "水着不要"
  payment: 2.9, // "500円を集めます"
  noPayment: -1.6, // "積立金から支出します"
  severalAmounts: -2.3,
  amountDue: 1.5,
  paymentDay: 2.8, // The entry is a payment, or names this fee.
  handedIn: 1.5,
  dueTitle: 0.9, // The deadline's own sentence names it.
  awaitedTitle: 2.4, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 0.8,

  // The wording of the name.
  knownItem: 1.9, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.5,
  bareContainer: -1.9, // 袋
  besideAmount: -2.7, // The 教材費 of "教材費500円"
  modified: -0.4,
  twoKanji: -1.8,
  eventName: -2.1,
  abstractNoun: -3.1,
  person: -3.4,
  fragment: -1.1
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 4.1, // The statement has the entry's date.
  otherDateOfStatement: -6.1, // But the item is for another of its dates.
  anyLink: -2.8, // Any other statement
  hasOwnDate: -5.8,

  // Where the entry is.
  lastEvent: 0.9,
  next: -1.8,
  directlyAbove: 1.3,
  directlyBelow: 1.5,
  sameRow: 2.8,
  sameParagraph: 1.8,
  lastInArticle: 3.3,
  nextInArticle: 0.9,
  otherArticle: -0.2,
  underOtherHeading: -2, // "書き初めの準備について"
  startsArticle: 1.3,
  onlyEventOfPage: 2.1,
  afterSchedule: -0.7, // A row of a schedule that the statement does not name
  otherSession: -2.8, // An earlier date of the last event
  laterInRow: -0.9,

  // What the text refers to.
  named: 5,
  namedAbove: 5,
  namedInHeading: 1,
  namesOther: -2.4,
  namesOtherAbove: -1.7,
  everyEvent: 5.7, // "毎回"
  listedAbove: 3.5, // "(以上6/11締切)"
  awaited: 1.7, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 0.9,
  fieldOfLastEvent: 1.1,
  fieldUnderName: 2,
  sharedField: 4, // One field after several sessions
  deadline: -1.7,
  handedInAtDeadline: 0.3,
  handedInAtEvent: -4.3,
  paymentDay: 6.1,
  dayOff: -3
};
