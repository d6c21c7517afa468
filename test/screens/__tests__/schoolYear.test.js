import { screen } from "expo-router/testing-library";

import { createChild } from "../../factories";
import { openApp, setUpScreenTests } from "../app";
import { getButton, pressControl, pressButtons, selectTab, typeText } from "../interactions";

setUpScreenTests();

const APRIL = "2028-04-05T08:00";
const PUPIL = createChild({
  id: "hana",
  grade: "elementary2",
  className: "1組",
  classSchoolYear: 2027
});

test("a new school year offers once to move the chosen children up", async () => {
  const children = [PUPIL, createChild({ name: "そら", grade: "age4" })];
  await openApp("/", { children, time: APRIL });

  await pressButtons("学年・クラスを更新");
  await pressControl("checkbox", /^そら/);
  await pressButtons("更新する");

  expect(screen.queryByText("新年度になりました")).toBeNull();
  await selectTab("設定");
  expect(getButton("はな、小学3年")).toBeOnTheScreen();
  expect(getButton("そら、年中")).toBeOnTheScreen();
});

test("a child with a class but no grade is asked for the new class", async () => {
  await openApp("/", { children: [{ ...PUPIL, grade: null, gradeSchoolYear: null }], time: APRIL });

  await pressButtons("学年・クラスを更新");
  await typeText("はなの新しいクラス", "ぞう組");
  await pressButtons("更新する");

  await selectTab("設定");
  expect(getButton("はな、ぞう組")).toBeOnTheScreen();
});

test("moving up keeps a class that was entered for the new year", async () => {
  await openApp("/child/hana", { children: [PUPIL], time: APRIL });
  await typeText("クラス", "3組");
  await pressButtons("保存");

  await pressButtons("学年・クラスを更新", "更新する");

  await selectTab("設定");
  expect(getButton("はな、小学3年 3組")).toBeOnTheScreen();
});

test("a class name over the limit is explained and cannot be saved", async () => {
  await openApp("/", { children: [PUPIL], time: APRIL });
  await pressButtons("学年・クラスを更新");

  await typeText("はなの新しいクラス", "あ".repeat(21));

  expect(screen.getByText("クラスは20文字以内で入力してください")).toBeOnTheScreen();
  expect(getButton("更新する")).toBeDisabled();
});
