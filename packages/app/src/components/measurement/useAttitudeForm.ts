import {
  parseAttitudeForm,
  type AttitudeField,
  type AttitudeForm,
  type AttitudeFormResult,
} from "@pendage/shared";
import { useState } from "react";
import { useSettings } from "../../stores/settingsStore";

export interface AttitudeFormState extends Omit<AttitudeFormResult, "errors"> {
  form: AttitudeForm;
  updateForm(changes: Partial<AttitudeForm>): void;
  /** Returns the error of `field` if it is time to show it. */
  getError(field: AttitudeField): string | undefined;
  /** Call on Save: shows every error of an invalid form, including those of empty fields. */
  revealErrors(): void;
}

export function useAttitudeForm(initialForm: AttitudeForm): AttitudeFormState {
  const notation = useSettings((settings) => settings.attitudeNotation);
  const [form, setForm] = useState(initialForm);
  const [wasRefused, setWasRefused] = useState(false);
  const { attitude, errors, suggestion } = parseAttitudeForm(form, notation);

  function getError(field: AttitudeField): string | undefined {
    // A wrong number is final as soon as it is typed, but a line of text passes through invalid forms.
    const isFinal = field === "text" ? suggestion !== undefined : /\d/.test(form[field]);
    return wasRefused || isFinal ? errors[field] : undefined;
  }

  const revealErrors = (): void => setWasRefused(attitude === null);
  const updateForm = (changes: Partial<AttitudeForm>): void => setForm({ ...form, ...changes });
  return { form, attitude, suggestion, updateForm, getError, revealErrors };
}
