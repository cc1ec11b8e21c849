import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddSeasonScreen } from '@/screens/add-season/add-season-screen';
import { SeasonAnalyticsScreen } from '@/screens/analytics/season-analytics-screen';
import { EventDetailScreen } from '@/screens/event-detail/event-detail-screen';
import { EventEditorScreen } from '@/screens/event-editor/event-editor-screen';
import { NotFoundScreen } from '@/screens/not-found/not-found-screen';
import { PackageEventSelectorScreen } from '@/screens/package-event-selector/package-event-selector-screen';
import { PendingActionsScreen } from '@/screens/pending-actions/pending-actions-screen';
import { PublicSheetScreen } from '@/screens/public-sheet/public-sheet-screen';
import { SeasonHomeScreen } from '@/screens/season-home/season-home-screen';
import { SeasonSettingsScreen } from '@/screens/season-settings/season-settings-screen';
import { ShareInventoryScreen } from '@/screens/share-inventory/share-inventory-screen';
import { ShareLinkEditorScreen } from '@/screens/share-inventory/share-link-editor-screen';
import { SheetPreviewScreen } from '@/screens/share-inventory/sheet-preview-screen';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import { SpreadsheetImportScreen } from '@/screens/spreadsheet-import/spreadsheet-import-screen';
import { TicketEditorScreen } from '@/screens/ticket-editor/ticket-editor-screen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PendingActions" component={PendingActionsScreen} />
          <Stack.Screen name="SeasonHome" component={SeasonHomeScreen} />
          <Stack.Screen
            name="SeasonAnalytics"
            component={SeasonAnalyticsScreen}
            // From iOS 26, a swipe anywhere goes back by default, which takes the drag from a chart.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="SeasonSettings" component={SeasonSettingsScreen} />
          <Stack.Screen name="PackageEventSelector" component={PackageEventSelectorScreen} />
          <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
          <Stack.Screen name="ShareInventory" component={ShareInventoryScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          {/* Not native modals, which would cover the sheets and toasts of OverlayHost. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
            <Stack.Screen name="AddSeason" component={AddSeasonScreen} />
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen name="SheetPreview" component={SheetPreviewScreen} />
            <Stack.Screen name="ShareLinkEditor" component={ShareLinkEditorScreen} />
            <Stack.Screen name="TicketEditor" component={TicketEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="PublicSheet" component={PublicSheetScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
