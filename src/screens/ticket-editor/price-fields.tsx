import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlatformPicker } from '@/components/ticket-forms/platform-picker';
import { FeesField, PriceField } from '@/components/ticket-forms/price-field';
import type { FormSubmit } from '@/components/ticket-forms/use-form-submit';
import { Banner } from '@/components/ui/banner';
import { formatCents } from '@/domain/money';
import { getFeesText, selectPlatform } from '@/domain/tickets/platform-fees';
import type { TicketAmountField } from '@/domain/tickets/ticket-draft';
import {
  getRelistPriceCents,
  setDraftListPrice,
  setDraftSoldPrice,
  setDraftStatus,
} from '@/domain/tickets/ticket-draft-transitions';
import { useAppState } from '@/store/app-context';

import type { TicketDraftProps } from './use-ticket-draft';

interface PriceFieldsProps extends TicketDraftProps {
  bindField: FormSubmit<TicketAmountField>['bindField'];
}

export function PriceFields({ draft, onChange, bindField }: PriceFieldsProps): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const relistPriceCents = getRelistPriceCents(draft);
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
          value={getFeesText(draft, draft.soldPriceText)}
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
      <PlatformPicker
        platform={draft.platform}
        onChange={(platform) => onChange(selectPlatform(seasons, platform))}
      />
    </>
  );
}
