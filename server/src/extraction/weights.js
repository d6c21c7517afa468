// The choice of a title, of an item and of its event is a sum of these weights; see scoring.js. They are
// fitted to labeled sheets by bench/fitWeights.js.

export const TITLE_WEIGHTS = {
  // The context of the date. Each title has exactly one.
  inSchedule: 0.4, // A row among other rows, or one that names an event
  inLine: -0.3, // Any other date outside a sentence, and a rain date
  inSentence: -1,
  deadline: 1.1,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 1, // In a sentence
  withTime: 0.8,
  onIssueDay: -4.2,
  beforeIssue: -5.4,
  farAhead: -3.4, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.7, // "21日は通常どおり登校"
  forSome: -1.4, // "希望する方は"
  fallback: -2.9, // "忘れた場合は9日に提出"
  formerPlan: -2.5, // "6/9に予定していた面談ですが"
  mayBeReplaced: -4.9, // "6/9の遠足", before another date or the words of a change
  exception: -1.5, // "※5年は6/23"

  // The words of the date's row.
  row: 1.9, // "6/9 遠足"
  otherDateInRow: 1, // "6/9 遠足、6/10"
  leadingName: 2.9, // "出欠票(6/9までに提出)"
  inTable: 1,
  isolatedRow: -0.7, // Outside a list, and not the name of an event
  oneOfSeveral: -0.8,
  laterInRow: -2.6,
  namesDeadline: 3.8,

  // A phrase of the date's sentence.
  ownPhrase: -0.3,
  underDate: -1.3, // Of the sentence under a lone date
  held: 2.6, // "遠足を行います"
  exists: 2.2, // "遠足があります"
  predicate: 2, // "6/9は遠足です"
  topic: 0.6, // "遠足は"
  topicBeforeDate: 1.2, // "遠足は6/9です"
  object: 1.1, // "遠足を"
  modifiedByDate: 2.9, // "6/9の遠足"
  purpose: 0.6, // "図工で使うので6/9までに"
  besideDate: 0.7,
  otherClause: -2.2, // Beyond another date
  continuative: -3, // The verb of "延期し、"
  afterOtherDate: -3, // "9日に内科検診、11日に"
  hasAspect: 1.3, // "参観の日程"
  action: 2.8, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.6, // 新しい教科書配布
  handedOut: 2.5, // The same without 配布
  requested: 0.6, // An item that the sentence asks for
  oneOfItems: -3.1,
  itemList: 1.9, // はさみ・のり

  // A name in another statement.
  heading: -0.5,
  line: -0.5,
  partOfLine: -1.3, // The ヨガ of 親子講座「ヨガ」
  sheetTitle: 0.1,
  posterType: 0.8,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -1.9,
  gapAbove: 0.4,
  otherSentence: -3.1,
  announced: 1.5, // "下記のとおり遠足を行います"
  introduced: 2, // "遠足は"
  used: 0.5, // "空き箱を", "図工で"
  offered: 2, // "申込書を配布"
  planned: 1.9, // "予定していた遠足"
  reported: -0.1, // "昨日の遠足では"
  possibleObject: 1.4, // A thing, and the date's request has no object

  // Where that statement is.
  ownHeading: 1.8,
  sharedHeading: -0.8, // Its section has several dates.
  sameArticle: 1.3,
  opensArticle: 0.5,
  directlyAbove: 0.5,
  onlyNeighbor: 0.1, // Directly below, and the line above names nothing
  directlyBelow: 1.9,
  below: -2.1,
  beyondBullet: -1.3,
  beyondDate: -1.8,
  ofOtherDate: -2.6,
  alreadyUsed: -1.1, // An earlier event has this name.
  besideOwnEvent: -0.1, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.5, // And the heading is shared.
  besideOwnItem: -0.3, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 5.6,
  lastEvent: -0.7,
  firstEvent: -2.1,
  qualifiedEvent: 2.4, // The last event, for a rain date or an exception
  eventInParagraph: 1.9,
  otherSession: 0.1, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 4.1,
  replacedEvent: 3.8, // Its date is cancelled or postponed.
  doubtfulEvent: -3,

  // A title that a rule makes.
  dismissal: 3.7, // 13:30下校
  debit: 2.2, // 引き落とし
  collection: 3.5, // 集金
  reopening: 4, // 登校再開
  itemsLabel: 3.9, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事

  // The title of a deadline.
  dueForm: 2.8, // 申込書の提出
  application: -2.2, // 遠足 申込締切
  submittedEvent: -1.5, // 遠足の提出

  // The wording of the name.
  eventName: 2, // It ends like an event.
  listedEvent: 0.8,
  containsEvent: 1, // 送る会のボウリング
  knownItem: 0.7,
  quotation: 1.9,
  bareSuffix: -3, // 見学, 練習
  genericName: -1.5,
  person: -2.6,
  location: -1.3,
  staffOnly: -1.9,
  twoCharacters: -1.8,
  onlyKana: -1.9,
  long: -1.9,
  hasDigit: -0.6,
  hasSeparator: -1.2,
  malformed: -0.6,
  recognizedUnknown: -0.3, // Read by OCR, and no event
  illegibleUnknown: -0.1, // The same, with an unclear character
  partlyIllegible: -0.1, // An unlisted event with an unclear character
  illegible: -0.9
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 1.2, // "持ち物:水筒"
  unlabeledList: -4, // "遠足 水筒・帽子"
  phrase: -4.3,
  amount: -1.6,
  titleObject: -4.3, // The 申込書 of the title 申込書の提出
  mentioned: -2.8, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.2, // "水筒を持たせて"
  submit: 2.8, // "申込書を提出"
  wear: 2.3, // "帽子をかぶって"
  use: 2.2, // "のりを使います"
  need: 4.1, // "軍手が必要です"
  ask: 4.3, // "お弁当をお願いします"
  enclose: 2.1, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -1.8, // "上ばきを持ち帰ります"
  politeRequest: 1.2, // "ください"
  pastTense: -0.8,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1.5, // "用意します"

  // The rest of its sentence.
  object: -0.1,
  topic: -1.2,
  besideObject: -1.5, // "封筒に300円を入れて"
  unmarked: -2,
  inModifier: -2.4, // "通知表を入れる袋"
  directlyBeforeVerb: 0.7,
  farFromVerb: -0.4,
  otherObject: -1.2,
  otherClause: -1.6,
  statedItems: 5.2, // "持ち物は水筒です"
  conditional: 0.6, // "お持ちの方は"
  standing: -1.1, // "毎日"
  bySchool: -3.5, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 2,
  inOtherField: -2.9,
  notBrought: -2.2, // "水着不要"
  payment: 2.5, // "500円を集めます"
  noPayment: -2, // "積立金から支出します"
  severalAmounts: -2.4,
  amountDue: 1.6,
  paymentDay: 2.8, // The entry is a payment, or names this fee.
  handedIn: 1,
  formTitle: 1.7, // 継続確認書
  dueTitle: 1.8, // The deadline's own sentence names it.
  possibleObjectTitle: 2.7, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1.3,

  // The wording of the name.
  knownItem: 2, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.5,
  bareContainer: -1.8, // 袋
  besideAmount: -2.7, // The 教材費 of "教材費500円"
  modified: -0.5,
  twoKanji: -1.5,
  eventName: -2.2,
  abstractNoun: -3.2,
  person: -3.7,
  fragment: -1.6
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.8, // The statement has the entry's date.
  otherDateOfStatement: -6.2, // But the item is for another of its dates.
  anyLink: -3.4, // Any other statement
  hasOwnDate: -6.9,

  // Where the entry is.
  lastEvent: 1.5,
  next: -0.5,
  directlyAbove: 1.2,
  directlyBelow: 0.2,
  sameRow: 3.4,
  sameParagraph: 2.6,
  lastInArticle: 3.2,
  nextInArticle: 1.7,
  otherArticle: -0.6,
  underOtherHeading: -4, // "書き初めの準備について"
  startsArticle: 0.7,
  onlyEventOfPage: 2.2,
  sheetEvent: 2.8, // The sheet's title names it.
  onlyOptionAbove: 0.1, // The last event, above a section without dates
  afterSchedule: -0.1, // A row of a schedule that the statement does not name
  otherSession: -2.8, // An earlier date of the last event
  laterInRow: -1.1,

  // What the text refers to.
  named: 5.9,
  namedAbove: 5.6,
  namedInHeading: 1.5,
  namesOther: -2.5,
  namesOtherAbove: -1.6,
  everyEvent: 6.7, // "毎回"
  listedAbove: 2.4, // "(以上6/11締切)"
  missingObject: 1.9, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 0.4,
  fieldOfLastEvent: 0.3,
  fieldUnderName: 3.8,
  sharedField: 3.3, // One field after several sessions
  deadline: -1.8,
  handedInAtDeadline: 0.1,
  handedInAtEvent: -4.9,
  paymentDay: 6.6,
  dayOff: -2.7
};
