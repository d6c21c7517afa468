// The choice of a title, of an item and of its event is a sum of these weights; see scoring.js. They are
// fitted to labeled sheets by bench/fitWeights.js.

export const TITLE_WEIGHTS = {
  // The context of the date. Each title has exactly one.
  inSchedule: 0.5, // A row among other rows, or one that names an event
  inLine: -0.2, // Any other date outside a sentence, and a rain date
  inSentence: -1,
  deadline: 1,

  // The date.
  dateField: 0.1, // "日時 6/9"
  printedWeekday: 0.9, // In a sentence
  withTime: 0.3,
  onIssueDay: -3.8,
  beforeIssue: -5.2,
  farAhead: -2.8, // A sentence about last spring, which the year rule would move to next spring
  asUsual: -1.6, // "21日は通常どおり登校"
  impossible: -1.9, // "11日の大会には出られません"
  forSome: -1.4, // "希望する方は"
  fallback: -2.7, // "忘れた場合は9日に提出"
  formerPlan: -3.4, // "6/9に予定していた面談ですが"
  mayBeReplaced: -3.4, // "6/9の遠足", before another date or the words of a change
  exception: -1.5, // "※5年は6/23"

  // The words of the date's row.
  row: 1.8, // "6/9 遠足"
  otherDateInRow: 0.1, // "6/9 遠足、6/10"
  leadingName: 3.5, // "出欠票(6/9までに提出)"
  inTable: 0.6,
  isolatedRow: -0.8, // Outside a list, and not the name of an event
  oneOfSeveral: -1.5,
  laterInRow: -1.9,
  laterInSession: -2.2, // The second topic of a course's session
  namesDeadline: 3.5,

  // A phrase of the date's sentence.
  ownPhrase: -0.4,
  underDate: -0.9, // Of the sentence under a lone date
  held: 2.6, // "遠足を行います"
  exists: 1.6, // "遠足があります"
  predicate: 1.7, // "6/9は遠足です"
  topic: 0.3, // "遠足は"
  topicBeforeDate: 1.5, // "遠足は6/9です"
  object: 0.7, // "遠足を"
  modifiedByDate: 3, // "6/9の遠足"
  purpose: 0.2, // "図工で使うので6/9までに"
  inModifier: -0.9, // "切手を貼ったはがき"
  cause: -1.2, // "工事のため"
  besideDate: 0.7,
  otherClause: -2.3, // Beyond another date
  continuative: -2.2, // The verb of "延期し、"
  afterOtherDate: -5.4, // "9日に内科検診、11日に"
  hasAspect: 1.2, // "参観の日程"
  action: 3.4, // "教材を配布します" gives 教材配布.
  modifiedAction: -2.9, // 新しい教科書配布
  handedOut: 2.4, // The same without 配布
  requested: 0.8, // An item that the sentence asks for
  oneOfItems: -3.1,
  itemList: 1.6, // はさみ・のり

  // A name in another statement.
  heading: -0.9,
  line: -1.1,
  partOfLine: -0.9, // The ヨガ of 親子講座「ヨガ」
  leadingPart: -1.9, // The 春休み of "春休み 映画会"
  firstLine: -0.1,
  subheading: -0.1,
  sheetTitle: 0,
  posterType: 1,
  topicSuffix: 0.1, // "遠足のお知らせ"
  insideArticle: -0.1, // A plain line amid the text of another event
  exclamation: -1.7,
  gapAbove: 0.7,
  otherSentence: -3,
  announced: 1.8, // "下記のとおり遠足を行います"
  introduced: 1.9, // "遠足は"
  used: 0.2, // "空き箱を", "図工で"
  offered: 1.7, // "申込書を配布"
  planned: 1.6, // "予定していた遠足"
  reported: -0.1, // "昨日の遠足では"
  possibleObject: 1.6, // A thing, and the date's request has no object
  collectiveName: 4.8, // "持ち帰った物", above a list of things

  // Where that statement is.
  ownHeading: 1.8,
  sharedHeading: -1, // Its section has several dates.
  outerHeading: -0.1, // The date has a nearer heading.
  sameArticle: 1.5,
  opensArticle: 0.3,
  directlyAbove: 0.2,
  onlyNeighbor: 0.3, // Directly below, and the line above names nothing
  directlyBelow: 2.1,
  below: -2.4,
  beyondBullet: -0.9,
  beyondDate: -2,
  ofOtherDate: -3.2,
  alreadyUsed: -0.9, // An earlier event has this name.
  besideOwnEvent: -0.3, // The date's own sentence names an event.
  sharedBesideOwnEvent: -1.2, // And the heading is shared.
  besideOwnItem: -0.4, // The deadline's own sentence names what is due.

  // The title of an earlier event.
  sameDayEvent: 4.9,
  lastEvent: -0.7,
  firstEvent: -1.5,
  qualifiedEvent: 2.2, // The last event, for a rain date or an exception
  eventInParagraph: 2.2,
  otherSession: 0.1, // "第1回 6/9", and then "第2回 6/16"
  adjacentSession: 3.8,
  replacedEvent: 3.5, // Its date is cancelled or postponed.
  doubtfulEvent: -3.1,

  // A title that a rule makes.
  dismissal: 3.2, // 13:30下校
  debit: 3.6, // 引き落とし
  collection: 3.7, // 集金
  reopening: 4.4, // 登校再開
  itemsLabel: 3.8, // 持ち物
  anyApplication: 0.1, // 申込締切
  placeholder: -0.1, // 行事
  fallbackBesideEvent: -0.3, // The date's own sentence names an event.

  // The title of a deadline.
  dueForm: 2.5, // 申込書の提出
  application: -2.1, // 遠足 申込締切
  submittedEvent: -2.2, // 遠足の提出

  // The wording of the name.
  eventName: 2.1, // It ends like an event.
  listedEvent: 1,
  containsEvent: 0.9, // 送る会のボウリング
  knownItem: 1,
  quotation: 1.6,
  bareSuffix: -3.2, // 見学, 練習
  genericName: -1.3,
  person: -2.5,
  location: -0.8,
  staffOnly: -1.9,
  twoCharacters: -1.7,
  onlyKana: -1.6,
  long: -1.1,
  mediumLength: 0.6,
  clause: -1.1, // "見学だけでも大丈夫"
  terms: -2, // "参加無料"
  hasDigit: -0.8,
  hasSeparator: -1,
  malformed: -1.6,
  recognizedUnknown: -0.2, // Read by OCR, and no event
  illegibleUnknown: -0.1, // The same, with an unclear character
  partlyIllegible: -0.6, // An unlisted event with an unclear character
  illegible: -1.4
};

/** Whether a name is something to bring. */
export const ITEM_WEIGHTS = {
  // The source. Each item has exactly one.
  itemsField: 1.2, // "持ち物:水筒"
  unlabeledList: -3.9, // "遠足 水筒・帽子"
  phrase: -4.6,
  amount: -1.7,
  titleObject: -4.7, // The 申込書 of the title 申込書の提出
  mentioned: -2.9, // A listed item, anywhere else

  // The verb after a phrase.
  bring: 3.5, // "水筒を持たせて"
  submit: 2.9, // "申込書を提出"
  wear: 2.3, // "帽子をかぶって"
  use: 2.4, // "のりを使います"
  need: 4.4, // "軍手が必要です"
  ask: 4.1, // "お弁当をお願いします"
  enclose: 2.2, // "袋に入れて"
  handOut: -0.1, // "調査票を配りました"
  takeHome: -1, // "上ばきを持ち帰ります"
  politeRequest: 1.4, // "ください"
  pastTense: -1.4,
  negated: -10, // "水筒はいりません". It has no examples, and so is not fitted.
  supplied: -1, // "用意します"

  // The rest of its sentence.
  object: 0,
  topic: -1.1,
  besideObject: -1.3, // "封筒に300円を入れて"
  unmarked: -1.9,
  inModifier: -2.5, // "通知表を入れる袋"
  directlyBeforeVerb: 0.5,
  farFromVerb: -0.5,
  otherObject: -1.5,
  otherClause: -2,
  statedItems: 5.3, // "持ち物は水筒です"
  conditional: 0.7, // "お持ちの方は"
  standing: -2.8, // "毎日"
  bySchool: -4.1, // "園で"

  // An unlabeled list, an amount, or a title.
  besideDate: 1.8,
  inOtherField: -3.1,
  notBrought: -2.2, // "水着不要"
  payment: 2.6, // "500円を集めます"
  noPayment: -2.1, // "積立金から支出します"
  severalAmounts: -2.7,
  otherAmount: -3.3, // The date's own sentence has an amount.
  amountDue: 1.7,
  paymentDay: 2.5, // The entry is a payment, or names this fee.
  handedIn: 1.9,
  formTitle: 2.3, // 継続確認書
  dueTitle: 3.5, // The deadline's own sentence names it.
  possibleObjectTitle: 3, // "上ばきを持ち帰ります。14日に持たせてください"
  namesEntry: 1.1,

  // The wording of the name.
  knownItem: 2, // It ends like an item.
  listedItem: 0.9,
  besideKnownItem: 1.5,
  bareContainer: -1.9, // 袋
  besideAmount: -2.8, // The 教材費 of "教材費500円"
  modified: -0.5,
  twoKanji: -1.6,
  eventName: -2.1,
  abstractNoun: -2.9,
  person: -3.8,
  fragment: -1.5
};

/** Whether a statement is about an entry. */
export const LINK_WEIGHTS = {
  own: 3.3, // The statement has the entry's date.
  otherDateOfStatement: -5.2, // But the item is for another of its dates.
  anyLink: -3.4, // Any other statement
  hasOwnDate: -8.6,

  // Where the entry is.
  lastEvent: 1.6,
  next: -0.6,
  directlyAbove: 1.2,
  directlyBelow: 0.1,
  sameRow: 3.7,
  sameParagraph: 2.8,
  lastInArticle: 3.4,
  nextInArticle: 1.6,
  otherArticle: -0.5,
  underOtherHeading: -3.7, // "書き初めの準備について"
  startsArticle: 0.5,
  onlyEventOfPage: 1.7,
  fieldOfOnlyEvent: 0.8,
  sheetEvent: 2.8, // The sheet's title names it.
  onlyOptionAbove: 0.1, // The last event, above a section without dates
  afterSchedule: -0.1, // A row of a schedule that the statement does not name
  otherSession: -2.5, // An earlier date of the last event
  laterInRow: -1.5,

  // What the text refers to.
  named: 6.2,
  namedAbove: 5.8,
  namedInHeading: 1.8,
  namesOther: -3.6,
  namesOtherAbove: -1.4,
  everyEvent: 6.5, // "毎回"
  listedAbove: 2.4, // "(以上6/11締切)"
  missingObject: 1.4, // The entry's request has no object.

  // The kinds of the statement and of the entry.
  fieldOfEvent: 0.6,
  fieldOfLastEvent: 0.4,
  fieldUnderName: 3.2,
  sharedField: 2.6, // One field after several sessions
  deadline: -1.9,
  handedInAtDeadline: 0.3,
  handedInAtEvent: -4.1,
  paymentDay: 7.1,
  dayOff: -2.2
};
