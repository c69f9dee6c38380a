import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon.tsx';
import { Text } from '../content/Text.tsx';
import { useAnnouncement } from '../content/use-announcement.ts';
import { useColors, useCramped } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';

export type FieldWording = {
  label: string;
  /** The label is only spoken, as in a search box or a row of filters. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Shown opposite the label, such as "12 of 17". */
  counter?: string;
};

type LabelledProps = FieldWording & { messageId?: string; className?: string; children: ReactNode };

/** A label above any control, and its hint or error below. */
export function Labelled(props: LabelledProps): ReactNode {
  const { label, hideLabel, optional, hint, error, counter, messageId } = props;
  const aside = counter ?? (optional ? 'Optional' : undefined);
  const cramped = useCramped();
  useAnnouncement(error, 'alert');
  return (
    <View className={classes('gap-1.5', props.className)}>
      {!hideLabel && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small" weight="medium" className="shrink">
            {label}
          </Text>
          {aside ? (
            <Text tabular variant="caption" tone="faint">
              {aside}
            </Text>
          ) : null}
        </View>
      )}
      {props.children}
      {error ? (
        <View className="flex-row gap-1.5">
          {!cramped && (
            <View className="pt-0.5">
              <Icon icon={CircleAlert} tone="danger" size={16} />
            </View>
          )}
          <Text id={messageId} role="alert" variant="small" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={messageId} variant="small" tone="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type Props = LabelledProps & { focused?: boolean };

/** A field's label, outlined box and message. The box is a row with no padding, so its control can fill it. */
export function FieldFrame({ focused, children, ...wording }: Props): ReactNode {
  const colors = useColors();
  const emphasis = wording.error ? colors.danger : colors.action;
  return (
    <Labelled {...wording}>
      <View
        className="min-h-13 rounded-control bg-card flex-row items-center border"
        style={{
          borderColor: focused || wording.error ? emphasis : colors['field-outline'],
          // Always set: a view that gains a shadow may be rebuilt on a phone, and its input would lose the focus.
          boxShadow: `0 0 0 1.5px ${focused ? emphasis : 'transparent'}`,
        }}
      >
        {children}
      </View>
    </Labelled>
  );
}
