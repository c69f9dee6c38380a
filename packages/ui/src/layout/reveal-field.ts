import type { ComponentRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';

/** Room for the field's error under it. */
const CLEARANCE = 48;

/** Scrolls the focused field back into view after the keyboard has shortened the body that holds it. */
export function revealFocusedField(body: ComponentRef<typeof ScrollView>, offset: number, height: number): void {
  const content = body.getInnerViewRef();
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    content,
    (_left, top, _width, fieldHeight) => {
      const needed = Math.min(top, top + fieldHeight + CLEARANCE - height);
      if (needed > offset) body.scrollTo({ y: needed });
    },
    // The field belongs to another screen.
    () => undefined,
  );
}
