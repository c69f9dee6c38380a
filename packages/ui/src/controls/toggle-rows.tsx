import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../content/Icon.tsx';
import { RowContent, useRowLayout, type RowWording } from '../content/ListRow.tsx';
import { spoken } from '../content/use-announcement.ts';
import { classes } from '../theme/classes.ts';
import { Touchable } from './Touchable.tsx';

type Props = Omit<RowWording, 'value'> & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

function ToggleRow(props: Props & { role: 'switch' | 'checkbox'; children: ReactNode }): ReactNode {
  return (
    <Touchable
      role={props.role}
      label={spoken(props.title, props.detail)}
      aria-checked={props.value}
      disabled={props.disabled}
      onPress={() => props.onChange(!props.value)}
      className={classes(useRowLayout(), props.disabled && 'opacity-50')}
    >
      {props.children}
    </Touchable>
  );
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow(props: Props): ReactNode {
  const { value, title, detail, icon, tone } = props;
  return (
    <ToggleRow role="switch" {...props}>
      <RowContent title={title} detail={detail} icon={icon} tone={tone} />
      <View
        className={classes(
          'w-13 h-8 justify-center rounded-full border-2',
          value ? 'border-action bg-action items-end px-0.5' : 'border-field-outline bg-inset px-1.5',
        )}
      >
        <View className={classes('rounded-full', value ? 'bg-on-action h-6 w-6' : 'bg-field-outline h-4 w-4')} />
      </View>
    </ToggleRow>
  );
}

export function CheckboxRow(props: Omit<Props, 'icon' | 'tone'>): ReactNode {
  return (
    <ToggleRow role="checkbox" {...props}>
      <View
        className={classes(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          props.value ? 'border-action bg-action' : 'border-field-outline bg-card',
        )}
      >
        {props.value && <Icon icon={Check} tone="on-action" size={16} strokeWidth={3} />}
      </View>
      <RowContent title={props.title} detail={props.detail} />
    </ToggleRow>
  );
}
