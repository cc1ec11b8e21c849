import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCents } from '@/domain/money';
import {
  type CostTotals,
  formatSeparateCost,
  getDisplayedCost,
} from '@/domain/seasons/displayed-cost';

import { AppText } from './ui/app-text';
import { Toggle } from './ui/toggle';

interface NetCostSummaryProps {
  /** The totals of one season, or the sum of several. */
  totals: CostTotals;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The headline cost and the toggle between net and gross. The parent supplies the padding. */
export function NetCostSummary({ totals, isOn, onChange }: NetCostSummaryProps): ReactElement {
  const { cents, isAhead } = getDisplayedCost(totals, isOn);
  const separateCost = formatSeparateCost(totals, isOn);

  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <AppText variant="overline" color="muted">
          {isOn ? 'Net season cost' : 'Package cost'}
        </AppText>
        <AppText
          variant="figure"
          color={isAhead ? 'success' : 'foreground'}
          numberOfLines={isAhead ? 2 : 1}
          adjustsFontSizeToFit
        >
          {formatCents(cents)}
          {isAhead && (
            <AppText variant="figureSmall" color="success" className="leading-[36px]">
              {' ahead'}
            </AppText>
          )}
        </AppText>
        {separateCost !== null && (
          <AppText variant="secondary" color="muted">
            {separateCost}
          </AppText>
        )}
      </View>
      <Toggle label="Net season cost" isOn={isOn} onChange={onChange} />
    </View>
  );
}
