import { useCallback, useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useHaptics } from '@/hooks/useHaptics';
import { PlanRequiredError, ValidationError } from '@/lib/errors';
import { useApp } from '@/state/useApp';

import { resolveForm } from './resolveForm';
import { openPaywall } from '../common/navigation';
import { getWriteErrorMessage } from '../common/writeErrors';

interface SaveFormOptions<Values extends FieldValues, Input> {
  defaultValues: DefaultValues<Values>;
  /** Called for each validation, so that "not in the future" uses the current time. */
  createSchema: (now: Date) => z.ZodType<Input, Values>;
  /** Calls the use case, shows its toast and leaves the form. */
  save: (input: Input) => Promise<void>;
  /** When it returns true, `submit` sets `isConfirming` and only `confirm` saves. */
  needsConfirmation?: (input: Input) => boolean;
}

export interface SaveState {
  submit: () => void;
  confirm: () => void;
  cancelConfirmation: () => void;
  isConfirming: boolean;
  isSaving: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  saveError: string | undefined;
}

/** A form that saves at most once, and keeps what was typed when the save fails. */
export function useSaveForm<Values extends FieldValues, Input>({
  defaultValues,
  createSchema,
  save,
  needsConfirmation,
}: SaveFormOptions<Values, Input>) {
  const { clock } = useApp().services;
  const { playSuccess } = useHaptics();
  const form = useForm<Values, unknown, Input>({
    defaultValues,
    resolver: (values) => resolveForm(createSchema(clock.now()), values),
  });
  const hasStartedSaving = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  useEffect(() => {
    if (!isConfirming) return undefined;
    return form.subscribe({ formState: { values: true }, callback: () => setIsConfirming(false) });
  }, [form, isConfirming]);

  function showError(error: unknown) {
    if (error instanceof PlanRequiredError) {
      openPaywall(error.feature);
      return;
    }
    const fieldErrors = error instanceof ValidationError ? Object.entries(error.fieldErrors) : [];
    const ownErrors = fieldErrors.filter(([name]) => name in form.getValues());
    for (const [name, message] of ownErrors) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (ownErrors.length === 0) setSaveError(getWriteErrorMessage(error));
  }

  async function saveOnce(input: Input) {
    if (hasStartedSaving.current) return;
    hasStartedSaving.current = true;
    setIsConfirming(false);
    setSaveError(undefined);
    try {
      await save(input);
      playSuccess();
    } catch (error) {
      hasStartedSaving.current = false;
      showError(error);
    }
  }

  async function saveOrAskConfirmation(input: Input) {
    if (needsConfirmation?.(input)) setIsConfirming(true);
    else await saveOnce(input);
  }

  /** Empties the form and allows one more save. The inputs stay mounted and keep their focus. */
  const resetForm = useCallback(() => {
    hasStartedSaving.current = false;
    setIsConfirming(false);
    setSaveError(undefined);
    form.reset(undefined, { keepFieldsRef: true });
  }, [form]);

  const { isDirty, isSubmitting, errors } = form.formState;
  const saveState: SaveState = {
    submit: () => void form.handleSubmit(saveOrAskConfirmation)(),
    confirm: () => void form.handleSubmit(saveOnce)(),
    cancelConfirmation: () => setIsConfirming(false),
    isConfirming,
    isSaving: isSubmitting,
    isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    saveError,
  };
  return { form, saveState, resetForm };
}
