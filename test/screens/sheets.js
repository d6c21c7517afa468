import { act } from "expo-router/testing-library";

import { NEXT_SHEET_DELAY_MS } from "../../hooks/useReviewSession";
import { runUntilIdle } from "./app";
import { pressButtons } from "./interactions";

export async function pressAndWaitForNextSheet(buttonName) {
  await pressButtons(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(NEXT_SHEET_DELAY_MS));
  await runUntilIdle();
}
