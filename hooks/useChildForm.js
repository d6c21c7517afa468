import { useState } from "react";
import { saveChild } from "../actions/children";
import { CHILD_COLORS } from "../constants/colors";
import { useChildren } from "../contexts/ChildrenContext";
import { useServices } from "../contexts/ServicesContext";
import { validateChildName } from "../utils/childName";
import { validateChild } from "../utils/validation";

function createChildForm(child, children) {
  if (child) {
    const { id, name, color, grade, className } = child;
    return { id, name, color, grade, className: className ?? "" };
  }
  const unusedColor = CHILD_COLORS.find(({ dot }) => children.every(({ color }) => color !== dot));
  return { name: "", color: (unusedColor ?? CHILD_COLORS[0]).dot, grade: null, className: "" };
}

// `savedChildren` is a snapshot, or a new child would clash with its own name once it is saved.
function createState(child, savedChildren) {
  const form = createChildForm(child, savedChildren);
  return { savedChildren, initialForm: form, form, hasTriedSaving: false };
}

/** Holds the form that edits `child`, or adds a child without it. */
export function useChildForm(child) {
  const services = useServices();
  const children = useChildren();
  const [state, setState] = useState(() => createState(child, children));
  const { savedChildren, initialForm, form, hasTriedSaving } = state;

  const fieldErrors = validateChild(form);
  const nameError = fieldErrors.name ?? validateChildName(form, savedChildren);
  const isNameUntouched = form.name === "" && !hasTriedSaving;

  /** Resolves with the saved child, or with null when the form is invalid. */
  async function saveForm() {
    setState((current) => ({ ...current, hasTriedSaving: true }));
    if (nameError || fieldErrors.className) return null;
    const savedChild = await saveChild(services, form);
    services.haptics.notifySuccess();
    return savedChild;
  }

  return {
    form,
    savedChildren,
    errors: { ...fieldErrors, name: isNameUntouched ? null : nameError },
    hasEdits: JSON.stringify(form) !== JSON.stringify(initialForm),
    updateForm: (patch) =>
      setState((current) => ({ ...current, form: { ...current.form, ...patch } })),
    saveForm,
    startNextChild: (savedChild) => setState(createState(null, [...savedChildren, savedChild]))
  };
}
