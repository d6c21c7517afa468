import { describe, expect, test } from "vitest";
import { readPlainText } from "./pageFixtures.js";

const readCandidates = (...lines) => readPlainText(...lines).candidates;

describe("the title of a deadline", () => {
  test.each([
    ["乗り物酔い調べを6月11日(金)までにお出しください。", "乗り物酔い調べの提出"],
    ["自由研究は6月11日(金)までに出せば大丈夫です。", "自由研究の提出"],
    ["申込書を6月11日(金)午後5時までに窓口へ出してください。", "申込書の提出"],
    ["調査票は明日必ずご提出ください。", "調査票の提出"],
    ["ラベルを外した牛乳パックを、6月11日(金)までにお持ちください。", "牛乳パック"],
    ["図書は6月11日(金)までに返しましょう。", "図書の返却"],
    [
      "■彫刻刀について\n購入を希望する方は、6月11日(金)までに担任へお出しください。",
      "彫刻刀の申し込み"
    ],
    [
      "持ち帰った物を持たせてください。のり、はさみ、色鉛筆は6月11日(金)までにお願いします。",
      "持ち帰った物"
    ]
  ])("is read from %j", (text, expected) => {
    expect(readCandidates(text)).toMatchObject([{ title: expected }]);
  });

  test("shares the まで of the next date", () => {
    const text = "のりは6月9日(水)、はさみは6月11日(金)までに持たせてください。";

    expect(readCandidates(text).map(({ kind }) => kind)).toEqual(["deadline", "deadline"]);
  });
});

describe("the items of an event", () => {
  test.each([
    ["持ち物:☆水筒☆帽子", ["水筒", "帽子"]],
    ["各自でご用意いただくもの 水筒、帽子", ["水筒", "帽子"]],
    ["みなさんお弁当を持参してください。", ["お弁当"]],
    ["持ち物 おかしを入れる袋/水筒", ["おかしを入れる袋", "水筒"]],
    ["荷物 スパイク、練習着", ["スパイク", "練習着"]],
    ["用意:ロープ、方位磁石", ["ロープ", "方位磁石"]],
    ["用意:とくになし", []],
    ["領収書を玄関のボックスへ入れてください。", ["領収書"]],
    ["〈いるもの〉わゴム、紙ぶくろ", ["わゴム", "紙ぶくろ"]],
    ["部Tシャツ着用。", ["部Tシャツ"]],
    ["アルミホイルを当日の朝お持たせください。", ["アルミホイル"]],
    ["プールカードがないと入れません。", ["プールカード"]],
    ["晴れの門出を見届けてください。", []],
    ["持ち物バスタオル", ["バスタオル"]],
    ["持参用具 鎌、竹ぼうき", ["鎌", "竹ぼうき"]],
    ["エプロンとマスクのご用意を。", ["エプロン", "マスク"]],
    ["ラケットは用意してあります。", []],
    ["劇の衣装として、白いシャツをご用意ください。", ["白いシャツ"]],
    ["  受検票、腕時計、弁当。", ["受検票", "腕時計", "弁当"]],
    ["着替えは必須です。", ["着替え"]],
    ["古着を持ち寄ります。", ["古着"]],
    ["体操服で行います。", ["体操服"]],
    ["水筒をご用意ください。ごみ袋はPTAで用意します。", ["水筒"]],
    ["中身を確かめていただき、絵の具を持たせてください。", ["絵の具"]],
    ["プレゼント(300円くらいのもの)を持ってきてください。", ["プレゼント"]]
  ])("are read from %s", (text, expected) => {
    expect(readCandidates("6月9日(水) 校外学習", text)).toMatchObject([{ items: expected }]);
  });

  test("omit the month of a form", () => {
    const text = "7月分の利用予定表を6月11日(金)までにご提出ください。";

    expect(readCandidates(text)).toMatchObject([{ items: ["利用予定表"] }]);
  });

  test("include those for 毎日 of an event that lasts several days", () => {
    const lines = ["職場体験について", "期間 6月9日(水)〜6月10日(木)", "携行品(毎日) 弁当、名札"];

    expect(readCandidates(...lines)[0].items).toEqual(["弁当", "名札"]);
  });

  test("omit the amounts that a payment is made up of", () => {
    const lines = ["■集金について", "6月9日(水)に900円を持たせてください。", "ドリル 600円"];

    expect(readCandidates(...lines)[0].items).not.toContain("600円");
  });

  test("are also suggested without their modifier", () => {
    const [candidate] = readCandidates("6月9日(水) 説明会", "持ち物:来年度の継続確認書");

    expect(candidate.itemSuggestions).toContain("継続確認書");
  });
});

test("takes a past amount for no payment", () => {
  expect(readCandidates("6月9日(水) 集金日", "先月の収益は3,420円でした。")[0].items).toEqual([]);
});

test("takes the time of a dismissal for no start", () => {
  expect(readCandidates("6月9日(水) クラブ見学", "下校が15時30分になります。")).toMatchObject([
    { startTime: null, dismissalTime: "15:30" }
  ]);
});

test("only suggests what is asked for under the heading of a condition", () => {
  const lines = [
    "■夏祭り",
    "日時 6月9日(水)",
    "",
    "【雨天中止の場合】",
    "前売り券をご持参ください。"
  ];

  expect(readCandidates(...lines)).toMatchObject([{ items: [], itemSuggestions: ["前売り券"] }]);
});

test.each(["おやつ・お茶あり", "お弁当(ドリンク、おやつ)あり"])(
  "does not ask for what the remark %s says is provided",
  (remark) => {
    expect(readCandidates("6月9日(水) 遠足", `備考 ${remark}`)[0].items).toEqual([]);
  }
);
