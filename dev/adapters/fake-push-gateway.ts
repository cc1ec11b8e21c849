import type { PushGateway, PushPermission, PushReminder } from '@/lib/platform/push-gateway';

/** Records scheduled reminders in memory, and lets a test fire and tap them. */
export class FakePushGateway implements PushGateway {
  readonly scheduledReminders = new Map<string, PushReminder>();
  /** The event of the notification whose tap launched the app. */
  launchEventId: string | null = null;
  private readonly tapListeners = new Set<(eventId: string | null) => void>();

  constructor(public permission: PushPermission = 'granted') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async getToken(): Promise<string | null> {
    return null;
  }

  async schedule(reminder: PushReminder): Promise<void> {
    this.scheduledReminders.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.scheduledReminders.delete(id);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduledReminders.keys()];
  }

  subscribeToTaps(listener: (eventId: string | null) => void): () => void {
    if (this.launchEventId !== null) listener(this.launchEventId);
    this.launchEventId = null;
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  /** Delivers, and returns, the reminders that are due at `now`. */
  fireDueReminders(now: Date): PushReminder[] {
    const dueReminders = [...this.scheduledReminders.values()].filter(
      ({ fireAt }) => fireAt <= now,
    );
    for (const reminder of dueReminders) this.scheduledReminders.delete(reminder.id);
    return dueReminders;
  }

  tapReminder({ eventId }: Pick<PushReminder, 'eventId'>): void {
    for (const listener of this.tapListeners) listener(eventId);
  }
}
