import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';
import type { LinkTexts } from '@/domain/inventory/share-link';
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';

interface LinkTextFieldsProps {
  texts: LinkTexts;
  onChange: (texts: LinkTexts) => void;
}

export function LinkTextFields({ texts, onChange }: LinkTextFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Label"
        hint="Optional. Only you see it."
        placeholder="Group chat"
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        value={texts.privateLabel}
        onChangeText={(privateLabel) => onChange({ ...texts, privateLabel })}
      />
      <TextField
        label="Message"
        hint="Optional. Shown at the top of the sheet."
        placeholder="Text me if you want a game."
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={texts.publicMessage}
        onChangeText={(publicMessage) => onChange({ ...texts, publicMessage })}
      />
    </>
  );
}
