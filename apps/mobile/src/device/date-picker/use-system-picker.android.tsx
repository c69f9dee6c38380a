import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { SystemPicker } from './use-system-picker';
import type { SystemPickerOptions } from './wall-clock';

/** Android has one dialog for the date and another for the time. Cancelling either changes nothing. */
export function useSystemPicker({ mode, minimumDate, maximumDate, onPick }: SystemPickerOptions): SystemPicker {
  function askForTime(day: Date): void {
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_event, picked) => onPick(picked) });
  }

  function open(start: Date): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      minimumDate,
      maximumDate,
      onValueChange: (_event, day) => (mode === 'date' ? onPick(day) : askForTime(day)),
    });
  }

  return { open, element: null };
}
