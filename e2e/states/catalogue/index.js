import { BACKUP_STATES } from "./backup";
import { EVENT_FORM_STATES } from "./eventForm";
import { EVENTS_STATES } from "./events";
import { FAILURE_STATES } from "./failures";
import { LONG_TEXT_STATES } from "./longText";
import { ONBOARDING_STATES } from "./onboarding";
import { REVIEW_STATES } from "./review";
import { ROUTINE_STATES } from "./routine";
import { SCAN_STATES } from "./scan";
import { SETTINGS_STATES } from "./settings";

/**
 * @typedef {object} State
 * @property {string} name The screenshot's file name.
 * @property {object} [launch] Options of openPreview. Without it, the previous state continues.
 * @property {Function[]} [steps] What the parent does to reach the state.
 * @property {string} text A text or label that shows that the state has been reached.
 * @property {boolean} [isLong] Also check and capture the state scrolled down.
 * @property {boolean} [allowsEnglish]
 */

/** @type {State[]} */
export const CATALOGUE = [
  ...ONBOARDING_STATES,
  ...EVENTS_STATES,
  ...EVENT_FORM_STATES,
  ...ROUTINE_STATES,
  ...SCAN_STATES,
  ...REVIEW_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
  ...LONG_TEXT_STATES,
  ...FAILURE_STATES
];
