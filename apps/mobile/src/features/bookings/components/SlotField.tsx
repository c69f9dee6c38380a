import {
  BOOKABLE_DAYS,
  foreignZoneLabel,
  formatSlotDay,
  wallClock,
  type Dealer,
  type FreeSlots,
} from '@companion/domain';
import { Chip, ChoiceChips, Labelled, LoadingState, Notice } from '@companion/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { callOrShow } from '@/shared/call-or-show';
import { FailureNotice } from '@/shared/failures';

interface Choice {
  /** Empty until a time is chosen. */
  value: string;
  error?: string;
  onChange: (slotStart: string) => void;
}

function DayAndTime({ clock, slots, value, error, onChange }: FreeSlots & Choice): ReactNode {
  const [pickedDay, setPickedDay] = useState<string>();
  const dayOf = (slotStart: string): string => formatSlotDay(clock, slotStart);
  const days = [...new Set(slots.map(dayOf))];
  const day = days.find((one) => one === pickedDay) ?? days[0];
  const times = slots
    .filter((start) => dayOf(start) === day)
    .map((start) => ({ value: start, label: wallClock(clock, new Date(start)).format('h:mm A') }));
  const zone = times[0] && foreignZoneLabel(clock, new Date(times[0].value));

  function pickDay(picked: string): void {
    setPickedDay(picked);
    // A time that is no longer in view must not be the one that is booked.
    if (picked !== day) onChange('');
  }

  return (
    <>
      <Labelled label="Day">
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Day"
          keyboardShouldPersistTaps="handled"
          className="-mx-gutter"
          contentContainerClassName="px-gutter gap-2"
        >
          {days.map((one) => (
            <Chip key={one} role="radio" label={one} selected={one === day} onPress={() => pickDay(one)} />
          ))}
        </ScrollView>
      </Labelled>
      <ChoiceChips
        label="Time"
        counter={zone ? `Dealer's time (${zone})` : undefined}
        options={times}
        {...{ value, error, onChange }}
      />
    </>
  );
}

export function SlotField({
  dealer,
  free,
  ...choice
}: Choice & { dealer: Dealer; free: UseQueryResult<FreeSlots> }): ReactNode {
  if (free.data?.slots.length) return <DayAndTime {...free.data} {...choice} />;
  return (
    <Labelled label="Time" error={choice.error}>
      {free.data ? (
        <Notice
          title="No times to book online"
          text={`There are none in the next ${BOOKABLE_DAYS} days. Call, or choose another dealer.`}
          action={{ label: `Call ${dealer.phone}`, icon: Phone, onPress: () => void callOrShow(dealer.phone) }}
        />
      ) : free.error ? (
        <FailureNotice
          title="Couldn't load the available times"
          error={free.error}
          onRetry={() => void free.refetch()}
        />
      ) : (
        <LoadingState label="Finding available times…" />
      )}
    </Labelled>
  );
}
