// The choice of a title, of an item and of its event is a sum of these weights; see scoring.js. They are
// fitted to labeled sheets by bench/fitWeights.js.

export const TITLE_WEIGHTS = {
  // The context of the date. Each title has exactly one.
  inSchedule: 0.8, // A row among other rows, or one that names an event
  inLine: -0.3, // Any other date outside a sentence, and a rain date
  inSentence: -1,
  deadline: 1.1,

  // The date.
  printedWeekday: 1.2, // In a sentence
  onIssueDay: -3.6,
  beforeIssue: -6.5,
  farAhead: -3, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.7, // "21日は通常どおり登校"
  fallback: -2.9, // "忘れた場合は9日に提出"
  formerPlan: -3.9, // "6/9に予定していた面談ですが"
  mayBeReplaced: -3.9, // "6/9の遠足", before another date or the words of a change
  exception: -1.1, // "※5年は6/23"

  // The words of the date's row.
  row: 1.8, // "6/9 遠足"
  otherDateInRow: 1, // "6/9 遠足、6/10"
  leadingName: 2.7, // "出欠票(6/9までに提出)"
  inTable: 0.5,
  isolatedRow: -0.6, // Outside a list, and not the name of an event
  venue: -2.8, // Among rows that name only a venue
  caption: -3.1, // "作業日 6/9"
  oneOfSeveral: -1.5,
  laterInRow: -2,
  laterInSession: -1.9, // The second topic of a course's session
  namesDeadline: 3.7,

  // A phrase of the date's sentence.
  ownPhrase: -0.6,
  underDate: -0.8, // Of the sentence under a lone date
  held: 2.5, // "遠足を行います"
  exists: 1.7, // "遠足があります"
  predicate: 1.9, // "6/9は遠足です"
  topic: 0.5, // "遠足は"
  topicBeforeDate: 1.5, // "遠足は6/9です"
  object: 0.9, // "遠足を"
  modifiedByDate: 3, // "6/9の遠足"
  purpose: 0.6, // "図工で使うので6/9までに"
  feeBesideForm: -2.8, // "申込書と参加費500円を"
  container: -2.4, // "封筒に入れて"
  inModifier: -2.7, // "切手を貼ったはがき"
  besideDate: 0.6,
  otherClause: -2.3, // Beyond another date
  continuative: -2, // The verb of "延期し、"
  afterOtherDate: -6, // "9日に内科検診、11日に"
  hasAspect: 1, // "参観の日程"
  action: 3.3, // "教材を配布します" gives 教材配布.
  modifiedAction: -3, // 新しい教科書配布
  handedOut: 2.3, // The same without 配布
  requested: 0.7, // An item that the sentence asks for
  oneOfItems: -2.8,
  itemList: 1.2, // はさみ・のり

  // A name in another statement.
  heading: -1,
  line: -1.2,
  partOfLine: -1.2, // The ヨガ of 親子講座「ヨガ」
  leadingPart: -2.1, // The 春休み of "春休み 映画会"
  sheetTitle: 0.1,
  posterType: 0.8,
  topicSuffix: 0.2, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain heading directly under a field
  exclamation: -1.7,
  gapAbove: 0.8,
  otherSentence: -3.2,
  announced: 1.8, // "下記のとおり遠足を行います"
  introduced: 1.8, // "遠足は"
  offered: 2, // "申込書を配布"
  planned: 1.1, // "予定していた遠足"
  possibleObject: 1.9, // A thing, and the date's request has no object
  collectiveName: 4.9, // "持ち帰った物", above a list of things

  // Where that statement is.
  ownHeading: 1.9,
  sharedHeading: -0.9, // Its section has several dates.
  sameArticle: 1.4,
  opensArticle: 0.3,
  directlyAbove: 0.4,
  directlyBelow: 2.3,
  below: -2.5,
  beyondDate: -2,
  smallerThanPosterTitle: -2.1,
  ofOtherDate: -2.8,
  alreadyUsed: -1, // An earlier event has this name.
  besideOwnEvent: -0.4, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.5, // And the heading is shared.

  // The title of an earlier event.
  sameDayEvent: 3.8, // For a date outside a sentence
  lastEvent: -0.6,
  firstEvent: -1,
  qualifiedEvent: 1.9, // The last event, for a rain date or an exception
  eventInParagraph: 1.6,
  adjacentSession: 3.3,
  replacedEvent: 3.7, // Its date is cancelled or postponed.
  doubtfulEvent: -2.1,

  // A title that a rule makes.
  dismissal: 2.8, // 13:30下校
  debit: 3.3, // 引き落とし
  collection: 3.4, // 集金
  reopening: 4.6, // 登校再開
  itemsLabel: 4.4, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事
  fallbackBesideEvent: -0.6, // The date's own sentence names an event.

  // The title of a deadline.
  dueForm: 2.5, // 申込書の提出
  application: -1.4, // 遠足 申込締切
  submittedEvent: -2.5, // 遠足の提出

  // The wording of the name.
  eventName: 2.1, // It ends like an event.
  listedEvent: 1.1,
  knownItem: 0.7,
  quotation: 2.4,
  bareSuffix: -3.2, // 見学, 練習
  genericName: -1.4,
  person: -2.3,
  location: -0.9,
  staffOnly: -2.3,
  twoCharacters: -1.8,
  onlyKana: -1.7,
  long: -1.1,
  mediumLength: 0.6,
  clause: -1.8, // "見学だけでも大丈夫"
  restriction: -0.5, // "午前行事のみ"
  terms: -2.1, // "参加無料"
  hasDigit: -0.8,
  hasSeparator: -1,
  malformed: -1.5,
  recognizedUnknown: -0.2, // Read by OCR, and no event
  partlyIllegible: -0.2, // An unlisted name with an unclear character
  illegible: -1.1
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 1.2, // "持ち物:水筒"
  unlabeledList: -3.6, // "遠足 水筒・帽子"
  phrase: -4.7,
  amount: -1.8,
  titleObject: -5.2, // The 申込書 of the title 申込書の提出
  mentioned: -3.1, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.5, // "水筒を持たせて"
  submit: 3.2, // "申込書を提出"
  wear: 2.3, // "帽子をかぶって"
  use: 2.3, // "のりを使います"
  need: 4.5, // "軍手が必要です"
  ask: 3.1, // "お弁当をお願いします"
  collect: 4.1, // "ノートを集めます"
  enclose: 2.4, // "袋に入れて"
  handOut: -0.2, // "調査票を配りました"
  takeHome: -1.2, // "上ばきを持ち帰ります"
  politeRequest: 1.4, // "ください"
  pastTense: -1.4,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -0.9, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -1.1,
  besideObject: -1.4, // "封筒に300円を入れて"
  otherRole: -3.8, // "玄関の箱へ", "衣装として"
  unmarked: -1.7,
  inModifier: -2.7, // "通知表を入れる袋"
  directlyBeforeVerb: 0.6,
  otherObject: -1.4,
  otherClause: -1.9,
  statedItems: 5.3, // "持ち物は水筒です"
  standing: -2.6, // "毎日"
  bySchool: -4.1, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 1.5,
  inOtherField: -3.4,
  notBrought: -2.2, // "水着不要"
  payment: 2.8, // "500円を集めます"
  noPayment: -2.2, // "積立金から支出します"
  severalAmounts: -2.8,
  otherAmount: -3.3, // The date's own sentence has an amount.
  amountDue: 1.4,
  paymentDay: 2.7, // The entry is a payment, or names this fee.
  handedIn: 1.7,
  formTitle: 2.8, // 継続確認書
  dueTitle: 3.7, // The deadline's own sentence names it.
  possibleObjectTitle: 5, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1.1,

  // The wording of the name.
  knownItem: 1.8, // It ends like an item.
  listedItem: 1.1,
  besideKnownItem: 1.6,
  bareContainer: -1.9, // 袋
  besideAmount: -2.8, // The 教材費 of "教材費500円"
  twoKanji: -1.7,
  eventName: -2.2,
  abstractNoun: -3.1,
  person: -3.9,
  fragment: -1.6
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.2, // The statement has the entry's date.
  otherDateOfStatement: -5.2, // But the item is for another of its dates.
  anyLink: -3.3, // Any other statement
  hasOwnDate: -8.6,

  // Where the entry is.
  lastEvent: 1.5,
  next: -0.8,
  directlyAbove: 1,
  sameRow: 3.6,
  sameParagraph: 2.8,
  lastInArticle: 3.5,
  nextInArticle: 1.8,
  underCondition: -2.5, // "雨天中止の場合"
  underOtherHeading: -4.3, // "書き初めの準備について"
  startsArticle: 0.7,
  onlyEventOfPage: 1.5,
  fieldOfOnlyEvent: 0.6,
  sheetEvent: 1, // The sheet's title names it.
  otherSession: -2.3, // An earlier date of the last event
  laterInRow: -1.5,

  // What the text refers to.
  named: 5.6,
  namedAbove: 5.7,
  namedInHeading: 1.7,
  namesOther: -3.6,
  namesOtherAbove: -1,
  everyEvent: 6.2, // "毎回"
  listedAbove: 2.6, // "(以上6/11締切)"
  missingObject: 1.2, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 1.2,
  fieldOfLastEvent: 1,
  fieldUnderName: 2.5,
  sharedField: 2.6, // One field after several sessions
  deadline: -2,
  handedInAtEvent: -3.9,
  paymentDay: 7.1,
  dayOff: -2
};
