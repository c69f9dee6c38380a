import { formatDay, formatInstant } from '@companion/domain';
import { FieldFrame, Icon, RoundButton, spoken, Text, Touchable } from '@companion/ui';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSystemPicker } from './use-system-picker';
import { momentOf, wallClockOf, type WallClock, type WallClockFieldProps } from './wall-clock';

export function WallClockField({ mode, value, min, max, onChange, ...wording }: WallClockFieldProps): ReactNode {
  function withinLimits(clock: WallClock): WallClock {
    if (min && clock < min) return min;
    return max && clock > max ? max : clock;
  }

  const picker = useSystemPicker({
    title: wording.label,
    mode,
    // Android's picker crashes when its limits cross, as when a form's start is set after its end.
    minimumDate: min && !(max && min > max) ? momentOf(min, '00:00') : undefined,
    maximumDate: max ? momentOf(max, '23:59') : undefined,
    onPick(picked) {
      // Android's clock face knows no limits.
      const clock = withinLimits(wallClockOf(picked, mode));
      if (clock !== value) onChange(clock);
    },
  });

  const text = value && (mode === 'date' ? formatDay(value) : formatInstant(momentOf(value)));
  return (
    <FieldFrame {...wording}>
      <Touchable
        label={spoken(wording.label, text || 'Not set')}
        accessibilityHint={wording.error || wording.hint}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-4 py-3"
        onPress={() => {
          Keyboard.dismiss();
          picker.open(momentOf(withinLimits(value || wallClockOf(new Date(), mode))));
        }}
      >
        <Icon icon={CalendarIcon} tone="faint" />
        <Text tone={text ? 'ink' : 'faint'} className="flex-1">
          {text || (mode === 'date' ? 'Choose a date' : 'Choose a date and time')}
        </Text>
      </Touchable>
      {wording.optional && value ? (
        <RoundButton icon={X} variant="quiet" label={`Clear ${wording.label}`} onPress={() => onChange(null)} />
      ) : null}
      {picker.element}
    </FieldFrame>
  );
}
