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
  inLine: -0.4, // Any other date outside a sentence, and a rain date
  inSentence: -1.3,
  deadline: 0.6,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 1.4, // In a sentence
  withTime: 0.8,
  onIssueDay: -3.6,
  beforeIssue: -4.6,
  farAhead: -3, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.6, // "21日は通常どおり登校"
  forSome: -0.9, // "希望する方は"
  fallback: -2.8, // "忘れた場合は9日に提出"
  formerPlan: -1.3, // "6/9に予定していた面談ですが"
  mayBeReplaced: -4.9, // "6/9の遠足", before another date or the words of a change
  exception: -1.8, // "※5年は6/23"

  // The words of the date's row.
  row: 2.1, // "6/9 遠足"
  otherDateInRow: 0.9, // "6/9 遠足、6/10"
  leadingName: 2.8, // "出欠票(6/9までに提出)"
  inTable: 0.3,
  isolatedRow: -0.6, // Outside a list, and not the name of an event
  oneOfSeveral: -1.2,
  laterInRow: -2.5,
  namesDeadline: 3.5,

  // A phrase of the date's sentence.
  ownPhrase: -0.5,
  underDate: -1, // Of the sentence under a lone date
  held: 1.8, // "遠足を行います"
  exists: 1.9, // "遠足があります"
  predicate: 1.9, // "6/9は遠足です"
  topic: 0.9, // "遠足は"
  topicBeforeDate: 1.1, // "遠足は6/9です"
  object: 1.2, // "遠足を"
  modifiedByDate: 2.6, // "6/9の遠足"
  purpose: 0.1, // "図工で使うので6/9までに"
  besideDate: 0.9,
  otherClause: -1.8, // Beyond another date
  continuative: -2.9, // The verb of "延期し、"
  afterOtherDate: -3, // "9日に内科検診、11日に"
  hasAspect: 1.3, // "参観の日程"
  action: 2.7, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.5, // 新しい教科書配布
  handedOut: 2.1, // The same without 配布
  requested: 0.6, // An item that the sentence asks for
  oneOfItems: -3.3,
  itemList: 1.1, // はさみ・のり

  // A name in another statement.
  heading: -1.7,
  line: -0.9,
  partOfLine: -1.5, // The ヨガ of 親子講座「ヨガ」
  sheetTitle: -0.2,
  posterType: 1.5,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -2.3,
  gapAbove: 0.9,
  otherSentence: -3,
  announced: 0.8, // "下記のとおり遠足を行います"
  introduced: 0.8, // "遠足は"
  used: 0.9, // "空き箱を", "図工で"
  offered: 1.5, // "申込書を配布"
  planned: 2.3, // "予定していた遠足"
  reported: -0.2, // "昨日の遠足では"
  possibleObject: 1.6, // A thing, and the date's request has no object

  // Where that statement is.
  ownHeading: 2.5,
  sharedHeading: -0.6, // Its section has several dates.
  sameArticle: 0.8,
  opensArticle: 1,
  directlyAbove: 0.6,
  onlyNeighbor: 0.3, // Directly below, and the line above names nothing
  directlyBelow: 1.9,
  below: -1.3,
  beyondBullet: -0.9,
  beyondDate: -1.9,
  ofOtherDate: -1.6,
  alreadyUsed: -1.7, // An earlier event has this name.
  besideOwnEvent: -0.4, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.3, // And the heading is shared.
  besideOwnItem: -0.1, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 4.9,
  lastEvent: -0.5,
  firstEvent: -1.4,
  qualifiedEvent: 2, // The last event, for a rain date or an exception
  eventInParagraph: 1.4,
  otherSession: 1, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 3,
  replacedEvent: 3.9, // Its date is cancelled or postponed.
  doubtfulEvent: -3.2,

  // A title that a rule makes.
  dismissal: 2.8, // 13:30下校
  debit: 1.6, // 引き落とし
  collection: 3.4, // 集金
  reopening: 2.5, // 登校再開
  itemsLabel: 4.4, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事

  // The title of a deadline.
  dueForm: 2.4, // 申込書の提出
  application: -2.2, // 遠足 申込締切
  submittedEvent: -1.9, // 遠足の提出

  // The wording of the name.
  eventName: 2.2, // It ends like an event.
  listedEvent: 0.5,
  containsEvent: 1.3, // 送る会のボウリング
  knownItem: 0.7,
  quotation: 1.5,
  bareSuffix: -3, // 見学, 練習
  genericName: -1.6,
  person: -2.2,
  location: -1.2,
  staffOnly: -2,
  twoCharacters: -1.7,
  onlyKana: -1.4,
  long: -0.4,
  hasDigit: -0.8,
  hasSeparator: -1.5,
  malformed: -0.7,
  recognizedUnknown: -0.4, // Read by OCR, and no event
  illegibleUnknown: -0.4, // The same, with an unclear character
  partlyIllegible: -0.9, // An unlisted event with an unclear character
  illegible: -1.8
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 0.9, // "持ち物:水筒"
  unlabeledList: -3.7, // "遠足 水筒・帽子"
  phrase: -4.4,
  amount: -1.8,
  titleObject: -4.2, // The 申込書 of the title 申込書の提出
  mentioned: -2.6, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.3, // "水筒を持たせて"
  submit: 3, // "申込書を提出"
  wear: 2.5, // "帽子をかぶって"
  use: 2.1, // "のりを使います"
  need: 4.4, // "軍手が必要です"
  ask: 4.2, // "お弁当をお願いします"
  enclose: 2.4, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -2.1, // "上ばきを持ち帰ります"
  politeRequest: 1.1, // "ください"
  pastTense: -0.8,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1.5, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -1.1,
  besideObject: -1.5, // "封筒に300円を入れて"
  unmarked: -1.9,
  inModifier: -2.4, // "通知表を入れる袋"
  directlyBeforeVerb: 0.8,
  farFromVerb: -0.4,
  otherObject: -1.1,
  otherClause: -1.6,
  statedItems: 5.1, // "持ち物は水筒です"
  conditional: 0.8, // "お持ちの方は"
  standing: -1.2, // "毎日"
  bySchool: -3.6, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 2.4,
  inOtherField: -3.3,
  notBrought: -2.2, // "水着不要"
  payment: 2.7, // "500円を集めます"
  noPayment: -1.9, // "積立金から支出します"
  severalAmounts: -2.4,
  amountDue: 1.4,
  paymentDay: 2.8, // The entry is a payment, or names this fee.
  handedIn: 0.5,
  formTitle: 2.1, // 継続確認書
  dueTitle: 1.1, // The deadline's own sentence names it.
  possibleObjectTitle: 2.9, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 0.9,

  // The wording of the name.
  knownItem: 2, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.5,
  bareContainer: -1.7, // 袋
  besideAmount: -2.7, // The 教材費 of "教材費500円"
  modified: -0.4,
  twoKanji: -1.8,
  eventName: -2.1,
  abstractNoun: -3.2,
  person: -3.6,
  fragment: -1.2
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.6, // The statement has the entry's date.
  otherDateOfStatement: -5.7, // But the item is for another of its dates.
  anyLink: -3, // Any other statement
  hasOwnDate: -6.7,

  // Where the entry is.
  lastEvent: 0.8,
  next: -1.6,
  directlyAbove: 1.5,
  directlyBelow: 1.1,
  sameRow: 3,
  sameParagraph: 1.9,
  lastInArticle: 3.7,
  nextInArticle: 1.1,
  otherArticle: -0.3,
  underOtherHeading: -2.4, // "書き初めの準備について"
  startsArticle: 1.3,
  onlyEventOfPage: 1.8,
  sheetEvent: 1.3, // The sheet's title names it.
  onlyOptionAbove: 0.5, // The last event, above a section without dates
  afterSchedule: -0.5, // A row of a schedule that the statement does not name
  otherSession: -2.5, // An earlier date of the last event
  laterInRow: -0.9,

  // What the text refers to.
  named: 5.2,
  namedAbove: 5.4,
  namedInHeading: 0.9,
  namesOther: -3.1,
  namesOtherAbove: -1.8,
  everyEvent: 6.1, // "毎回"
  listedAbove: 3.6, // "(以上6/11締切)"
  missingObject: 1.9, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 1,
  fieldOfLastEvent: 0.5,
  fieldUnderName: 2.5,
  sharedField: 3.8, // One field after several sessions
  deadline: -2,
  handedInAtDeadline: 0.1,
  handedInAtEvent: -4.3,
  paymentDay: 6.7,
  dayOff: -2.3
};
