/** The header of a column of days: "日", "日にち", "日(曜)". */
export const DAY_HEADER = /^(?:日|ひ|ひにち|日付|日にち|日時|日程|年?月日|期日|日\(?曜日?\)?)$/;

// The role of a table column or row, by its header. The first match wins.
const ROLE_HEADERS = [
  ["title", /行事|ぎょうじ/],
  ["dismissal", /下校|げこう|降園/],
  ["menu", /献立|こんだて|メニュー|主菜|おかず/],
  [
    "lessons",
    /学習(?:内容|すること)|がくしゅう|べんきょう|時間割|じかんわり|教科|校時|時間目|じかんめ|^\d$/
  ],
  // Lesson counts, homework, grades and weekdays
  ["ignored", /時数|時間数|宿題|しゅくだい|担当|講師|おやつ|^\d年$|^曜日?$/],
  ["items", /持ち?物|も.もの|持ちもの|準備|じゅんび|用意|持参|提出物|品物|[持も]ってくる[物も]/],
  ["lunchBox", /^お?(?:弁当|べんとう)$/],
  ["note", /^.{0,2}(?:場所|会場)$/],
  ["title", /予定|よてい|内容|活動|事業|イベント|項目|テーマ|講座/],
  ["time", /時間|時刻|集合|開始/],
  ["audience", /対象|学年|クラス|当番/],
  ["note", /場所|会場|備考|連絡|れんらく|その他|お知らせ|メモ|注意|気をつけ/]
];

export function getHeaderRole(text) {
  return ROLE_HEADERS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
