import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonAction } from '../controls/Button.tsx';
import { useCramped } from '../theme/appearance.tsx';
import type { Tone } from '../theme/tones.ts';
import { Card } from './Card.tsx';
import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spoken, useAnnouncement } from './use-announcement.ts';

export const TONE_ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  action: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  danger: OctagonAlert,
};

type Props = {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  text?: string;
  action?: ButtonAction;
  /** For standing advice, which a screen reader need not interrupt for. */
  silent?: boolean;
  children?: ReactNode;
};

export function Notice({ tone = 'neutral', icon, title, text, action, silent, children }: Props): ReactNode {
  const cramped = useCramped();
  const role = tone === 'danger' && !silent ? 'alert' : undefined;
  useAnnouncement(silent ? undefined : spoken(title, text), role);
  return (
    <Card tone={tone} className="gap-3">
      <View className={cramped ? 'gap-2' : 'flex-row gap-3'}>
        <View className={title ? 'pt-0.5' : undefined}>
          <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} />
        </View>
        <View accessible role={role} className="shrink grow gap-0.5">
          {title ? (
            <Text weight="semibold" tone={tone === 'neutral' ? 'ink' : tone}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="small" tone={tone === 'neutral' ? 'secondary' : 'ink'}>
              {text}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
