import type { VehicleSchedule } from '@companion/client';
import { describeMoment, momentOfAnswer, type CatchUpAnswer, type KnownPast, type Remembered } from '@companion/domain';
import { Button, FlowShell, Text } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { counted } from '@/shared/wording';
import { useSaveCatchUp } from '../catch-up';
import { describeInterval } from '../copy';
import { distinctServices, findItem } from '../queries';
import { CatchUpCard, type AnswerKind } from './CatchUpCard';
import { LastDoneSheet } from './LastDoneSheet';

interface Props {
  vehicle: OwnedVehicle;
  schedule: VehicleSchedule;
  past: KnownPast;
  onClose: () => void;
}

export function CatchUpForm({ vehicle, schedule, past, onClose }: Props): ReactNode {
  const [answers, setAnswers] = useState(new Map<string, CatchUpAnswer>());
  const [typingFor, setTypingFor] = useState<string>();
  const saving = useSaveCatchUp(vehicle.id);
  const moments = new Map([...answers].map(([type, answer]) => [type, momentOfAnswer(answer, past, schedule.today)]));
  const known = [...moments.values()].filter(Boolean).length;
  const release = useLeaveGuard(known > 0);

  // The maker's schedule or another phone's record may arrive meanwhile, and must take no answer away.
  const listed = schedule.items.filter((item) => answers.has(item.serviceType) || (item.enabled && item.atLatest));
  const services = distinctServices([...listed.map(({ serviceType }) => serviceType), ...answers.keys()]);

  const answer = (type: string, given: CatchUpAnswer): void => setAnswers((before) => new Map(before).set(type, given));
  const choose = (type: string, kind: AnswerKind): void => (kind === 'typed' ? setTypingFor(type) : answer(type, kind));

  function detailOf(type: string): string | undefined {
    const [moment, item] = [moments.get(type), findItem(schedule, type)];
    if (moment) return describeMoment(moment, past.unit);
    return answers.has(type) ? 'Worth having checked' : item && describeInterval(item.interval, item.unit);
  }

  const typed = [...answers].filter((entry): entry is [string, Remembered] => typeof entry[1] === 'object');

  function onSuccess(): void {
    release();
    onClose();
  }

  const footer = (
    <>
      <FailureNotice title="Couldn't save" error={saving.error} />
      {known > 0 ? (
        <Button
          size="large"
          label={`Save ${counted(known, 'service')}`}
          busy={saving.isPending || saving.isSuccess}
          onPress={() => saving.mutate(moments, { onSuccess })}
        />
      ) : (
        <Button
          size="large"
          variant="secondary"
          label={services.length > answers.size ? 'Skip for now' : 'Done'}
          onPress={onClose}
        />
      )}
    </>
  );
  return (
    <FlowShell title="Catch up" subtitle={vehicle.nickname} onClose={onClose} footer={footer}>
      <View className="gap-1">
        <Text variant="title" level={2}>
          {services.length > 0 ? 'When were these last done?' : 'Nothing to catch up on'}
        </Text>
        <Text tone="secondary">
          {services.length > 0
            ? 'A rough answer is enough. Estimates lean toward the earlier due date.'
            : 'The schedule knows when each service is due.'}
        </Text>
      </View>
      <View className="gap-2">
        {services.map((type) => (
          <CatchUpCard
            key={type}
            serviceType={type}
            answer={answers.get(type)}
            detail={detailOf(type)}
            onChoose={(kind) => choose(type, kind)}
          />
        ))}
      </View>
      {typingFor !== undefined && (
        <LastDoneSheet
          key={typingFor}
          {...{ vehicle, schedule, past }}
          serviceType={typingFor}
          given={new Map(typed).get(typingFor)}
          others={
            new Map(typed.filter(([type]) => type !== typingFor).map(([type, given]) => [detailOf(type) ?? '', given]))
          }
          onAnswer={(given) => answer(typingFor, given)}
          onClosed={() => setTypingFor(undefined)}
        />
      )}
    </FlowShell>
  );
}
