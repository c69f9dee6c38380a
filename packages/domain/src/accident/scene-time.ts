import { inUtc } from '../basics/utc.ts';

export interface SceneTime {
  occurredAt: string;
  minutesEastOfUtc: number;
}

/** An instant, with the offset that this device's clock has then. */
export function sceneTime(instant: Date): SceneTime {
  return { occurredAt: instant.toISOString(), minutesEastOfUtc: 0 - instant.getTimezoneOffset() };
}

/** "Mar 1, 2026 at 9:40 PM", on the clock at the scene. */
export function formatSceneTime({ occurredAt, minutesEastOfUtc }: SceneTime): string {
  return inUtc(occurredAt).add(minutesEastOfUtc, 'minute').format('MMM D, YYYY [at] h:mm A');
}

/** The same, followed by "(UTC−5)". */
export function formatZonedSceneTime(time: SceneTime): string {
  const minutes = Math.abs(time.minutesEastOfUtc);
  const offset = Math.floor(minutes / 60) + (minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : '');
  return `${formatSceneTime(time)} (UTC${time.minutesEastOfUtc < 0 ? '−' : '+'}${offset})`;
}
