import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useColors } from '../theme/appearance.tsx';
import { GUTTER } from './ScrollBody.tsx';

/** When a notice, large text and the keyboard leave it too little room, it scrolls, and shows its end: the button. */
export function StickyFooter({ bottomSpace, children }: { bottomSpace: number; children: ReactNode }): ReactNode {
  const footer = useRef<ComponentRef<typeof ScrollView>>(null);
  const showButton = (): void => footer.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={footer}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={showButton}
      onContentSizeChange={showButton}
      style={{
        flexGrow: 0,
        borderTopWidth: 1,
        borderColor: useColors().outline,
      }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: bottomSpace }}
    >
      {children}
    </ScrollView>
  );
}
