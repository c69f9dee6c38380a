import { eventSource, fakeModule, fitPart, phone } from '../phone';

export interface WaitingNotification {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: Date };
}

declare module '../phone' {
  interface Phone {
    notifications: {
      permission: 'granted' | 'denied' | 'undetermined';
      /** What the owner answers when the system asks. */
      answer: 'granted' | 'denied';
      timesAsked: number;
      /** Soonest first. */
      waiting: WaitingNotification[];
      shown: WaitingNotification[];
      lastTap: object | null;
      /** Works with the app closed too, which then finds the tap when it starts. */
      tap(notification: WaitingNotification): void;
    };
  }
}

const taps = eventSource<object>();

fitPart(
  'notifications',
  () => ({
    permission: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    waiting: [],
    shown: [],
    lastTap: null,
    tap(request) {
      phone.notifications.lastTap = { notification: { request } };
      taps.emit(phone.notifications.lastTap);
    },
  }),
  () => taps.listeners.clear(),
);

async function permission(): Promise<object> {
  const status = phone.notifications.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function cancel(identifier: string): void {
  phone.notifications.waiting = phone.notifications.waiting.filter((other) => other.identifier !== identifier);
}

fakeModule('expo-notifications', {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    const { notifications } = phone;
    notifications.timesAsked += 1;
    if (notifications.permission === 'undetermined') notifications.permission = notifications.answer;
    return permission();
  },
  async scheduleNotificationAsync(request: WaitingNotification) {
    cancel(request.identifier);
    phone.notifications.waiting.push(request);
    phone.notifications.waiting.sort((a, b) => a.trigger.date.getTime() - b.trigger.date.getTime());
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => phone.notifications.waiting,
  cancelScheduledNotificationAsync: async (identifier: string) => cancel(identifier),
  cancelAllScheduledNotificationsAsync: async () => void (phone.notifications.waiting = []),
  dismissAllNotificationsAsync: async () => void (phone.notifications.shown = []),
  getLastNotificationResponse: () => phone.notifications.lastTap,
  clearLastNotificationResponse: () => void (phone.notifications.lastTap = null),
  addNotificationResponseReceivedListener: taps.subscribe,
});
