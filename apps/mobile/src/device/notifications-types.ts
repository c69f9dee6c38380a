/** `unavailable` is a device that cannot show a notification while the app is closed, such as a browser. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'unavailable';

export interface PlannedNotification {
  at: Date;
  title: string;
  body: string;
  /** Handed back when it is tapped. */
  data: Record<string, string>;
}
