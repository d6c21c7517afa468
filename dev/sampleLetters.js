const STORM_RULES = `警報が出たときは
午前7時の時点で暴風警報が出ている場合は、自宅で待機してください。
午前10時までに解除されたときは、午後から授業を行います。給食はありません。
登校後に警報が出たときは、引き渡しカードを持ってお迎えをお願いします。`;

const LUNCH_MENU = `今月の献立表
月曜日　カレーライス、海藻サラダ、牛乳
火曜日　さばのみそ煮、ごはん、すまし汁
水曜日　きつねうどん、ちくわの磯辺あげ
木曜日　ハンバーグ、パン、野菜スープ
金曜日　親子丼、ほうれん草のおひたし`;

const HEALTH_LETTER = `ほけんだより
暑い日が増えてきました。毎朝の検温と、水筒の準備をお願いします。
つめは週に一度、短く切りそろえましょう。
発熱のあとは、熱が下がって24時間たってから登園してください。`;

/** Sheets without a date, as scans of a sample with two children (see loadSample.js). */
export const SAMPLE_LETTERS = [
  { text: STORM_RULES, childIndex: 1, dayOffset: -32, isPinned: true },
  { text: LUNCH_MENU, childIndex: 0, dayOffset: -13, isPinned: true },
  { text: HEALTH_LETTER, childIndex: 0, dayOffset: -5 }
].map((letter) => ({ ...letter, title: letter.text.split("\n")[0], pageCount: 0 }));

// A dense A4 newsletter has about 1,500 characters.
const TEXT_REPEAT_COUNT = 13;

/** One photographed sheet every other day. The oldest three each have a word that no other has. */
export function createLibrarySample(sheetCount) {
  const rareWords = ["防災ずきん", "絵の具セット", "なわとび"];
  return {
    children: [{ name: "はな" }, { name: "そら" }],
    scans: Array.from({ length: sheetCount }, (_, index) => {
      const { title, text } = SAMPLE_LETTERS[index % SAMPLE_LETTERS.length];
      return {
        title,
        text: `${text}\n`.repeat(TEXT_REPEAT_COUNT) + (rareWords[sheetCount - 1 - index] ?? ""),
        childIndex: index % 2,
        dayOffset: -2 * index
      };
    })
  };
}
