import { screen } from "expo-router/testing-library";

import { pressButtons } from "./interactions";

/** Four events, so that with them every row of a sheet starts closed. */
export const FILLER_CANDIDATES = ["避難訓練", "誕生会", "歯科健診", "保護者会"].map(
  (title, index) => ({ title, date: `2027-06-2${index + 1}` })
);

/** Returns the spoken label of each closed row of Review, in order. */
export function listClosedRows() {
  return screen
    .queryAllByRole("button", { name: /、(\d+\/\d+|日付なし)/, expanded: false })
    .map((row) => row.props.accessibilityLabel);
}

export function listOpenTitles() {
  return screen.queryAllByLabelText("タイトル").map((input) => input.props.value);
}

export function openRow(title) {
  return pressButtons(new RegExp(`^${title}、`));
}
