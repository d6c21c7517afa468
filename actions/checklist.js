import { daysInWeek } from "date-fns/constants";

import { loadChecklistInputs } from "../database/checklist";
import { buildChecklist } from "../utils/checklist";
import { formatWeek } from "../utils/checklistText";
import { addDaysToDate, toDateString } from "../utils/dates";

/** Shares the seven days from tomorrow as text. Returns false, without sharing, if they are empty. */
export async function shareComingWeek({ database, settings, system }) {
  const today = toDateString(new Date());
  const dates = Array.from({ length: daysInWeek }, (_, index) => addDaysToDate(today, index + 1));
  const range = { startDate: dates[0], endDate: dates.at(-1) };
  const inputs = { ...(await loadChecklistInputs(database, range)), ...settings.get() };
  const days = dates.map((date) => ({ date, sections: buildChecklist(inputs, date) }));
  if (days.every(({ sections }) => sections.length === 0)) return false;

  await system.shareText(formatWeek(days));
  return true;
}
