import { useState } from 'react';
import type { TextInput } from 'react-native';

import { type FieldErrors, findInvalidField } from '@/domain/draft-fields';

import { useAsyncAction } from './use-async-action';

export interface FieldBinding {
  ref: (input: TextInput | null) => void;
  error: string | undefined;
}

export interface FormSubmit<Field extends string> {
  /** Returns the props that connect an input to `field`. Its error shows after the first submit. */
  bindField: (field: Field) => FieldBinding;
  focusField: (field: Field) => void;
  /** Runs `save` if there are no errors, and otherwise focuses the first invalid field. */
  submitForm: (save: () => Promise<unknown> | void) => void;
  isSubmitting: boolean;
}

export function useFormSubmit<Field extends string>(errors: FieldErrors<Field>): FormSubmit<Field> {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [inputs] = useState(() => new Map<Field, TextInput | null>());
  const saveAction = useAsyncAction(async (save: () => Promise<unknown> | void) => save());
  const focusField = (field: Field): void => inputs.get(field)?.focus();

  return {
    bindField: (field) => ({
      ref: (input) => void inputs.set(field, input),
      error: hasSubmitted ? errors[field] : undefined,
    }),
    focusField,
    isSubmitting: saveAction.isPending,
    submitForm: (save) => {
      const invalidField = findInvalidField(errors);
      setHasSubmitted(invalidField !== undefined);
      if (invalidField === undefined) void saveAction.run(save);
      else focusField(invalidField);
    },
  };
}
