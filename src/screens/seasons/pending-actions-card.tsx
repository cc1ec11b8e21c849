import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatPendingActionCount, PENDING_ACTION_TEXTS } from '@/components/pending-action-kinds';
import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ROW_CLASSES, RowContent } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { PendingActionGroup } from '@/domain/seasons/pending-actions';
import { mergeClassNames } from '@/lib/class-names';

/** Names the first group and counts the actions of the others. Renders nothing without a group. */
export function PendingActionsCard({
  groups: [firstGroup, ...otherGroups],
}: {
  groups: PendingActionGroup[];
}): ReactElement | null {
  const navigation = useNavigation();
  if (!firstGroup) return null;

  const { icon, title: question } = PENDING_ACTION_TEXTS[firstGroup.kind];
  const otherActionCount = otherGroups.reduce((sum, { actions }) => sum + actions.length, 0);
  const title = formatPendingActionCount(firstGroup.kind, firstGroup.actions.length);
  const subtitle = otherActionCount > 0 ? `${question} · ${otherActionCount} more to do` : question;

  return (
    <Touchable
      label={`To do: ${title}, ${subtitle}`}
      onPress={() => navigation.navigate('PendingActions')}
      className={mergeClassNames(CARD_CLASSES, ROW_CLASSES)}
    >
      <RowContent icon={icon} tone="warning" title={title} subtitle={subtitle} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
