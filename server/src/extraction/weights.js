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
  inSchedule: 0.7, // A row among other rows, or one that names an event
  inLine: -0.4, // Any other date outside a sentence, and a rain date
  inSentence: -0.6,
  deadline: 1.2,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 0.9, // In a sentence
  withTime: 1,
  onIssueDay: -3.9,
  beforeIssue: -5.4,
  farAhead: -3.4, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.7, // "21日は通常どおり登校"
  forSome: -1, // "希望する方は"
  fallback: -2.9, // "忘れた場合は9日に提出"
  formerPlan: -1.3, // "6/9に予定していた面談ですが"
  mayBeReplaced: -5.2, // "6/9の遠足", before another date or the words of a change
  exception: -2, // "※5年は6/23"

  // The words of the date's row.
  row: 2.2, // "6/9 遠足"
  otherDateInRow: 1.1, // "6/9 遠足、6/10"
  leadingName: 2.7, // "出欠票(6/9までに提出)"
  inTable: 0.7,
  isolatedRow: -0.9, // Outside a list, and not the name of an event
  oneOfSeveral: -1.6,
  laterInRow: -2.8,
  namesDeadline: 3.9,

  // A phrase of the date's sentence.
  ownPhrase: -0.5,
  underDate: -1.2, // Of the sentence under a lone date
  held: 2.5, // "遠足を行います"
  exists: 2.1, // "遠足があります"
  predicate: 2.3, // "6/9は遠足です"
  topic: 0.7, // "遠足は"
  topicBeforeDate: 1.2, // "遠足は6/9です"
  object: 1.2, // "遠足を"
  modifiedByDate: 3, // "6/9の遠足"
  purpose: 0.9, // "図工で使うので6/9までに"
  besideDate: 0.7,
  otherClause: -2.4, // Beyond another date
  continuative: -3, // The verb of "延期し、"
  afterOtherDate: -3.1, // "9日に内科検診、11日に"
  hasAspect: 1.3, // "参観の日程"
  action: 2.8, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.6, // 新しい教科書配布
  handedOut: 2.4, // The same without 配布
  requested: 0.6, // An item that the sentence asks for
  oneOfItems: -3.5,
  itemList: 1.8, // はさみ・のり

  // A name in another statement.
  heading: -0.6,
  line: -0.5,
  partOfLine: -1, // The ヨガ of 親子講座「ヨガ」
  sheetTitle: -0.3,
  posterType: 0.2,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -1.9,
  gapAbove: 0.5,
  otherSentence: -3.1,
  announced: 1.5, // "下記のとおり遠足を行います"
  introduced: 0.7, // "遠足は"
  used: 0.3, // "空き箱を", "図工で"
  offered: 1.7, // "申込書を配布"
  planned: 2.3, // "予定していた遠足"
  reported: -0.1, // "昨日の遠足では"
  possibleObject: 1.4, // A thing, and the date's request has no object

  // Where that statement is.
  ownHeading: 2,
  sharedHeading: -0.4, // Its section has several dates.
  sameArticle: 1.4,
  opensArticle: 0.3,
  directlyAbove: 0.4,
  onlyNeighbor: 0.2, // Directly below, and the line above names nothing
  directlyBelow: 2.9,
  below: -3.1,
  beyondBullet: -1,
  beyondDate: -2.2,
  ofOtherDate: -2,
  alreadyUsed: -1.3, // An earlier event has this name.
  besideOwnEvent: -0.2, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.5, // And the heading is shared.
  besideOwnItem: -0.2, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 4.8,
  lastEvent: -0.5,
  firstEvent: -2,
  qualifiedEvent: 2.2, // The last event, for a rain date or an exception
  eventInParagraph: 2.1,
  otherSession: 0.4, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 4,
  replacedEvent: 3.1, // Its date is cancelled or postponed.
  doubtfulEvent: -1.8,

  // A title that a rule makes.
  dismissal: 3.8, // 13:30下校
  debit: 1.6, // 引き落とし
  collection: 3.4, // 集金
  reopening: 2.5, // 登校再開
  itemsLabel: 4.4, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事

  // The title of a deadline.
  dueForm: 2.6, // 申込書の提出
  application: -2.2, // 遠足 申込締切
  submittedEvent: -1.5, // 遠足の提出

  // The wording of the name.
  eventName: 2.2, // It ends like an event.
  listedEvent: 0.6,
  containsEvent: 1.1, // 送る会のボウリング
  knownItem: 0.9,
  quotation: 1,
  bareSuffix: -3.1, // 見学, 練習
  genericName: -1.3,
  person: -2.9,
  location: -1.5,
  staffOnly: -2,
  twoCharacters: -1.8,
  onlyKana: -1.9,
  long: -2.3,
  hasDigit: -0.5,
  hasSeparator: -1.7,
  malformed: -0.7,
  recognizedUnknown: -0.5, // Read by OCR, and no event
  illegibleUnknown: -0.1, // The same, with an unclear character
  partlyIllegible: -0.1, // An unlisted event with an unclear character
  illegible: -0.9
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 1.3, // "持ち物:水筒"
  unlabeledList: -3.9, // "遠足 水筒・帽子"
  phrase: -4.3,
  amount: -1.8,
  titleObject: -4.2, // The 申込書 of the title 申込書の提出
  mentioned: -2.8, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.3, // "水筒を持たせて"
  submit: 3, // "申込書を提出"
  wear: 2.6, // "帽子をかぶって"
  use: 2.1, // "のりを使います"
  need: 4.4, // "軍手が必要です"
  ask: 4.4, // "お弁当をお願いします"
  enclose: 2.3, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -1.6, // "上ばきを持ち帰ります"
  politeRequest: 1.2, // "ください"
  pastTense: -0.9,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1.6, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -1.1,
  besideObject: -1.4, // "封筒に300円を入れて"
  unmarked: -2.1,
  inModifier: -2.3, // "通知表を入れる袋"
  directlyBeforeVerb: 0.7,
  farFromVerb: -0.4,
  otherObject: -1.1,
  otherClause: -1.6,
  statedItems: 5.3, // "持ち物は水筒です"
  conditional: 0.6, // "お持ちの方は"
  standing: -1.1, // "毎日"
  bySchool: -3.5, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 2,
  inOtherField: -3,
  notBrought: -2.2, // "水着不要"
  payment: 2.7, // "500円を集めます"
  noPayment: -1.9, // "積立金から支出します"
  severalAmounts: -2.3,
  amountDue: 1.5,
  paymentDay: 2.8, // The entry is a payment, or names this fee.
  handedIn: 0.9,
  formTitle: 1.4, // 継続確認書
  dueTitle: 1.8, // The deadline's own sentence names it.
  possibleObjectTitle: 2.5, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1.3,

  // The wording of the name.
  knownItem: 1.9, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.4,
  bareContainer: -1.8, // 袋
  besideAmount: -2.8, // The 教材費 of "教材費500円"
  modified: -0.5,
  twoKanji: -1.7,
  eventName: -2.2,
  abstractNoun: -3.2,
  person: -3.7,
  fragment: -1.2
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.8, // The statement has the entry's date.
  otherDateOfStatement: -6.2, // But the item is for another of its dates.
  anyLink: -3.4, // Any other statement
  hasOwnDate: -6.8,

  // Where the entry is.
  lastEvent: 1.2,
  next: -1.1,
  directlyAbove: 1.2,
  directlyBelow: 0.2,
  sameRow: 3.2,
  sameParagraph: 2.8,
  lastInArticle: 3.3,
  nextInArticle: 2.2,
  otherArticle: -0.1,
  underOtherHeading: -3.3, // "書き初めの準備について"
  startsArticle: 0.7,
  onlyEventOfPage: 2.5,
  sheetEvent: 3.2, // The sheet's title names it.
  onlyOptionAbove: 0.1, // The last event, above a section without dates
  afterSchedule: -0.1, // A row of a schedule that the statement does not name
  otherSession: -2.7, // An earlier date of the last event
  laterInRow: -1.2,

  // What the text refers to.
  named: 5.8,
  namedAbove: 5.4,
  namedInHeading: 1.2,
  namesOther: -2.6,
  namesOtherAbove: -1.8,
  everyEvent: 6.8, // "毎回"
  listedAbove: 2.3, // "(以上6/11締切)"
  missingObject: 1.9, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 0.9,
  fieldOfLastEvent: 0.1,
  fieldUnderName: 3.3,
  sharedField: 3.2, // One field after several sessions
  deadline: -1.9,
  handedInAtDeadline: 0.1,
  handedInAtEvent: -4.8,
  paymentDay: 6.8,
  dayOff: -2.7
};
