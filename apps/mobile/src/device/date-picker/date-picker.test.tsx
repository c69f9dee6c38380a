import { phone } from '@/testing/phone';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DayPicker, InstantPicker } from '.';

const onChange = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function open(name) {
  await press(name);
  await waitFor(() => expect(phone.datePicker.shown).not.toBeNull());
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 15, 9, 30) });
  onChange.mockClear();
});

test('a day opens and comes back as that local day, with whole days as limits', async () => {
  await render(<DayPicker label="Date" value="2025-09-01" min="2025-01-01" max="2025-12-31" onChange={onChange} />);
  await open(/^Date.*Sep 1, 2025/);
  expect(phone.datePicker.shown).toMatchObject({
    value: new Date(2025, 8, 1, 12),
    minimumDate: new Date(2025, 0, 1, 0, 0),
    maximumDate: new Date(2025, 11, 31, 23, 59),
  });
  await phone.datePicker.choose('2025-09-08');
  expect(onChange.mock.calls).toEqual([['2025-09-08']]);
});

test('an empty field opens on today, or on the nearest day allowed', async () => {
  await render(<DayPicker label="Date" value={null} max="2026-01-31" onChange={onChange} />);
  await open(/Not set/);
  expect(phone.datePicker.shown.value).toEqual(new Date(2026, 0, 31, 12));
  expect(onChange).not.toHaveBeenCalled();
});

test('limits that cross never reach the system', async () => {
  await render(<DayPicker label="Date" value={null} min="2026-02-01" max="2026-01-31" onChange={onChange} />);
  await open(/Not set/);
  expect(phone.datePicker.shown.minimumDate).toBeUndefined();
});

test('an optional day shows its error and can be cleared', async () => {
  await render(<DayPicker optional label="Ends" error="Too early." value="2026-01-01" onChange={onChange} />);
  expect(screen.getByText('Too early.')).toBeOnTheScreen();
  await press('Clear Ends');
  expect(onChange.mock.calls).toEqual([[null]]);
});

test.each([
  ['2026-03-14T22:05', new Date(2026, 2, 14, 22, 5)],
  ['2026-03-15T23:00', new Date(2026, 2, 15, 9, 30)],
])('choosing %s gives an instant no later than the limit', async (chosen, expected) => {
  const [value, max] = [new Date(2026, 2, 1, 8), new Date()].map((moment) => moment.toISOString());
  await render(<InstantPicker label="When" value={value} max={max} onChange={onChange} />);
  await open(/Mar 1, 2026 at 8:00 AM/);
  await phone.datePicker.choose(chosen);
  expect(onChange.mock.calls).toEqual([[expected.toISOString()]]);
});

test('confirming the time that is shown leaves the instant as it is', async () => {
  await render(<InstantPicker label="When" value={new Date(2026, 2, 1, 8, 0, 42).toISOString()} onChange={onChange} />);
  await open(/^When/);
  await phone.datePicker.choose('2026-03-01T08:00');
  expect(onChange).not.toHaveBeenCalled();
});
