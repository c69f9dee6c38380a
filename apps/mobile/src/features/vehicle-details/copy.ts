import { capitalized, DRIVE_LABELS, type Corrections } from '@companion/domain';

/** "Diesel · 6.7L 6-cylinder · Pickup", or as much of it as is known. */
export function describeDetails({ powertrain, engine, body, drive }: Corrections): string {
  return [
    powertrain && capitalized(powertrain),
    powertrain !== 'electric' && engine,
    body,
    drive && DRIVE_LABELS[drive],
  ]
    .filter(Boolean)
    .join(' · ');
}
