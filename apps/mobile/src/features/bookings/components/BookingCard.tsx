import { isUpcoming, wallClock } from '@companion/domain';
import { Button, Card, Icon, Pill, RoundButton, Text, useCramped, type Glyph } from '@companion/ui';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { callOrShow } from '@/shared/call-or-show';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { describeStatus, servicesOf, whenOf } from '../copy';
import type { SavedBooking } from '../queries';
import { BookingActions } from './BookingActions';

interface Props {
  booking: SavedBooking;
  vehicle: OwnedVehicle;
  now: Date;
}

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon icon={icon} tone="faint" size={16} />
      </View>
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function BookingCard({ booking, vehicle, now }: Props): ReactNode {
  const { dealer, recall, comment, sampleDesk } = booking;
  const { note, ...status } = describeStatus(booking, now);
  const cramped = useCramped();
  const start = new Date(booking.slotStart);
  const year = wallClock(dealer.clock, start).year();
  const remark = sampleDesk ? 'This is a sample booking. No real dealer expects you.' : note;
  const bookAgain = (): void =>
    router.push(routes.book(vehicle.id, { recallId: booking.recallId ?? undefined, againId: booking.id }));
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        <Pill {...status} />
        {(sampleDesk || dealer.sample) && <Pill label="Sample" />}
        {year < now.getFullYear() && <Pill label={String(year)} />}
      </View>
      <View className="gap-1">
        <Text variant="heading" level={3}>
          {whenOf(booking)}
        </Text>
        {remark && (
          <Text variant="small" tone="secondary">
            {remark}
          </Text>
        )}
      </View>
      <View className="gap-2">
        <Fact icon={Car} text={vehicle.nickname} />
        <Fact icon={Wrench} text={servicesOf(booking)} />
        {recall && <Fact icon={ShieldAlert} text={`Recall ${recall.campaignCode}: ${recall.title}`} />}
        {comment ? <Fact icon={NotebookText} text={comment} /> : null}
      </View>
      <Card variant="inset" className={cramped ? 'gap-2' : 'flex-row items-center gap-3'}>
        <View className="shrink grow">
          <Text weight="medium">{dealer.name}</Text>
          <Text selectable variant="small" tone="secondary">
            {dealer.address}
          </Text>
        </View>
        <RoundButton icon={Phone} label={`Call ${dealer.name}`} onPress={() => void callOrShow(dealer.phone)} />
      </Card>
      {isUpcoming(booking, now) && <BookingActions booking={booking} vehicle={vehicle} />}
      {booking.status === 'declined' && start > now && (
        <Button variant="tinted" label="Choose another time" onPress={bookAgain} />
      )}
    </Card>
  );
}
