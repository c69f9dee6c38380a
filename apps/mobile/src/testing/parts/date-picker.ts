import { fakeModule, fitPart, phone } from '../phone';

interface Request {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: object, picked: Date): void;
}

declare module '../phone' {
  interface Phone {
    datePicker: {
      /** What the system's picker was last asked to show. */
      shown: Request | null;
      /** Answers the open picker with a local `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, and confirms it. */
      choose(wallClock: string): Promise<void>;
    };
  }
}

function show(request: Request): null {
  phone.datePicker.shown = request;
  return null;
}

async function choose(wallClock: string): Promise<void> {
  const { act, fireEvent, screen } = require('@testing-library/react-native');
  const dayjs = require('dayjs');
  const [day, time] = wallClock.split('T');
  // iOS shows its picker in a sheet, which may be waiting for another sheet to leave.
  const doneButtons = process.env.EXPO_OS === 'ios' ? await screen.findAllByRole('button', { name: 'Done' }) : [];
  // On Android, answering the date's dialog opens the time's.
  for (let request = phone.datePicker.shown; request;) {
    const { mode, value, onValueChange }: Request = request;
    const [oldDay, oldTime] = dayjs(value).format('YYYY-MM-DD HH:mm').split(' ');
    const picked = new Date(`${mode === 'time' ? oldDay : day}T${mode === 'date' ? oldTime : (time ?? oldTime)}`);
    await act(() => onValueChange({}, picked));
    request = mode === 'date' && phone.datePicker.shown?.mode === 'time' ? phone.datePicker.shown : null;
  }
  if (doneButtons.length > 0) await fireEvent.press(doneButtons.at(-1));
}

fitPart('datePicker', () => ({ shown: null, choose }));
fakeModule('@react-native-community/datetimepicker', { default: show, DateTimePickerAndroid: { open: show } });
