// Every decision between readings of a sheet is a sum of these weights. A score is in points, and
// 100 points are a confidence of 1.

export const THRESHOLDS = {
  /** The app checks a row by default from here. */
  checked: 70,
  /** A date with a lower score is no candidate, and is reported among the other dates. */
  candidate: 45,
  /** From here a name is taken to be what its sentence or its section is about. */
  topic: 60,
  /** What is due makes a better title than the event that it is for. */
  maxDeadlineTopic: 80,
  titleSuggestion: 30,
  /** A title needs this lead over an unrelated proposal to be checked. */
  titleMargin: 10,
  /** Under this score, a title is not checked beside an unrelated one that could be a candidate. */
  certainTitle: 85,
  item: 70,
  itemInTitle: 55,
  itemSuggestion: 35
};

export const TITLE_WEIGHTS = {
  // The source of a proposal. Each has exactly one.
  row: 75, // "6/9 遠足"
  otherDateInRow: 70, // "6/9 遠足、6/10"
  dateField: 50, // "日時 6/9 遠足"
  sentence: 30, // Any noun phrase of the date's sentence
  dueObject: 81, // "申込書を6/9までに提出"
  requestedItems: 52, // "6/9に空き箱を持たせて"
  itemsLabel: 75, // A date with only a list of items
  dismissal: 55, // A date with only a dismissal time
  qualifiedEvent: 98, // The event of a rain date, or of a deadline in its row
  heading: 45,
  sheetTitle: 35,
  announcement: 30, // "下記のとおり遠足を行います", in another sentence
  nextSentence: 32, // The sentence under a date that stands alone
  earlierPhrase: 20, // The last event that the section named
  paragraphSubject: 45, // What a deadline's paragraph is about
  placeholder: 20,

  // How a phrase is tied to the date.
  held: 42, // "遠足を行います"
  action: 45, // "教材を配布します"
  predicate: 28, // "6/9は遠足です"
  subject: 28, // "遠足は6/9です"
  modifiedByDate: 28, // "6/9の遠足"
  occasion: 25, // "図工で使います"
  otherClause: -25, // The phrase is beyond another date.

  untitledDate: 27, // The date's own line names nothing, so it relies on its context.
  announcedField: 15, // "下記のとおり書架整理を行います", and then a 日時 field
  due: 20, // The items are what a deadline asks for.
  rescheduled: 15, // "あらためて6/9に行います"
  repeated: 10, // Another source proposes the same name.

  // The wording.
  eventName: 20,
  containsEvent: 10, // "送る会のボウリング"
  listedEvent: 3,
  bareSuffix: -8, // "見学", "練習"
  knownItem: 20,
  fee: 2, // "検定料"
  genericName: -60,
  personOrLocation: -25,
  unlistedKana: -10,
  illegible: -10,
  malformed: -25,
  unknownAction: -15, // A deadline that does not say what to do
  tooShort: -16,
  tooLong: -15,
  staffOnly: -35,

  // The layout.
  inList: 0, // A row among other dated rows. It only confirms the title.
  isolatedRow: -15, // Any other row that names no event
  laterInRow: -15, // Text after a day's first title is often a remark.
  displayType: 10, // The sheet's title is in large type.
  closingRemark: -35, // A deadline after the last of several articles is for them all.
  subtitle: -15, // In smaller type, directly under the sheet's title
  plainHeading: -10, // No mark, no large type, no gap and no event name
  unrelatedVerb: -10, // The sentence does not say that something is held.
  inSchedule: -25, // The dates around this one have titles of their own.
  hasOwnHeading: -25, // The date is under a bulleted or numbered heading.
  alreadyUsed: -25 // The sheet's title belongs to a date under another heading.
};

/** Reasons to doubt that a date has an event at all. They are added to its title's score. */
export const DATE_WEIGHTS = {
  pastReport: -70, // "5/22に運動会を行いました"
  beforeIssue: -35, // A sentence about a day before the sheet was issued
  reference: -70, // "6/14以降", "6/1現在"
  asUsual: -45, // "21日は通常どおり登校"
  fallback: -35, // "忘れた場合は9日に提出"
  formerPlan: -30, // "6/9に予定していた面談ですが"
  farAhead: -40, // A sentence about last spring, which the year rule would move to next spring
  duration: -70, // "1日3回"
  anyWeek: -100, // "月曜日 朝会", under a heading that names no week
  bareDay: -3, // A day with no month and no weekday, in a sentence
  superseded: -100,
  inHeading: -70, // "学習予定(14日〜18日)"
  birthDate: -100,
  menuDay: -100,
  exception: -35 // "※5年は6/23"
};

export const ITEM_WEIGHTS = {
  // The source of a proposal. Each has exactly one.
  itemsField: 90, // "持ち物:水筒"
  unlabeledList: 60, // "遠足 水筒・帽子"
  bring: 75, // "水筒を持たせて"
  submit: 72, // "申込書を提出"
  wear: 70, // "帽子をかぶって"
  enclose: 55, // "袋に入れて"
  use: 70, // "のりを使います"
  need: 72, // "軍手が必要です"
  ask: 50, // "お弁当をお願いします"
  takeHome: 25, // "上ばきを持ち帰ります"
  handOut: 28, // "調査票を配りました"
  amount: 45, // "集金額は1,500円"
  mentioned: 20, // A listed item, anywhere else

  negated: -100, // "水筒はいりません"
  knownItem: 20, // Most of its list are known items.
  payment: 30, // The sentence asks for the amount, or collects it.
  requestedLater: 42, // A later sentence says 持たせてください, and has no object.
  indirect: -22, // Another verb comes first: "名前を書いて持たせて"
  topicOnly: -20, // Marked by は, and so only perhaps the object of the verb
  notAThing: -60, // "ご協力をお願いします"
  notRequested: -70, // "園で用意します", "持ってきました"
  standing: -40, // "毎日"
  weakLink: -35 // The event is only near the request.
};

export const sumWeights = (features, weights) =>
  features.reduce((score, feature) => score + weights[feature], 0);

/** Returns the names whose value is truthy. */
export const listFeatures = (conditions) =>
  Object.keys(conditions).filter((name) => conditions[name]);
