// The choice of a title, of an item and of its event is a sum of these weights; see scoring.js. They are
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
  inSchedule: 0.5, // A row among other rows, or one that names an event
  inLine: -0.7, // Any other date outside a sentence, and a rain date
  inSentence: -1.4,
  deadline: 0.9,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 1.6, // In a sentence
  withTime: 0.9,
  onIssueDay: -3.6,
  beforeIssue: -4.8,
  farAhead: -3, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.3, // "21日は通常どおり登校"
  forSome: -0.9, // "希望する方は"
  fallback: -2.7, // "忘れた場合は9日に提出"
  formerPlan: -2.2, // "6/9に予定していた面談ですが"
  mayBeReplaced: -1.1, // "6/9の遠足", near the words of a change
  exception: -1.7, // "※5年は6/23"

  // The words of the date's row.
  row: 2.1, // "6/9 遠足"
  otherDateInRow: 0.9, // "6/9 遠足、6/10"
  leadingName: 2.8, // "出欠票(6/9までに提出)"
  inTable: 0.3,
  isolatedRow: -0.6, // Outside a list, and not the name of an event
  oneOfSeveral: -1.4,
  laterInRow: -2.5,
  namesDeadline: 3.8,

  // A phrase of the date's sentence.
  ownPhrase: -0.3,
  underDate: -0.8, // Of the sentence under a lone date
  held: 1.7, // "遠足を行います"
  exists: 2.2, // "遠足があります"
  predicate: 1.8, // "6/9は遠足です"
  topic: 1, // "遠足は"
  topicBeforeDate: 1.1, // "遠足は6/9です"
  object: 1.2, // "遠足を"
  modifiedByDate: 3.1, // "6/9の遠足"
  purpose: 0.6, // "図工で使うので6/9までに"
  besideDate: 0.7,
  otherClause: -1.9, // Beyond another date
  afterOtherDate: -2.8, // "9日に内科検診、11日に"
  hasAspect: 0.9, // "参観の日程"
  action: 2.9, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.6, // 新しい教科書配布
  handedOut: 2.2, // The same without 配布
  requested: 0.6, // An item that the sentence asks for
  oneOfItems: -3.5,
  itemList: 1.1, // はさみ・のり

  // A name in another statement.
  heading: -1.6,
  line: -1,
  partOfLine: -1.4, // The ヨガ of 親子講座「ヨガ」
  sheetTitle: 0,
  posterType: 1.5,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -2.5,
  gapAbove: 0.7,
  otherSentence: -2.7,
  announced: 0.7, // "下記のとおり遠足を行います"
  introduced: 0.6, // "遠足は"
  used: 0.9, // "空き箱を", "図工で"
  offered: 1.5, // "申込書を配布"
  planned: 2.5, // "予定していた遠足"
  reported: -0.3, // "昨日の遠足では"
  possibleObject: 1.1, // A thing, and the date's request has no object

  // Where that statement is.
  ownHeading: 2.6,
  sharedHeading: -0.4, // Its section has several dates.
  sameArticle: 0.7,
  opensArticle: 1.2,
  directlyAbove: 0.7,
  onlyNeighbor: 0.3, // Directly below, and the line above names nothing
  directlyBelow: 2.1,
  below: -1.1,
  beyondBullet: -0.9,
  beyondDate: -2.1,
  ofOtherDate: -1.8,
  alreadyUsed: -1.7, // An earlier event has this name.
  besideOwnEvent: -0.3, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.4, // And the heading is shared.
  besideOwnItem: -0.1, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 4.9,
  lastEvent: -0.3,
  firstEvent: -1.6,
  qualifiedEvent: 2.3, // The last event, for a rain date or an exception
  eventInParagraph: 1,
  otherSession: 0.7, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 4.1,
  replacedEvent: 3.8, // Its date is cancelled or postponed.
  doubtfulEvent: -3.1,

  // A title that a rule makes.
  dismissal: 2.8, // 13:30下校
  debit: 1.6, // 引き落とし
  collection: 3.8, // 集金
  reopening: 2.5, // 登校再開
  itemsLabel: 4.3, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事

  // The title of a deadline.
  dueForm: 2.6, // 申込書の提出
  application: -2.2, // 遠足 申込締切
  submittedEvent: -1.9, // 遠足の提出

  // The wording of the name.
  eventName: 2.2, // It ends like an event.
  listedEvent: 0.5,
  containsEvent: 1.1, // 送る会のボウリング
  knownItem: 0.6,
  quotation: 1.3,
  bareSuffix: -3, // 見学, 練習
  genericName: -2.4,
  person: -2.5,
  location: -1.1,
  staffOnly: -2,
  twoCharacters: -1.9,
  onlyKana: -1.4,
  long: -1.2,
  hasDigit: -0.8,
  hasSeparator: -1.4,
  malformed: -1.1,
  recognizedUnknown: -0.3, // Read by OCR, and no event
  illegibleUnknown: -0.2, // The same, with an unclear character
  partlyIllegible: -0.7, // An unlisted event with an unclear character
  illegible: -1.8
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 0.8, // "持ち物:水筒"
  unlabeledList: -3.7, // "遠足 水筒・帽子"
  phrase: -4.5,
  amount: -2,
  titleObject: -4.4, // The 申込書 of the title 申込書の提出
  mentioned: -2.7, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.3, // "水筒を持たせて"
  submit: 3, // "申込書を提出"
  wear: 2.5, // "帽子をかぶって"
  use: 2.1, // "のりを使います"
  need: 4.5, // "軍手が必要です"
  ask: 4.2, // "お弁当をお願いします"
  enclose: 2.3, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -2, // "上ばきを持ち帰ります"
  politeRequest: 1.3, // "ください"
  pastTense: -1.3,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1.4, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -1.1,
  besideObject: -1.5, // "封筒に300円を入れて"
  unmarked: -2,
  inModifier: -2.2, // "通知表を入れる袋"
  directlyBeforeVerb: 0.9,
  farFromVerb: -0.7,
  otherObject: -1.1,
  otherClause: -1.5,
  statedItems: 5.3, // "持ち物は水筒です"
  conditional: 0.9, // "お持ちの方は"
  standing: -1.1, // "毎日"
  bySchool: -3.5, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 2.4,
  inOtherField: -3.2,
  notBrought: -2.2, // "水着不要"
  payment: 2.9, // "500円を集めます"
  noPayment: -1.9, // "積立金から支出します"
  severalAmounts: -2.4,
  amountDue: 1.5,
  paymentDay: 2.8, // The entry is a payment, or names this fee.
  handedIn: 1.5,
  dueTitle: 0.9, // The deadline's own sentence names it.
  possibleObjectTitle: 2.4, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1,

  // The wording of the name.
  knownItem: 2, // It ends like an item.
  listedItem: 0.8,
  besideKnownItem: 1.5,
  bareContainer: -1.8, // 袋
  besideAmount: -3, // The 教材費 of "教材費500円"
  modified: -0.5,
  twoKanji: -2,
  eventName: -1.9,
  abstractNoun: -3.1,
  person: -3.6,
  fragment: -1.1
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.7, // The statement has the entry's date.
  otherDateOfStatement: -5.8, // But the item is for another of its dates.
  anyLink: -3.1, // Any other statement
  hasOwnDate: -6.7,

  // Where the entry is.
  lastEvent: 0.9,
  next: -1.7,
  directlyAbove: 1.4,
  directlyBelow: 1.3,
  sameRow: 3,
  sameParagraph: 1.8,
  lastInArticle: 3.6,
  nextInArticle: 1,
  otherArticle: -0.2,
  underOtherHeading: -2.6, // "書き初めの準備について"
  startsArticle: 1.4,
  onlyEventOfPage: 2,
  sheetEvent: 1.4, // The sheet's title names it.
  onlyOptionAbove: 0.6, // The last event, above a section without dates
  afterSchedule: -0.6, // A row of a schedule that the statement does not name
  otherSession: -2.7, // An earlier date of the last event
  laterInRow: -0.8,

  // What the text refers to.
  named: 5.2,
  namedAbove: 5.4,
  namedInHeading: 1,
  namesOther: -2.7,
  namesOtherAbove: -1.6,
  everyEvent: 6, // "毎回"
  listedAbove: 3.8, // "(以上6/11締切)"
  missingObject: 1.8, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 1.1,
  fieldOfLastEvent: 0.4,
  fieldUnderName: 2.3,
  sharedField: 3.8, // One field after several sessions
  deadline: -1.9,
  handedInAtDeadline: 0.1,
  handedInAtEvent: -4.2,
  paymentDay: 6.6,
  dayOff: -3
};
