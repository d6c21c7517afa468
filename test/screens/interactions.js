import { fireEvent, isHiddenFromAccessibility, screen } from "expo-router/testing-library";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";

import { createCandidate } from "../factories";
import { openApp, runUntilIdle } from "./app";
import { DRAFT } from "./records";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getCheckbox(name) {
  return screen.getByRole("checkbox", { name });
}

export function getHeading(name) {
  return screen.getByRole("heading", { name });
}

export function getRadio(name) {
  return screen.getByRole("radio", { name });
}

export function pressControl(role, name) {
  const element = screen.getByRole(role, { name });
  return runUntilIdle(() => fireEvent.press(element));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl("button", name);
}

export function selectTab(name) {
  return pressControl(Platform.OS === "ios" ? "button" : "tab", name);
}

/** Both presses land before the app can render or finish any asynchronous work. */
export function pressTwice(name) {
  const button = getButton(name);
  return runUntilIdle(() => [1, 2].forEach(() => fireEvent.press(button)));
}

export function typeText(label, text, index = 0) {
  const input = screen.getAllByLabelText(label)[index];
  return runUntilIdle(() => fireEvent.changeText(input, text));
}

/** Android's back button, or VoiceOver's escape gesture on `element`. */
export function performBackGesture(element) {
  return runUntilIdle(() =>
    Platform.OS === "android"
      ? DeviceEventEmitter.emit("hardwareBackPress")
      : fireEvent(element, "accessibilityEscape")
  );
}

/** Jest has no layout engine, so this gives each visible view that measures itself a size. */
export function layOutScreen() {
  const views = screen.root.findAll(
    (node) => node.type === "View" && node.props.onLayout && !isHiddenFromAccessibility(node)
  );
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };
  return runUntilIdle(() => views.forEach((view) => fireEvent(view, "layout", event)));
}

/** Opens the picker behind the button `name`, and confirms a local time such as "2027-05-13T00:00". */
async function pickValue(name, dateTime) {
  await pressButtons(name);
  const picker = screen.getByTestId("dateTimePicker");
  await runUntilIdle(() => fireEvent(picker, "valueChange", {}, new Date(dateTime)));
  if (Platform.OS === "ios") await pressButtons("決定");
}

export function dismissPicker() {
  if (Platform.OS === "ios") return pressButtons("キャンセル");
  return runUntilIdle(() => fireEvent(screen.getByTestId("dateTimePicker"), "dismiss"));
}

export function pickDate(name, date) {
  return pickValue(name, `${date}T00:00`);
}

export function pickTime(name, time) {
  return pickValue(name, `2001-01-15T${time}`);
}

/** Returns the spoken label of each event row on screen, in order. */
export function listEventRows() {
  const rows = screen.queryAllByLabelText(/^(\d+年)?\d+月\d+日\(.\)、/);
  return rows.filter((row) => row.props.role === "button").map(getLabel);
}

function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props["aria-label"];
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

/** Reads the seeded draft, for which the reader returns `candidates`. */
export async function openReview(candidates, { childId = null, ...deviceOptions } = {}) {
  const scans = [{ ...DRAFT, childId }];
  const device = await openApp("/scan", { scans, ...deviceOptions });
  device.reader.setCandidates(candidates.map(createCandidate));
  await pressButtons("読み取る");
  return device;
}
