import { afterEach, expect, jest, test } from '@jest/globals';
import { adjustScheduleItem } from '@companion/client';
import { addDays, addMonths, localDay } from '@companion/domain';
import { Text } from '@companion/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { launchApp, onOtherPhone, ownerWithVehicle, press } from '@/testing/app';
import { phone } from '@/testing/phone';

const today = localDay(new Date());
const doneOn = addDays(today, -10);
const oilChange = { date: doneOn, odometer: 29_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] };

const editElsewhere = (work) => onOtherPhone(({ store }) => store.edit(work));
const oilReminders = () => phone.notifications.waiting.filter(({ content }) => content.title.includes('Oil change'));
const expectOilReminders = (days) =>
  waitFor(() => expect(oilReminders().map(({ trigger }) => localDay(trigger.date))).toEqual(days));
const remindersAfter = (day) => [addDays(addMonths(day, 6), -30), addMonths(day, 6)];

afterEach(() => jest.restoreAllMocks());

/** The background and the status line alone, on the app's real wiring. */
async function startBackground() {
  const { WiredAppContext } = require('@/shared/app-state');
  const { useOwnedVehicles } = require('@/shared/queries');
  const { MaintenanceBackground, useMaintenanceStatus } = require('./index');
  const app = require('@/wiring').wireApp();
  function Status({ vehicle }) {
    const status = useMaintenanceStatus(vehicle);
    return <Text>{`${status?.text} (${status?.concern ?? 'calm'})`}</Text>;
  }
  function Parts() {
    useEffect(() => app.start(), []);
    return useOwnedVehicles().data?.map((vehicle) => <Status key={vehicle.id} vehicle={vehicle} />);
  }
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await render(
    <WiredAppContext value={app}>
      <QueryClientProvider client={app.queries}>
        <Parts />
        <MaintenanceBackground />
      </QueryClientProvider>
    </WiredAppContext>,
  );
  return app;
}

async function ownerWithReminders() {
  phone.notifications.permission = 'granted';
  const id = await ownerWithVehicle();
  const recordId = await editElsewhere((editor) => editor.create('record', id, oilChange));
  const app = await startBackground();
  await expectOilReminders(remindersAfter(doneOn));
  return { id, recordId, app, store: app.state.getState().account.store };
}

test('reminders follow an edit, a sync and a deleted vehicle', async () => {
  const { id, recordId, store } = await ownerWithReminders();
  expect(oilReminders().map(({ content, trigger }) => [content.title, trigger.date.getHours()])).toEqual([
    ['Daily: Oil change is due soon', 9],
    ['Daily: Oil change is due', 9],
  ]);

  await store.edit((editor) => editor.update('record', recordId, { date: today }));
  await expectOilReminders(remindersAfter(today));

  await onOtherPhone((other) => adjustScheduleItem(other.store, { id }, 'oil_change', { enabled: false }));
  phone.app.bringToFront();
  await expectOilReminders([]);
  expect(phone.notifications.waiting).not.toEqual([]);

  await store.edit((editor) => editor.remove(id));
  await waitFor(() => expect(phone.notifications.waiting).toEqual([]));
});

test('reminders outlive the app, and go with a sign-out', async () => {
  await ownerWithReminders();
  await screen.unmount();
  phone.killApp();
  phone.notifications.permission = 'denied';
  const app = await startBackground();
  await screen.findByText(/services not known/);
  await expectOilReminders(remindersAfter(doneOn));

  await app.session.signOut();
  await waitFor(() => expect(phone.notifications.waiting).toEqual([]));
});

test('a tap on a reminder starts the app on its item', async () => {
  await ownerWithReminders();
  await screen.unmount();
  phone.killApp();
  phone.notifications.tap(oilReminders()[0]);
  await launchApp();
  expect(await screen.findByText('Track this service')).toBeOnTheScreen();
  expect(screen.getByText(/^Due at 34,000 mi/)).toBeOnTheScreen();
});

test("the maker's schedule is fetched, and kept for when there is no signal", async () => {
  const id = await ownerWithVehicle();
  await editElsewhere((editor) => editor.create('record', id, oilChange));
  const { transport } = phone.backend;
  const items = [{ serviceType: 'oil_change', intervalMiles: 10_000, intervalMonths: null }];
  jest
    .spyOn(phone.backend, 'transport')
    .mockImplementation(async (name, ...rest) =>
      name === 'getScheduleTemplate' ? { source: 'maker', items } : transport(name, ...rest),
    );
  await startBackground();
  await screen.findByText('Oil change in 9,300 mi (calm)');

  await screen.unmount();
  phone.killApp();
  phone.network.setAirplaneMode(true);
  await startBackground();
  expect(await screen.findByText('Oil change in 9,300 mi (calm)')).toBeOnTheScreen();
});

test.each([
  [96_000, null, /^Spark plugs in 4,000 mi · \d+ services not known \(notKnown\)/],
  [28_700, 24_000, /^Oil change in 300 mi · \d+ services not known \(dueSoon\)/],
  [29_200, 24_000, /^Oil change 200 mi overdue · \d+ services not known \(overdue\)/],
])('the status at %i mi, last done at %s, is "%s"', async (odometer, doneAt, text) => {
  const id = await ownerWithVehicle({ odometer });
  if (doneAt) await editElsewhere((editor) => editor.create('record', id, { ...oilChange, odometer: doneAt }));
  await startBackground();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the permission is asked for only when the owner turns reminders on', async () => {
  const id = await ownerWithVehicle();
  await editElsewhere((editor) => editor.create('record', id, oilChange));
  phone.notifications.answer = 'denied';
  await launchApp(`/vehicle/${id}/maintenance`);
  await screen.findByText("Hear when it's time");
  expect(phone.notifications.timesAsked).toBe(0);
  await press('Turn on reminders');
  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
});
