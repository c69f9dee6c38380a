import type { Tone } from '@companion/ui';
import type { Href } from 'expo-router';

/** What can lead a Garage card, most pressing first. */
export const CONCERNS = ['unsafe', 'recall', 'overdue', 'accidentDraft', 'dueSoon', 'notKnown'] as const;

/** A feature's word on one vehicle, for its tile on the Hub. */
export interface StatusLine {
  /** Short, and read under the tile's title: "1 open". */
  text: string;
  tone?: Tone;
  /** Set when it needs the owner's attention. */
  concern?: (typeof CONCERNS)[number];
  /** For the Garage card, where no title stands above it: "1 open recall". Without it, `text` is used. */
  headline?: string;
  /** Where the Garage card's line leads, if not to the feature's own screen. */
  to?: Href;
}

export function mostPressing<Line extends StatusLine>(lines: (Line | undefined)[]): Line | undefined {
  return CONCERNS.map((concern) => lines.find((line) => line?.concern === concern)).find(Boolean);
}
