import { SLOT_MS } from '@companion/domain';
import { EmptyState, RoundButton, Screen, SectionHeading, useListPadding } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SyncSign } from '@/features/sync-status';
import { chooseVehicle } from '@/shared/choose-vehicle';
import { FailureNotice, Loaded } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import { useOwnedVehicles, useSyncProgress } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useNow } from '@/shared/use-today';
import { BookingCard } from '../components/BookingCard';
import { useSavedBookings, useStatusPoll, type SavedBooking } from '../queries';

type Line = SavedBooking | string;

/** A declined booking stays on top until its time has passed, since the owner has to act on it. */
function underHeadings(earliestFirst: SavedBooking[], now: Date): Line[] {
  const isAhead = ({ status, slotStart }: SavedBooking): boolean =>
    status !== 'cancelled' && status !== 'completed' && Date.parse(slotStart) + SLOT_MS > now.getTime();
  const section = (heading: string, bookings: SavedBooking[]): Line[] =>
    bookings.length > 0 ? [heading, ...bookings] : [];
  return [
    ...section('Upcoming', earliestFirst.filter(isAhead)),
    ...section('Past and cancelled', earliestFirst.filter((booking) => !isAhead(booking)).reverse()),
  ];
}

/** Any later pull has brought the answers that the failed check was after. */
function PollFailure({ failedAt, ...notice }: { error: Error; failedAt: number; onRetry: () => void }): ReactNode {
  const syncedAt = useSyncProgress().data?.syncedAt;
  if (syncedAt && Date.parse(syncedAt) > failedAt) return null;
  return <FailureNotice title="Couldn't check for updates" {...notice} />;
}

export function BookingsScreen(): ReactNode {
  const bookings = useSavedBookings();
  const garage = useOwnedVehicles();
  const vehicles = garage.data ?? [];
  const now = useNow();
  const poll = useStatusPoll(bookings.data ?? [], now);
  const padding = useListPadding({ underTabBar: true });
  const hasAny = Boolean(garage.data && bookings.data?.length);

  async function book(): Promise<void> {
    const vehicle = await chooseVehicle(vehicles);
    if (vehicle) router.push(routes.book(vehicle.id));
  }

  function draw(line: Line): ReactNode {
    if (typeof line === 'string') return <SectionHeading title={line} />;
    const vehicle = vehicles.find(({ id }) => id === line.parentId);
    // The key keeps a recycled card from showing another booking's failure.
    return vehicle && <BookingCard key={line.id} booking={line} vehicle={vehicle} now={now} />;
  }

  const failure = poll.error && (
    <PollFailure error={poll.error} failedAt={poll.errorUpdatedAt} onRetry={() => void poll.refetch()} />
  );
  const firstStep =
    vehicles.length > 0
      ? { label: 'Book service', onPress: () => void book() }
      : { label: 'Add a vehicle', onPress: () => router.push(routes.addVehicle) };
  return (
    <Screen
      underTabBar
      title="Bookings"
      scroll={!hasAny}
      refreshControl={pullToRefresh}
      trailing={hasAny && <RoundButton icon={CalendarPlus} {...firstStep} />}
    >
      <Loaded<unknown> query={garage.data ? bookings : garage} what="your bookings">
        {() =>
          hasAny ? (
            <FlashList
              data={underHeadings(bookings.data ?? [], now)}
              keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
              getItemType={(line) => typeof line}
              renderItem={({ item }) => <View className="pb-3">{draw(item)}</View>}
              ListHeaderComponent={failure ? <View className="pb-2">{failure}</View> : null}
              ListFooterComponent={SyncSign}
              refreshControl={pullToRefresh}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={padding}
            />
          ) : (
            <>
              {failure}
              <EmptyState
                icon={CalendarDays}
                title="No bookings yet"
                text="Ask a dealer for a service time, and see the answer here."
                action={firstStep}
              />
              <SyncSign />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
