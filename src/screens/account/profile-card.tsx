import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { TeamGradient } from '@/components/team-gradient';
import { TicketCard, TicketCardField } from '@/components/ticket-card';
import { AppText } from '@/components/ui/app-text';
import type { Profile } from '@/domain/models';
import { useAppState } from '@/store/app-context';
import type { AppState } from '@/store/app-state';

function selectSeasonCountLabel({ dataStatus, data }: AppState): string {
  return dataStatus === 'ready' ? String(data.seasons.length) : '–';
}

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const seasonCountLabel = useAppState(selectSeasonCountLabel);
  return (
    <TicketCard>
      <TeamGradient className="flex-row items-center gap-3 p-4">
        <BrandMark size={48} />
        <View accessible className="flex-1 gap-0.5">
          <AppText variant="overline" color="white" className="opacity-80">
            Signed in as
          </AppText>
          <AppText variant="bodyStrong" color="white">
            {profile.email}
          </AppText>
        </View>
      </TeamGradient>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2 px-4 py-3">
        <TicketCardField label="Seasons" value={seasonCountLabel} />
        <TicketCardField
          label="Member since"
          value={format(new Date(profile.createdAt), 'MMM yyyy')}
        />
      </View>
    </TicketCard>
  );
}
