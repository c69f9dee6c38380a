import type { VehicleSchedule } from '@companion/client';
import { serviceTypeLabel, type ScheduleItem } from '@companion/domain';
import { Icon, Pill, ProgressBar, Text } from '@companion/ui';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeDue, describeForecast, STATE_LOOKS } from '../copy';

export function StatePill({ item }: { item: ScheduleItem }): ReactNode {
  return <Pill {...STATE_LOOKS[item.standing]} />;
}

/** How much of the interval is used, when it ends, and the forecast if there is one. */
export function ItemProgress({ item, schedule }: { item: ScheduleItem; schedule: VehicleSchedule }): ReactNode {
  const forecast = describeForecast(item, schedule.pace, schedule.today);
  return (
    <View className="gap-2">
      {!item.atLatest && (
        <ProgressBar
          value={(item.byAge ?? item).usedShare}
          tone={item.standing === 'ok' ? 'action' : STATE_LOOKS[item.standing].tone}
          label={`${serviceTypeLabel(item.serviceType)}: interval used`}
        />
      )}
      <Text variant="small" tone="secondary">
        {describeDue(item)}
      </Text>
      {forecast && (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={TrendingUp} tone="action" size={16} />
          </View>
          <Text variant="small" tone="action" className="flex-1">
            {forecast}
          </Text>
        </View>
      )}
    </View>
  );
}
