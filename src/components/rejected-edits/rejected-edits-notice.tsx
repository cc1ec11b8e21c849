import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { openSheet } from '@/components/ui/overlay-store';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/domain/labels';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { RejectedEdit } from '@/lib/sync/operations';
import { useAppActions } from '@/store/app-context';

import { describeRejectedEdits, type RejectedEditDescription } from './describe-rejected-edits';

function openRejectedEditsSheet(
  title: string,
  descriptions: RejectedEditDescription[],
): Promise<boolean | undefined> {
  return openSheet<boolean>((close) => (
    <Sheet
      title={title}
      icon="alert-circle"
      tone="warning"
      message="Here is what you entered, in case you want to enter it again."
      footer={<Button label="Got it" onPress={() => close(true)} />}
    >
      <RowGroup>
        {descriptions.map(({ key, title: rowTitle, values, reason }) => (
          <View key={key} accessible className="gap-0.5 px-3.5 py-3">
            <AppText variant="bodyStrong">{rowTitle}</AppText>
            <AppText selectable>{values}</AppText>
            <AppText variant="secondary" color="muted">
              {reason}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  ));
}

/** Stays until the user has reviewed the edits. It opens no sheet by itself, which would interrupt typing. */
export function RejectedEditsNotice({
  rejectedEdits,
}: {
  rejectedEdits: readonly RejectedEdit[];
}): ReactElement {
  const { dismissRejectedEdits } = useAppActions();
  const descriptions = useMemo(() => describeRejectedEdits(rejectedEdits), [rejectedEdits]);
  const title = `${formatCount(descriptions.length, 'change')} not saved`;
  useAnnouncement(title);
  const review = useAsyncAction(async () => {
    if (await openRejectedEditsSheet(title, descriptions))
      await dismissRejectedEdits(rejectedEdits);
  });

  return (
    <Touchable
      label={`${title}. Review`}
      onPress={() => review.run()}
      className="min-h-11 flex-row items-center gap-2 bg-warning/12 px-4 py-1"
    >
      <Icon name="alert-circle" size={18} color="warning" />
      <AppText variant="secondaryStrong" className="flex-1">
        {title}
      </AppText>
      <AppText variant="secondaryStrong" color="warning">
        Review
      </AppText>
    </Touchable>
  );
}
