import { useRef, useState } from "react";
import { saveEvent } from "../actions/events";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { createEventForm, getFormInput } from "../utils/eventForm";
import { validateEvent } from "../utils/validation";
import { useDiscardGuard } from "./useDiscardGuard";

/** The state of the event form. `createForm` gives its first value. */
export function useEventForm(createForm) {
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [savedForm, setSavedForm] = useState(createForm);
  const [form, setForm] = useState(savedForm);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const scrollRef = useRef(null);
  const hasEdits = JSON.stringify(form) !== JSON.stringify(savedForm);
  const leaveScreen = useDiscardGuard(hasEdits);
  const errors = validateEvent(getFormInput(form));
  const isTitleUntouched = form.title === "" && !hasTriedSaving;

  /** Resolves with the result of saveEvent, or null when a field is invalid. */
  async function saveForm() {
    setHasTriedSaving(true);
    if (Object.keys(errors).length > 0) {
      if (errors.title || errors.endTime) scrollRef.current?.scrollTo({ y: 0 });
      showSnackbar("入力内容を確認してください");
      return null;
    }
    const result = await saveEvent(services, getFormInput(form));
    const nextForm = createEventForm(result.event);
    setSavedForm(nextForm);
    setForm(nextForm);
    return result;
  }

  return {
    form,
    errors: isTitleUntouched ? { ...errors, title: undefined } : errors,
    hasEdits,
    scrollRef,
    changeForm: (patch) => setForm((current) => ({ ...current, ...patch })),
    saveForm,
    leaveScreen
  };
}
