import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AffiliationNotice } from '@/components/affiliation-notice';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { TabHeader } from '@/components/screen-header';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useAppState } from '@/store/app-context';

import { ProfileCard } from './profile-card';
import { useAccountActions } from './use-account-actions';

export function AccountScreen(): ReactElement {
  const colors = useThemeColors();
  const profile = useAppState((state) => state.data.profile);
  const { editPassword, confirmSignOut, confirmDeletion, isDeleting } = useAccountActions();
  const passwordTitle = profile?.hasPassword ? 'Change password' : 'Set a password';

  return (
    <ScreenContainer header={<TabHeader title="Account" />}>
      <ScreenScrollView>
        {profile && <ProfileCard profile={profile} />}
        <SectionHeader title="Signing in" isSubtle />
        <RowGroup>
          {profile && (
            <ListRow
              icon="key"
              title={passwordTitle}
              subtitle={profile.hasPassword ? undefined : 'Sign in without waiting for a code'}
              onPress={() => editPassword(passwordTitle, profile.email)}
            />
          )}
          <ListRow icon="log-out" title="Sign out" trailing={null} onPress={confirmSignOut} />
        </RowGroup>
        <SectionHeader title="Your data" isSubtle />
        <RowGroup>
          <ListRow
            icon="trash"
            tone="error"
            title="Delete account"
            subtitle="Removes all your records"
            trailing={
              isDeleting ? <ActivityIndicator aria-label="Deleting" color={colors.error} /> : null
            }
            onPress={confirmDeletion}
          />
        </RowGroup>
        <View className="grow justify-end pt-6">
          <AffiliationNotice />
        </View>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
