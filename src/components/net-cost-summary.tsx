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

/** A longer amount takes a smaller size, to fit beside the toggle on the narrowest phone. */
const MAX_FULL_SIZE_LENGTH = '$99,999.99'.length;

interface NetCostSummaryProps {
  /** The totals of one season, or the sum of several. */
  totals: CostTotals;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The headline cost and the toggle between net and gross. The parent supplies the padding. */
export function NetCostSummary({ totals, isOn, onChange }: NetCostSummaryProps): ReactElement {
  const { cents, isAhead } = getDisplayedCost(totals, isOn);
  const amount = formatCents(cents);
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
          className={
            amount.length > MAX_FULL_SIZE_LENGTH
              ? 'text-[24px] leading-[36px]'
              : 'text-[30px] leading-[36px]'
          }
        >
          {amount}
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
