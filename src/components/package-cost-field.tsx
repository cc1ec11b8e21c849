import type { ReactElement } from 'react';

import { getParseError } from '@/domain/parse-result';
import { parsePackageCost } from '@/domain/schedule/season-draft';

import { AmountField } from './ui/amount-field';

interface PackageCostFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  isErrorVisible: boolean;
}

export function PackageCostField({
  value,
  onChangeText,
  isErrorVisible,
}: PackageCostFieldProps): ReactElement {
  return (
    <AmountField
      label="Package cost, all seats"
      hint="Got a refund or credit? Lower this amount. For a parking pass, add a second season."
      error={isErrorVisible ? getParseError(parsePackageCost(value)) : null}
      value={value}
      onChangeText={onChangeText}
    />
  );
}
