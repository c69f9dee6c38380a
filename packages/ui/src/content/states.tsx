import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonAction } from '../controls/Button.tsx';
import { useColors } from '../theme/appearance.tsx';
import type { Tone } from '../theme/tones.ts';
import { IconCircle, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spoken, useAnnouncement } from './use-announcement.ts';

type EmptyProps = {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ButtonAction;
  /** Further buttons, under the main one. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, text, action, children }: EmptyProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 py-8">
      <IconCircle icon={icon} tone={tone} size={72} />
      <View className="w-full max-w-80 gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {text ? (
          <Text tone="secondary" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
      {(action || children) && (
        <View className="w-full max-w-80 gap-2 pt-2">
          {action && <Button size="large" {...action} />}
          {children}
        </View>
      )}
    </View>
  );
}

type ErrorProps = { title: string; text: string; icon?: Glyph; onRetry?: () => void; children?: ReactNode };

export function ErrorState({ icon = TriangleAlert, onRetry, ...rest }: ErrorProps): ReactNode {
  useAnnouncement(spoken(rest.title, rest.text), 'alert');
  const retry = onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry };
  return (
    <View role="alert" className="grow">
      <EmptyState icon={icon} tone="caution" action={retry} {...rest} />
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <View accessible role="status" className="grow items-center justify-center gap-3 py-12">
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text tone="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
