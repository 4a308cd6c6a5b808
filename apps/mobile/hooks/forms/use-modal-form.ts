import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useFormState } from 'react-hook-form';

import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

import { useDiscardConfirmation } from './use-discard-confirmation';
import { type SubmitForm, useSubmitForm } from './use-submit-form';

export interface ModalForm<Values extends FieldValues> extends SubmitForm<Values> {
  /** Closes the screen without asking about unsaved input. */
  close: () => void;
}

/** A form that has a screen to itself. The screen closes after `save`, unless that returns false. */
export function useModalForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  save: (values: Values) => Promise<unknown>,
): ModalForm<Values> {
  const navigation = useStackNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const form = useSubmitForm(defaultValues, async (values) => {
    setIsFinished((await save(values)) !== false);
  });
  const { isDirty } = useFormState({ control: form.control });

  useDiscardConfirmation(isDirty && !isFinished);
  // An effect, because the confirmation has to be switched off before the screen closes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return { ...form, close: () => setIsFinished(true) };
}
