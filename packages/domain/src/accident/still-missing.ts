import type { Fields } from '../sync/entities.ts';

/** What an insurer will ask for and the report lacks. None of it blocks completing. */
export function stillMissing(report: Fields<'accidentReport'>, photoCount: number, hasVehicle: boolean): string[] {
  const { otherParty } = report;
  const given = {
    'Your vehicle': hasVehicle,
    'Whether anyone was hurt': report.injuries !== null,
    'Where it happened': report.lat !== null || report.locationText.trim(),
    'What happened': report.description.trim(),
    "The other driver's name": otherParty.name.trim(),
    'Their insurer': otherParty.insurer.trim(),
    'Their license plate': otherParty.plate.trim(),
    Photos: photoCount > 0,
  };
  return Object.entries(given).flatMap(([name, isGiven]) => (isGiven ? [] : [name]));
}
