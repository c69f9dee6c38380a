import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, launchApp, onOtherPhone, ownerWithVehicle, press } from '@/testing/app';
import { phone } from '@/testing/phone';

const oilChange = { date: '2025-03-01', odometer: 25_000, odometerUnit: 'mi', serviceTypes: ['oil_change'] };

const addElsewhere = (id, more = {}) =>
  onOtherPhone(({ store }) => store.edit((editor) => editor.create('record', id, { ...oilChange, ...more })));
const onServer = (id) => phone.backend.world.owner.list('record', id);
const findButton = (name) => screen.findByRole('button', { name });

test('a leap asks first and is allowed, and correcting it puts the odometer back', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/maintenance`);
  await press('Add record');
  await fillIn('Odometer', '301000');
  await press('Oil change', 'checkbox');
  await press('Save');
  await press('No, let me fix it');
  await press('Save');
  await findButton('Yes, use 301,000 mi');
  expect(onServer(id)).toEqual([]);
  await press('Yes, use 301,000 mi');
  await press(/^Oil change.*Due at 306,000 mi/);

  await press(/^Last done/);
  await fillIn('Odometer', '30100');
  await press('Save');
  await screen.findByText(/^Due at 35,100 mi/);
  await press('Back');
  expect(await screen.findByText('30,100 mi')).toBeOnTheScreen();
});

test('an old receipt gets a note and no question, with the picked day and a free repair', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press('Add first record');
  await press(/^Date/);
  await phone.datePicker.choose('2024-09-08');
  await fillIn('Odometer', '20000');
  await screen.findByText('Lower than the latest reading, so the odometer stays at 29,700 mi.');
  await press('More');
  await fillIn('Another service', 'RECALL repair');
  await fillIn('Cost', '0');
  await press('Save');
  expect(await findButton('Recall repair, Free, Sep 8, 2024 · 20,000 mi')).toBeOnTheScreen();
  await waitFor(() => expect(onServer(id)).toMatchObject([{ serviceTypes: ['recall_repair'], costCents: 0 }]));
});

test('a record that a lower reading overrides is offered for fixing, and can be deleted', async () => {
  const id = await ownerWithVehicle();
  await addElsewhere(id, { odometer: 301_000 });
  await launchApp(`/vehicle/${id}/maintenance`);
  await press('Update odometer');
  await fillIn('Odometer', '30000');
  await press('Save');
  await press('Yes, use 30,000 mi');
  await findButton(/^Oil change.*Due at about [\d,]+ mi/);

  await press('Fix record');
  await press('Delete');
  await press('Delete record');
  await findButton('Oil change, When was this last done?');
  expect(screen.queryByText('A record is above the odometer')).toBeNull();
});

test("an edit keeps the record's own unit, and what another phone changed meanwhile", async () => {
  const id = await ownerWithVehicle();
  const recordId = await addElsewhere(id, { odometer: 40_001, odometerUnit: 'km' });
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press(/^Oil change.*24,855 mi/);
  await fillIn('Notes', 'Synthetic');
  await onOtherPhone(({ store }) => store.edit((editor) => editor.update('record', recordId, { costCents: 6_499 })));
  await press('Save');
  const merged = { odometer: 40_001, odometerUnit: 'km', notes: 'Synthetic', costCents: 6_499 };
  await waitFor(() => expect(onServer(id)).toMatchObject([merged]));
});

test('receipts are saved with the record, and not when the form is discarded', async () => {
  const id = await ownerWithVehicle();
  await addElsewhere(id);
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  for (const ending of [['Close', 'Discard'], ['Save']]) {
    await press(/^Oil change, Mar/);
    await press('Take photo');
    await findButton('Receipts: open photo 1');
    for (const name of ending) await press(name);
  }
  await findButton(/^Oil change.*, 1 receipt$/);
  await waitFor(() => expect(phone.backend.world.owner.files.size).toBe(1));
});

test("a dealer's record can be read and not changed", async () => {
  const id = await ownerWithVehicle();
  const fields = { ...oilChange, source: 'dealer', performedBy: 'Lakeside Jeep' };
  phone.backend.world.owner.put({ id: crypto.randomUUID(), entity: 'record', parentId: id, fields });
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press(/^Oil change.*From the dealer/);
  await screen.findByText('Kept by the dealer');
  expect(screen.queryByRole('button', { name: /^(Save|Delete)$/ })).toBeNull();
});

const LAST_YEAR = new Date().getFullYear() - 1;

test('a month alone is enough, and its estimate stays one until the real figure is typed', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press('Add first record');
  await press('Oil change', 'checkbox');
  await press('Month', 'radio');
  await press('Save');
  await screen.findByText('Give the odometer or a date. One is enough.');
  await press('Month, Choose a month');
  await press('Earlier year');
  await press(`Jun ${LAST_YEAR}`, 'radio');
  const [guess] = /about [\d,]+ mi/.exec((await screen.findByText(/saved as about/)).props.children);
  await press('Save');

  await press(`Oil change, Jun ${LAST_YEAR} · ${guess}`);
  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('');
  await fillIn('Cost', '40');
  await press('Save');
  await press(`Oil change, $40.00, Jun ${LAST_YEAR} · ${guess}`);
  await fillIn('Odometer', guess.replace(/\D/g, ''));
  await press('Save');
  await findButton(`Oil change, $40.00, Jun ${LAST_YEAR} · ${guess.replace('about ', '')}`);
  await waitFor(() =>
    expect(onServer(id)).toMatchObject([{ estimatedOdometer: null, monthOnlyDate: `${LAST_YEAR}-06-01` }]),
  );
});

test('an odometer alone gets an estimated date, which follows it and gives way to the real one', async () => {
  const id = await ownerWithVehicle();
  await addElsewhere(id, { date: '2020-01-01', odometer: 10_000, serviceTypes: ['tires'] });
  await addElsewhere(id, { date: '2022-01-01', odometer: 20_000, serviceTypes: ['tires'] });
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press('Add record');
  await press("Don't know", 'radio');
  await fillIn('Odometer', '15200');
  await screen.findByText('About Jan 2021, as an estimate');
  await press('Oil change', 'checkbox');
  await press('Save');
  await press('Oil change, About Jan 2021 · 15,200 mi');
  await fillIn('Odometer', '17700');
  await press('Save');
  await press('Oil change, About Jul 2021 · 17,700 mi');
  await press('Exact day', 'radio');
  await press('Date, Not set');
  await phone.datePicker.choose('2021-08-09');
  await press('Save');
  await findButton('Oil change, Aug 9, 2021 · 17,700 mi');
});

test('"Save and add another" gives an empty form that knows the record before it', async () => {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/maintenance?tab=history`);
  await press('Add first record');
  await fillIn('Odometer', '29900');
  await fillIn('Cost', '40');
  await press('Oil change', 'checkbox');
  await press('Save and add another');
  await screen.findByText(/^Latest: 29,900 mi/);
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('');
  await press('Date, Not set');
  await phone.datePicker.choose('2024-09-08');
  await press('Tire rotation', 'checkbox');
  await press('Save and add another');
  await findButton('Date, Not set');
  await press('Save and add another');
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  await press('Save');
  await findButton(/^Tire rotation, Sep 8, 2024 · about [\d,]+ mi$/);
  await waitFor(() => expect(onServer(id)).toHaveLength(2));
});
