export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushReminder {
  id: string;
  /** Null for a summary of the reminders of several events. */
  eventId: string | null;
  fireAt: Date;
  title: string;
  body: string;
}

/** Notification permission and local notifications. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null when the device has no push token. */
  getToken(): Promise<string | null>;
  /** Replaces any pending notification with the same id. */
  schedule(reminder: PushReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (eventId: PushReminder['eventId']) => void): () => void;
}
