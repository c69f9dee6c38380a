import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DetailLine, Text } from '../content/Text.tsx';
import { RoundButton } from '../controls/Button.tsx';
import { AboveKeyboard } from '../layout/AboveKeyboard.tsx';
import { ScrollBody } from '../layout/ScrollBody.tsx';
import { StickyFooter } from '../layout/StickyFooter.tsx';
import { useCramped, useReducedMotion } from '../theme/appearance.tsx';
import { Reveal } from './Reveal';
import { createTopmostHook } from './topmost.ts';
import { usePresence } from './use-presence.ts';

export type SheetOptions = {
  open: boolean;
  /** The owner asks to close it: by its button, the backdrop, Escape or Android's back. */
  onClose: () => void;
  /** It has left the screen. Open a camera, picker or share sheet from here, since iOS refuses them earlier. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

type Props = SheetOptions & {
  /** Drawn over the sheet, inside its window. */
  above?: ReactNode;
  /** For a question, which has its own Cancel. */
  hideClose?: boolean;
};

function Panel({ title, subtitle, footer, onClose, hideClose, children }: Props): ReactNode {
  const bottomSpace = useSafeAreaInsets().bottom + 20;
  const { height } = useWindowDimensions();
  const cramped = useCramped();
  const heading = (
    <>
      <Text variant="heading">{title}</Text>
      <DetailLine text={subtitle} />
    </>
  );
  return (
    <View
      onAccessibilityEscape={onClose}
      className="max-w-column rounded-t-sheet border-outline bg-page w-full shrink self-center border border-b-0"
    >
      <View className="px-gutter flex-row items-start gap-3 pb-1 pt-5">
        <View className="flex-1 pt-2">{!cramped && heading}</View>
        {!hideClose && <RoundButton icon={X} label="Close" onPress={onClose} />}
      </View>
      <ScrollBody bottomSpace={footer ? 20 : bottomSpace}>
        {cramped && <View>{heading}</View>}
        {children}
      </ScrollBody>
      {/* The wrapper makes the body give way first. */}
      {footer ? (
        <View style={{ maxHeight: height / 2 }}>
          <StickyFooter bottomSpace={bottomSpace}>{footer}</StickyFooter>
        </View>
      ) : null}
    </View>
  );
}

// While it slides out the panel keeps its last content, so a caller may clear its data as it closes.
const LastOpenPanel = memo(Panel, (_before, next) => !next.open);

const useFrontWindow = createTopmostHook();

function SheetWindow(props: Props): ReactNode {
  const { open, onClose, title, above } = props;
  const travel = useReducedMotion() ? 0 : 160;
  const inFront = useFrontWindow();
  const { top } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && !inFront}
      onRequestClose={onClose}
    >
      <Reveal open={open} style={StyleSheet.absoluteFill}>
        <View className="bg-scrim/60 flex-1" />
      </Reveal>
      <AboveKeyboard>
        {/* Not a button: keyboards and screen readers have their own ways to close. */}
        <View
          testID="sheet-backdrop"
          className="grow"
          style={{ minHeight: top + 24 }}
          onStartShouldSetResponder={() => open}
          onResponderRelease={() => onClose()}
        />
        <Reveal open={open} travel={travel} style={{ flexShrink: 1, pointerEvents: open ? 'auto' : 'none' }}>
          <LastOpenPanel {...props} />
        </Reveal>
      </AboveKeyboard>
      {above}
    </Modal>
  );
}

export function SheetFrame(props: Props): ReactNode {
  return usePresence(props.open, props.onClosed) ? <SheetWindow {...props} /> : null;
}
