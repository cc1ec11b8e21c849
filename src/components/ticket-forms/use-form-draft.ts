import { useState } from 'react';

import { confirmDiscard } from '@/components/ui/confirm-sheet';

interface FormDraft<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  /** For `Sheet`: set only while the draft differs from its initial value. */
  confirmDismiss: (() => Promise<boolean>) | undefined;
}

export function useFormDraft<Draft extends object>(createDraft: () => Draft): FormDraft<Draft> {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    confirmDismiss:
      JSON.stringify(draft) === JSON.stringify(initialDraft) ? undefined : confirmDiscard,
  };
}
