import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { RootStackParamList } from './routes';

/** Maps `homestand://` links to routes, always above a root screen to go back to. */
export function createLinkingOptions(isSignedIn: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/')],
    // The default gives up after 150 ms, which a cold start can exceed, and cannot be cleared.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: {
        SignIn: 'sign-in',
        Tabs: {
          screens: {
            Seasons: '',
            Analytics: 'analytics',
            Reminders: 'reminders',
            Account: 'account',
          },
        },
        AddSeason: 'add-season',
        PendingActions: 'to-do',
        SeasonHome: 'seasons/:seasonId',
        SeasonAnalytics: 'seasons/:seasonId/analytics',
        SeasonSettings: 'seasons/:seasonId/settings',
        PackageEventSelector: 'seasons/:seasonId/my-games',
        SpreadsheetImport: 'seasons/:seasonId/import',
        ShareInventory: 'seasons/:seasonId/share',
        EventEditor: 'seasons/:seasonId/game-editor',
        EventDetail: 'games/:eventId',
        TicketEditor: 'games/:eventId/tickets/:ticketId',
        PublicSheet: 's/:slug',
        NotFound: '*',
      },
    },
  };
}
