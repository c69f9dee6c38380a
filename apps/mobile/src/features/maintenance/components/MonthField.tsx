import { formatMonth, type CalendarDay } from '@companion/domain';
import { Chip, FieldFrame, Icon, RoundButton, Sheet, spoken, Text, Touchable, type FieldWording } from '@companion/ui';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

const MONTHS = Array.from({ length: 12 }, (_, at) => String(at + 1).padStart(2, '0'));

interface Props extends FieldWording {
  /** The first of the month, or empty. */
  value: CalendarDay;
  firstYear: number;
  latestDay: CalendarDay;
  onChange: (month: CalendarDay) => void;
}

/** Neither phone's date picker can ask for a month alone. */
export function MonthField({ value, firstYear, latestDay, onChange, ...wording }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [year, setYear] = useState(parseInt(value || latestDay));

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(month: CalendarDay): void {
    onChange(month);
    setIsOpen(false);
  }

  return (
    <FieldFrame {...wording}>
      <Touchable
        label={spoken(wording.label, value ? formatMonth(value) : 'Choose a month')}
        accessibilityHint={wording.error ?? wording.hint}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-4 py-3"
        onPress={open}
      >
        <Icon icon={CalendarIcon} tone="faint" />
        <Text tone={value ? 'ink' : 'faint'} className="flex-1">
          {value ? formatMonth(value) : 'Choose a month'}
        </Text>
      </Touchable>
      <Sheet open={isOpen} title="Which month?" onClose={() => setIsOpen(false)}>
        <View className="flex-row items-center justify-between">
          <RoundButton
            icon={ChevronLeft}
            label="Earlier year"
            disabled={year <= firstYear}
            onPress={() => setYear(year - 1)}
          />
          <Text tabular variant="heading" level={0} aria-live="polite">
            {year}
          </Text>
          <RoundButton
            icon={ChevronRight}
            label="Later year"
            disabled={year >= parseInt(latestDay)}
            onPress={() => setYear(year + 1)}
          />
        </View>
        <View role="radiogroup" aria-label="Months" className="flex-row flex-wrap gap-2">
          {MONTHS.map((month) => `${year}-${month}-01`).map((month) => (
            <View key={month} className="min-w-[30%] grow">
              <Chip
                role="radio"
                label={formatMonth(month)}
                selected={month === value}
                disabled={month > latestDay}
                onPress={() => choose(month)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}
