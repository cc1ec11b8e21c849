import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SheetOptions } from '@/domain/inventory/sheet-model';
import type { PendingActionKind } from '@/domain/seasons/pending-actions';

export type TabParamList = {
  Seasons: undefined;
  Analytics: undefined;
  Reminders: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddSeason: undefined;
  /** `firstKind` moves that group to the top. */
  PendingActions: { firstKind?: PendingActionKind } | undefined;
  SeasonHome: { seasonId: string };
  SeasonAnalytics: { seasonId: string };
  SeasonSettings: { seasonId: string };
  PackageEventSelector: { seasonId: string };
  SpreadsheetImport: { seasonId: string };
  ShareInventory: { seasonId: string };
  SheetPreview: { seasonId: string; options: SheetOptions };
  ShareLinkEditor: { linkId: string };
  EventDetail: { eventId: string };
  /** Without `eventId`, creates a manual event. */
  EventEditor: { seasonId: string; eventId?: string };
  TicketEditor: { eventId: string; ticketId: string };
  PublicSheet: { slug: string };
  NotFound: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
