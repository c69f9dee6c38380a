import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../content/ProgressBar.tsx';
import { Text } from '../content/Text.tsx';
import { RoundButton } from '../controls/Button.tsx';
import { useCramped } from '../theme/appearance.tsx';
import { Page, type PageOptions } from './Page.tsx';

type Props = Omit<PageOptions, 'underTabBar'> & {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Given after the first step. Back then takes the left corner and Close the right. */
  onBack?: () => void;
  /** Counted from 1. */
  progress?: { step: number; of: number };
};

/** A task that takes the whole screen: a form, or several steps. */
export function FlowShell({ title, subtitle, onClose, onBack, progress, ...page }: Props): ReactNode {
  const close = <RoundButton icon={X} label="Close" onPress={onClose} />;
  const cramped = useCramped();
  const align = cramped ? undefined : 'text-center';
  const heading = (
    <View>
      <Text variant="heading" level={1} className={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary" className={align}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const header = (
    <View className="px-gutter gap-3 py-3">
      <View className="flex-row items-center gap-2">
        {onBack ? <RoundButton icon={ArrowLeft} label="Back" onPress={onBack} /> : close}
        <View className="flex-1">{!cramped && heading}</View>
        {onBack ? close : <View className="w-12" />}
      </View>
      {progress && (
        <ProgressBar thin value={progress.step / progress.of} label={`Step ${progress.step} of ${progress.of}`} />
      )}
    </View>
  );
  return <Page header={header} heading={cramped && heading} bodyKey={progress?.step} {...page} />;
}
