import { useState } from 'react';

import { confirmDiscard } from '@/components/ui/confirm-sheet';

interface FormDraft<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Whether the draft differs from its initial value. */
  isDirty: boolean;
  /** For `Sheet`: set only while `isDirty`. */
  confirmDismiss: (() => Promise<boolean>) | undefined;
}

export function useFormDraft<Draft extends object>(createDraft: () => Draft): FormDraft<Draft> {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const isDirty = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  return {
    draft,
    isDirty,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    confirmDismiss: isDirty ? confirmDiscard : undefined,
  };
}
