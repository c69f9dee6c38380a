import type { ComponentRef } from 'react';
import type { ScrollView, TextInput } from 'react-native';

/** Room for the field's label over it and its error under it. */
const CLEARANCE = 40;

/** Scrolls a body, now at `offset` and this high, just far enough to show one of its fields. */
export function revealField(
  field: ComponentRef<typeof TextInput>,
  body: ComponentRef<typeof ScrollView>,
  offset: number,
  height: number,
): void {
  const content = body.getInnerViewRef();
  // Android sends no blur when the focus moves to a sheet's window.
  if (!content || !field.isFocused()) return;
  field.measureLayout(content, (_left, top, _width, fieldHeight) => {
    const bottom = top + fieldHeight;
    // The caret may be on any line, so moving a field that cannot fit could hide it.
    if (fieldHeight > height && top < offset + height && bottom > offset) return;
    const showsLabel = top - CLEARANCE;
    const showsError = bottom + CLEARANCE - height;
    // Where not all of it fits, the field's own top edge matters most.
    const y = Math.max(0, Math.min(top, Math.max(showsError, Math.min(offset, showsLabel))));
    if (y !== offset) body.scrollTo({ y });
  });
}
