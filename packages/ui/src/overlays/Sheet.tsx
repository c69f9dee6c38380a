import type { ReactNode } from 'react';
import { OverlayOutlet } from './OverlayOutlet.tsx';
import { SheetFrame, type SheetOptions } from './SheetFrame.tsx';

/** A bottom sheet. To open a second one over it, render that one among its children: iOS shows no sibling. */
export function Sheet(props: SheetOptions): ReactNode {
  return <SheetFrame {...props} above={props.open && <OverlayOutlet />} />;
}
