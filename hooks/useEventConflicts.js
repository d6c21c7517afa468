import { mergeIntoEvent, saveEvent } from "../actions/events";
import { MAX_NOTE_LENGTH } from "../constants/limits";
import { useChildren } from "../contexts/ChildrenContext";
import { useClock } from "../contexts/ClockContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { listDuplicateEvents } from "../database/eventFormQueries";
import { findObsoleteRainDates } from "../database/rainDates";
import { formatDate } from "../utils/dates";
import { canMergeEvents } from "../utils/eventChanges";
import { addChildPrefix, formatEventTitle } from "../utils/eventText";
import { parseEventInput } from "../utils/validation";

/** The questions before a save that meets a rain date or a duplicate. Cancelling resolves null. */
export function useEventConflicts() {
  const services = useServices();
  const { today } = useClock();
  const children = useChildren();
  const { askQuestion, showAlert } = useDialogs();

  function describeEvent(event) {
    const child = children.find(({ id }) => id === event.childId);
    return `${formatDate(event.date, today)} ${addChildPrefix(formatEventTitle(event), child)}`;
  }

  function askAboutRainDate(rainDate) {
    return askQuestion({
      title: "この予定の予備日ですか？",
      message: `${describeEvent(rainDate)}\n置き換えると、1つの予定にまとまります。`,
      answers: [
        { label: "予備日を置き換える" },
        { label: "両方残す", value: false, variant: "outline" }
      ]
    });
  }

  function askAboutDuplicate(duplicate) {
    return askQuestion({
      title: "同じ予定がすでにあります",
      message: `${describeEvent(duplicate)}\nまとめると、持ち物とメモは両方残ります。`,
      answers: [{ label: "1つにまとめる" }, { label: "両方残す", value: false, variant: "outline" }]
    });
  }

  async function checkNotesFit(events) {
    if (canMergeEvents(events)) return true;
    await showAlert({
      title: "予定をまとめられません",
      message: `メモが合わせて${MAX_NOTE_LENGTH}文字を超えます。どちらかを短くしてから、もう一度お試しください。`
    });
    return false;
  }

  /** Leaves out `rainDates`, and duplicates of the saved event, which the parent chose to keep. */
  async function findNewDuplicate(savedEvent, event, rainDates) {
    const duplicates = await listDuplicateEvents(services.database, event);
    if (duplicates.length === 0) return undefined;
    const keptDuplicates = await listDuplicateEvents(services.database, savedEvent);
    const answeredIds = [...rainDates, ...keptDuplicates].map(({ id }) => id);
    return duplicates.find(({ id }) => !answeredIds.includes(id));
  }

  /** Resolves with the `replacedIds` for saving `fields`. `confirmedIds` need no question. */
  async function askForReplacedIds(savedEvent, fields, confirmedIds = []) {
    const event = { ...savedEvent, ...fields };
    const { sureRainDates, unsureRainDates } = await findObsoleteRainDates(
      services.database,
      savedEvent,
      event
    );
    const replacedEvents = [...sureRainDates];

    for (const rainDate of unsureRainDates) {
      const shouldReplace =
        confirmedIds.includes(rainDate.id) || (await askAboutRainDate(rainDate));
      if (shouldReplace === undefined) return null;
      if (shouldReplace) replacedEvents.push(rainDate);
    }

    const duplicate = await findNewDuplicate(savedEvent, event, [
      ...sureRainDates,
      ...unsureRainDates
    ]);
    if (duplicate) {
      const shouldMerge = await askAboutDuplicate(duplicate);
      if (shouldMerge === undefined) return null;
      if (shouldMerge) replacedEvents.push(duplicate);
    }

    const sameDayEvents = replacedEvents.filter(({ date }) => date === event.date);
    const canMerge = await checkNotesFit([event, ...sameDayEvents]);
    return canMerge ? replacedEvents.map(({ id }) => id) : null;
  }

  async function askAndAddEvent(input) {
    const fields = parseEventInput(input);
    const [duplicate] = await listDuplicateEvents(services.database, fields);
    const shouldMerge = duplicate ? await askAboutDuplicate(duplicate) : false;
    if (shouldMerge === undefined) return null;
    if (!shouldMerge) return saveEvent(services, input);
    const canMerge = await checkNotesFit([duplicate, fields]);
    return canMerge ? mergeIntoEvent(services, duplicate.id, input) : null;
  }

  async function askAndEditEvent(savedEvent, input) {
    const replacedIds = await askForReplacedIds(savedEvent, parseEventInput(input));
    return replacedIds && saveEvent(services, input, { replacedIds });
  }

  return { askForReplacedIds, askAndAddEvent, askAndEditEvent };
}
