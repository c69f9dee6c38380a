import type { ComponentRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';

/** Room for the field's label over it and its error under it. */
const CLEARANCE = 40;

/** Scrolls a body, now at `offset` and this high, just far enough to show its focused field. */
export function revealFocusedField(body: ComponentRef<typeof ScrollView>, offset: number, height: number): void {
  const content = body.getInnerViewRef();
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    content,
    (_left, top, _width, fieldHeight) => {
      const showsLabel = top - CLEARANCE;
      const showsError = top + fieldHeight + CLEARANCE - height;
      // Where not all of it fits, the field's own top edge matters most.
      const y = Math.max(0, Math.min(top, Math.max(showsError, Math.min(offset, showsLabel))));
      if (y !== offset) body.scrollTo({ y });
    },
    // The field belongs to another screen.
    () => undefined,
  );
}
