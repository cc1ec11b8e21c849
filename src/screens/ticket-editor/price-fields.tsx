import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeesField, PriceField } from '@/components/price-fields';
import { PlatformPicker } from '@/components/ticket-forms/platform-picker';
import { Banner } from '@/components/ui/banner';
import { formatCents } from '@/domain/money';
import { isFeeUnknown, selectPlatform } from '@/domain/tickets/platform-fees';
import type { TicketAmountField } from '@/domain/tickets/ticket-draft';
import {
  getRelistPriceCents,
  setDraftListPrice,
  setDraftSoldPrice,
  setDraftStatus,
} from '@/domain/tickets/ticket-draft-transitions';
import type { FormSubmit } from '@/hooks/use-form-submit';
import { useAppState } from '@/store/app-context';

import type { TicketDraftProps } from './use-ticket-draft';

type PriceFieldsProps = TicketDraftProps &
  Pick<FormSubmit<TicketAmountField>, 'bindField' | 'focusField'>;

export function PriceFields({
  draft,
  onChange,
  bindField,
  focusField,
}: PriceFieldsProps): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const relistPriceCents = getRelistPriceCents(draft);
  const changePlatform = (platform: string | null): void => {
    const changes = selectPlatform(seasons, platform);
    onChange(changes);
    if (draft.soldPriceText !== '' && isFeeUnknown({ ...draft, ...changes })) focusField('fees');
  };

  return (
    <>
      <View className="flex-row gap-3">
        <PriceField
          label="Face value"
          value={draft.faceValueText}
          onChangeText={(faceValueText) => onChange({ faceValueText })}
          className="flex-1"
          {...bindField('faceValue')}
        />
        <PriceField
          label="List price"
          value={draft.listPriceText}
          onChangeText={(text) => onChange(setDraftListPrice(draft, text))}
          className="flex-1"
          {...bindField('listPrice')}
        />
      </View>
      <View className="flex-row gap-3">
        <PriceField
          label="Sold price"
          value={draft.soldPriceText}
          onChangeText={(text) => onChange(setDraftSoldPrice(draft, text))}
          className="flex-1"
          {...bindField('soldPrice')}
        />
        <FeesField
          soldPriceText={draft.soldPriceText}
          draft={draft}
          onChangeText={(typedFeesText) => onChange({ typedFeesText })}
          className="flex-1"
          {...bindField('fees')}
        />
      </View>
      {relistPriceCents !== null && (
        <Banner
          tone="info"
          icon="pricetag"
          title={`Was listed at ${formatCents(relistPriceCents)}`}
          action={{ label: 'Relist', onPress: () => onChange(setDraftStatus(draft, 'listed')) }}
        />
      )}
      <PlatformPicker platform={draft.platform} onChange={changePlatform} />
    </>
  );
}
