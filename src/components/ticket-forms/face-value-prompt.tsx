import { type ReactElement, useState } from 'react';

import { PriceField } from '@/components/price-fields';
import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/overlay-store';
import { Sheet } from '@/components/ui/sheet';
import { getAmountError, readAmountCents } from '@/domain/draft-fields';
import { formatCount } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import {
  countReplacedFaceValues,
  type FaceValueAnswer,
  type FaceValueScope,
} from '@/domain/tickets/face-value';
import { useFormSubmit } from '@/hooks/use-form-submit';

type PromptResult = FaceValueAnswer | 'skipped';

interface FaceValuePromptProps {
  seasonData: SeasonData;
  message: string;
  onClose: (result: PromptResult) => void;
}

function FaceValuePrompt({ seasonData, message, onClose }: FaceValuePromptProps): ReactElement {
  const [text, setText] = useState('');
  const { bindField, submitForm } = useFormSubmit({
    faceValue: getAmountError(text, 'Enter the face value, or choose Not now.'),
  });
  const faceValueCents = readAmountCents(text);
  const replacedCount = countReplacedFaceValues(seasonData, faceValueCents);

  const submitAnswer = (scope: FaceValueScope): void =>
    submitForm(() => {
      if (faceValueCents !== null) onClose({ scope, faceValueCents });
    });

  return (
    <Sheet icon="pricetag" title="What is the face value?" message={message}>
      <PriceField
        label="Face value per seat"
        value={text}
        onChangeText={setText}
        hint={
          replacedCount > 0
            ? `Applying to all games replaces the face value of ${formatCount(replacedCount, 'ticket')}.`
            : undefined
        }
        autoFocus
        {...bindField('faceValue')}
      />
      <Button label="Apply to all games in season" onPress={() => submitAnswer('season')} />
      {replacedCount > 0 && (
        <Button
          label="Only games without a price"
          variant="secondary"
          onPress={() => submitAnswer('unpriced')}
        />
      )}
      <Button label="This game only" variant="secondary" onPress={() => submitAnswer('event')} />
      <Button label="Not now" variant="plain" onPress={() => onClose('skipped')} />
    </Sheet>
  );
}

/** Resolves to the answer, to `skipped` for "Not now", or to undefined when dismissed. */
export function openFaceValuePrompt(
  seasonData: SeasonData,
  message: string,
): Promise<PromptResult | undefined> {
  return openSheet<PromptResult>((close) => (
    <FaceValuePrompt seasonData={seasonData} message={message} onClose={close} />
  ));
}
