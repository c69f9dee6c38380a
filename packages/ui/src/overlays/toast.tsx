import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { announce } from '../content/announce';
import { IconCircle } from '../content/Icon.tsx';
import { TONE_ICONS } from '../content/Notice.tsx';
import { Text } from '../content/Text.tsx';
import { useCramped } from '../theme/appearance.tsx';
import { classes } from '../theme/classes.ts';
import { FLOATING_SHADOW, TONES, type Tone } from '../theme/tones.ts';

type Toast = { text: string; tone: Tone };

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says briefly that something happened. A failure that needs the owner's action belongs in a `Notice`. */
export function showToast(text: string, { tone = 'good' }: { tone?: Tone } = {}): void {
  useToast.setState({ toast: { text, tone } });
  announce(text);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

function readingTime({ text }: Toast): number {
  return Math.max(3000, text.length * 70);
}

/** At the top, where no keyboard, footer or tab bar can hide it. Taps pass through to the header beneath. */
export function ToastArea({ active }: { active: boolean }): ReactNode {
  const toast = useToast((state) => (active ? state.toast : null));
  const { top } = useSafeAreaInsets();
  const cramped = useCramped();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, readingTime(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      testID="toasts"
      className="max-w-column absolute w-full self-center px-3"
      style={{ top: top + 8, pointerEvents: 'none' }}
    >
      {toast && (
        <View
          className={classes(
            'rounded-card min-h-16 justify-center gap-3 border px-4 py-2',
            TONES[toast.tone].tint,
            TONES[toast.tone].outline,
            !cramped && 'flex-row items-center',
          )}
          style={FLOATING_SHADOW}
        >
          {!cramped && <IconCircle icon={TONE_ICONS[toast.tone]} tone={toast.tone} size={32} fill="solid" />}
          <Text weight="medium" className="shrink grow">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
