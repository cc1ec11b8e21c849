import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusPill } from '@/components/status-pill';
import { TeamGradient } from '@/components/team-gradient';
import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';

const HEADERS = ['Date', 'Opponent', 'Sold for'];
const ROWS = [
  ['Nov 14', 'Chicago', '$310.50'],
  ['Nov 21', 'New York', 'Went'],
  ['Dec 5', 'Denver', 'Gave to Sam'],
];

function ExampleRow({ cells, ...textProps }: { cells: string[] } & AppTextProps): ReactElement {
  return (
    <View className="flex-row gap-2 px-3.5 py-2">
      {cells.map((cell, index) => (
        <AppText
          key={cell}
          allowFontScaling={false}
          numberOfLines={1}
          className={index === cells.length - 1 ? 'flex-[1.3] text-right' : 'flex-1'}
          {...textProps}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** An illustration of a spreadsheet turning into ticket statuses. */
export function ExampleTable(): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-ticket">
      <TeamGradient className="gap-2 p-4">
        <RowGroup>
          <ExampleRow cells={HEADERS} variant="label" color="muted" />
          {ROWS.map((cells) => (
            <ExampleRow key={cells[0]} cells={cells} variant="secondary" />
          ))}
        </RowGroup>
        <View className="items-center">
          <Icon name="arrow-down" size={22} color="accent" />
        </View>
        <View className="flex-row flex-wrap justify-center gap-1.5 self-center rounded-input bg-surface p-2">
          <StatusPill status="sold" detail="$310.50" />
          <StatusPill status="attended" />
          <StatusPill status="given" />
        </View>
      </TeamGradient>
    </View>
  );
}
