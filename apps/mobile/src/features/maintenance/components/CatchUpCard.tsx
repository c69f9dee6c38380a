import { serviceTypeLabel, type CatchUpAnswer } from '@companion/domain';
import { Card, classes, IconCircle, Text, Touchable, useCramped } from '@companion/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serviceIcon } from '../service-icons';

const ANSWERS = [
  { value: 'lately', lines: ['In the last', '3 months'] },
  { value: 'yearAgo', lines: ['About a', 'year ago'] },
  { value: 'typed', lines: ['Date or', 'mileage'] },
  { value: 'unknown', lines: ["Don't", 'know'] },
] as const;

export type AnswerKind = (typeof ANSWERS)[number]['value'];

interface Props {
  serviceType: string;
  answer: CatchUpAnswer | undefined;
  /** What the answer will save, or else how often the service is due. */
  detail: string | undefined;
  onChoose: (kind: AnswerKind) => void;
}

export function CatchUpCard({ serviceType, answer, detail, onChoose }: Props): ReactNode {
  const cramped = useCramped();
  const name = serviceTypeLabel(serviceType);
  const chosen = typeof answer === 'object' ? 'typed' : answer;
  const isKnown = chosen !== undefined && chosen !== 'unknown';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!cramped && (
          <IconCircle icon={isKnown ? Check : serviceIcon(serviceType)} tone={isKnown ? 'action' : 'neutral'} />
        )}
        <View className="flex-1">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        </View>
      </View>
      <View
        role="radiogroup"
        aria-label={`${name} was last done`}
        className={classes('gap-1.5', !cramped && 'flex-row')}
      >
        {ANSWERS.map(({ value, lines }) => (
          <Touchable
            key={value}
            role="radio"
            label={`${name}: ${lines.join(' ')}`}
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
            className={classes(
              'min-h-13 justify-center rounded-xl px-0.5 py-1.5',
              !cramped && 'flex-1',
              value === chosen ? 'bg-action' : 'bg-inset',
            )}
          >
            <Text
              variant="caption"
              weight={value === chosen ? 'semibold' : 'medium'}
              tone={value === chosen ? 'on-action' : 'ink'}
              className="text-center"
            >
              {lines.join(cramped ? ' ' : '\n')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
