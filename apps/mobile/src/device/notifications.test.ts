import { expect, it, jest } from '@jest/globals';
import { phone } from '@/testing/phone';
import {
  askForNotifications,
  clearNotifications,
  notificationPermission,
  onNotificationTap,
  replaceNotifications,
} from './notifications';

const inDays = (days) => ({ at: new Date(Date.now() + days * 86_400_000), title: `${days}`, body: '', data: { days } });
const waiting = () => phone.notifications.waiting.map(({ content }) => content.title);

it.each(['granted', 'denied'])('asks only when told to, and then reports %s', async (answer) => {
  phone.notifications.answer = answer;
  expect([await notificationPermission(), phone.notifications.timesAsked]).toEqual(['unasked', 0]);
  expect([await askForNotifications(), await notificationPermission()]).toEqual([answer, answer]);
});

it('leaves only the last plan, without what has passed', async () => {
  await Promise.all([replaceNotifications([1, 2, 3].map(inDays)), replaceNotifications([9, -1].map(inDays))]);
  expect(waiting()).toEqual(['9']);
});

it('keeps the soonest of more than iOS can hold', async () => {
  await replaceNotifications(Array.from({ length: 100 }, (_, at) => inDays(100 - at)));
  expect([waiting().length, waiting().at(-1)]).toEqual([60, '60']);
});

it('clears a plan that is still being written, and what is on show', async () => {
  phone.notifications.shown = [{}];
  await Promise.all([replaceNotifications([1, 2].map(inDays)), clearNotifications()]);
  expect([waiting(), phone.notifications.shown]).toEqual([[], []]);
});

it('tells of the tap that started the app, once', async () => {
  await replaceNotifications([inDays(1)]);
  phone.notifications.tap(phone.notifications.waiting[0]);
  const listener = jest.fn();
  onNotificationTap(listener)();
  onNotificationTap(listener)();
  expect(listener.mock.calls).toEqual([[{ days: 1 }]]);
});
