// The choice of a title, of an item and of its event is a sum of these weights; see scoring.js. They are
// fitted to labeled sheets by bench/fitWeights.js.

export const TITLE_WEIGHTS = {
  // The context of the date. Each title has exactly one.
  inSchedule: 0.5, // A row among other rows, or one that names an event
  inLine: -0.3, // Any other date outside a sentence, and a rain date
  inSentence: -0.8,
  deadline: 1.2,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 1.1, // In a sentence
  withTime: 0.7,
  onIssueDay: -4.1,
  beforeIssue: -5.4,
  farAhead: -3.2, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.7, // "21日は通常どおり登校"
  impossible: -1.8, // "11日の大会には出られません"
  forSome: -1.4, // "希望する方は"
  fallback: -3, // "忘れた場合は9日に提出"
  formerPlan: -2.7, // "6/9に予定していた面談ですが"
  mayBeReplaced: -3.9, // "6/9の遠足", before another date or the words of a change
  exception: -1.4, // "※5年は6/23"

  // The words of the date's row.
  row: 1.9, // "6/9 遠足"
  otherDateInRow: 1, // "6/9 遠足、6/10"
  leadingName: 3.3, // "出欠票(6/9までに提出)"
  inTable: 1.1,
  isolatedRow: -0.7, // Outside a list, and not the name of an event
  oneOfSeveral: -1.4,
  laterInRow: -2.1,
  laterInSession: -2.6, // The second topic of a course's session
  namesDeadline: 3.5,

  // A phrase of the date's sentence.
  ownPhrase: -0.7,
  underDate: -1, // Of the sentence under a lone date
  held: 2.6, // "遠足を行います"
  exists: 2.1, // "遠足があります"
  predicate: 1.9, // "6/9は遠足です"
  topic: 0.5, // "遠足は"
  topicBeforeDate: 1.3, // "遠足は6/9です"
  object: 0.9, // "遠足を"
  modifiedByDate: 2.9, // "6/9の遠足"
  purpose: 0.3, // "図工で使うので6/9までに"
  cause: -1.6, // "工事のため"
  besideDate: 0.7,
  otherClause: -2.3, // Beyond another date
  continuative: -2.4, // The verb of "延期し、"
  afterOtherDate: -3.9, // "9日に内科検診、11日に"
  hasAspect: 1.2, // "参観の日程"
  action: 3, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.6, // 新しい教科書配布
  handedOut: 2.3, // The same without 配布
  requested: 0.7, // An item that the sentence asks for
  oneOfItems: -3.1,
  itemList: 1.3, // はさみ・のり

  // A name in another statement.
  heading: -1.1,
  line: -1.1,
  partOfLine: -0.8, // The ヨガ of 親子講座「ヨガ」
  leadingPart: -1.8, // The 春休み of "春休み 映画会"
  firstLine: -1.3,
  sheetTitle: 0.5,
  posterType: 0.8,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -1.7,
  gapAbove: 0.7,
  otherSentence: -3.1,
  announced: 1.8, // "下記のとおり遠足を行います"
  introduced: 1.3, // "遠足は"
  used: 0.4, // "空き箱を", "図工で"
  offered: 1.6, // "申込書を配布"
  planned: 1.9, // "予定していた遠足"
  reported: -0.1, // "昨日の遠足では"
  possibleObject: 1.5, // A thing, and the date's request has no object
  collectiveName: 4.6, // "持ち帰った物", above a list of things

  // Where that statement is.
  ownHeading: 2,
  sharedHeading: -0.8, // Its section has several dates.
  outerHeading: -0.1, // The date has a nearer heading.
  sameArticle: 1.3,
  opensArticle: 0.6,
  directlyAbove: 0.3,
  onlyNeighbor: 0.8, // Directly below, and the line above names nothing
  directlyBelow: 2,
  below: -2,
  beyondBullet: -0.9,
  beyondDate: -2.1,
  ofOtherDate: -2.9,
  alreadyUsed: -0.8, // An earlier event has this name.
  besideOwnEvent: -0.2, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.5, // And the heading is shared.
  besideOwnItem: -0.6, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 5,
  lastEvent: -0.6,
  firstEvent: -2.2,
  qualifiedEvent: 2.2, // The last event, for a rain date or an exception
  eventInParagraph: 2,
  otherSession: 0.1, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 3.6,
  replacedEvent: 3.2, // Its date is cancelled or postponed.
  doubtfulEvent: -1.9,

  // A title that a rule makes.
  dismissal: 3.9, // 13:30下校
  debit: 2.9, // 引き落とし
  collection: 3.4, // 集金
  reopening: 2.5, // 登校再開
  itemsLabel: 3.8, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事
  fallbackBesideEvent: -0.1, // The date's own sentence names an event.

  // The title of a deadline.
  dueForm: 2.5, // 申込書の提出
  application: -2, // 遠足 申込締切
  submittedEvent: -2.2, // 遠足の提出

  // The wording of the name.
  eventName: 2, // It ends like an event.
  listedEvent: 1.1,
  containsEvent: 0.9, // 送る会のボウリング
  knownItem: 1,
  quotation: 1.2,
  bareSuffix: -2.9, // 見学, 練習
  genericName: -1.1,
  person: -2.5,
  location: -1.6,
  staffOnly: -2.1,
  twoCharacters: -1.7,
  onlyKana: -1.9,
  long: -1.6,
  mediumLength: 0.5,
  clause: -1.1, // "見学だけでも大丈夫"
  terms: -2.2, // "参加無料"
  hasDigit: -0.6,
  hasSeparator: -1.1,
  malformed: -1.1,
  recognizedUnknown: -0.5, // Read by OCR, and no event
  illegibleUnknown: -0.1, // The same, with an unclear character
  partlyIllegible: -0.3, // An unlisted event with an unclear character
  illegible: -0.9
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 1.1, // "持ち物:水筒"
  unlabeledList: -3.9, // "遠足 水筒・帽子"
  phrase: -4.5,
  amount: -1.7,
  titleObject: -4.6, // The 申込書 of the title 申込書の提出
  mentioned: -2.9, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.4, // "水筒を持たせて"
  submit: 2.9, // "申込書を提出"
  wear: 2.4, // "帽子をかぶって"
  use: 2.3, // "のりを使います"
  need: 4.3, // "軍手が必要です"
  ask: 4.2, // "お弁当をお願いします"
  enclose: 2.2, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -1, // "上ばきを持ち帰ります"
  politeRequest: 1.3, // "ください"
  pastTense: -0.9,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1.2, // "用意します"

  // The rest of its sentence.
  object: 0.1,
  topic: -0.9,
  besideObject: -1.2, // "封筒に300円を入れて"
  unmarked: -1.9,
  inModifier: -2.3, // "通知表を入れる袋"
  directlyBeforeVerb: 0.6,
  farFromVerb: -0.6,
  otherObject: -1.3,
  otherClause: -1.8,
  statedItems: 5.4, // "持ち物は水筒です"
  conditional: 0.6, // "お持ちの方は"
  standing: -2, // "毎日"
  bySchool: -4, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 1.9,
  inOtherField: -3,
  notBrought: -2.2, // "水着不要"
  payment: 2.6, // "500円を集めます"
  noPayment: -1.9, // "積立金から支出します"
  severalAmounts: -2.7,
  otherAmount: -3.1, // The date's own sentence has an amount.
  amountDue: 1.6,
  paymentDay: 2.6, // The entry is a payment, or names this fee.
  handedIn: 1.6,
  formTitle: 1.1, // 継続確認書
  dueTitle: 1.7, // The deadline's own sentence names it.
  possibleObjectTitle: 2.8, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1.2,

  // The wording of the name.
  knownItem: 2, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.5,
  bareContainer: -1.9, // 袋
  besideAmount: -2.8, // The 教材費 of "教材費500円"
  modified: -0.5,
  twoKanji: -1.6,
  eventName: -1.9,
  abstractNoun: -3.1,
  person: -3.7,
  fragment: -1.6
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.9, // The statement has the entry's date.
  otherDateOfStatement: -5.9, // But the item is for another of its dates.
  anyLink: -3.5, // Any other statement
  hasOwnDate: -8.3,

  // Where the entry is.
  lastEvent: 1.6,
  next: -0.3,
  directlyAbove: 1.1,
  directlyBelow: 0.1,
  sameRow: 3.4,
  sameParagraph: 2.7,
  lastInArticle: 3.5,
  nextInArticle: 1.5,
  otherArticle: -0.5,
  underOtherHeading: -4.1, // "書き初めの準備について"
  startsArticle: 0.6,
  onlyEventOfPage: 1.8,
  fieldOfOnlyEvent: 1.5,
  sheetEvent: 3.2, // The sheet's title names it.
  onlyOptionAbove: 0.1, // The last event, above a section without dates
  afterSchedule: -0.1, // A row of a schedule that the statement does not name
  otherSession: -2.8, // An earlier date of the last event
  laterInRow: -1.1,

  // What the text refers to.
  named: 6.1,
  namedAbove: 6,
  namedInHeading: 1.9,
  namesOther: -4.2,
  namesOtherAbove: -1.4,
  everyEvent: 6.6, // "毎回"
  listedAbove: 2.4, // "(以上6/11締切)"
  missingObject: 1.3, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 0.6,
  fieldOfLastEvent: 0.1,
  fieldUnderName: 3.3,
  sharedField: 2.1, // One field after several sessions
  deadline: -1.8,
  handedInAtDeadline: 0.3,
  handedInAtEvent: -4.8,
  paymentDay: 6.9,
  dayOff: -2.6
};
