import { formatDay } from '../basics/calendar-day.ts';
import { formatCoordinates } from '../basics/fields.ts';
import {
  printedDocument,
  printFacts,
  printHeading,
  printParagraph,
  printPicture,
  printTitle,
  type PrintBlock,
} from '../printing/index.ts';
import type { Fields } from '../sync/entities.ts';
import { describeVehicle } from '../vehicles/support.ts';
import { SHOT_TITLES, type Party } from './entities.ts';
import { formatSceneTime, formatZonedSceneTime } from './scene-time.ts';

export interface AccidentDocument {
  report: Fields<'accidentReport'>;
  vehicle: Fields<'vehicle'> | undefined;
  driver: Fields<'driver'> | undefined;
  policy: Fields<'insurancePolicy'> | undefined;
  /** `dataUri` is null for a photo that has not reached this phone. */
  photos: (Pick<Fields<'accidentPhoto'>, 'shot' | 'caption' | 'takenAt'> & { dataUri: string | null })[];
}

function partyFacts(heading: string, party: Party): PrintBlock[] {
  return printFacts(heading, {
    Name: party.name,
    Phone: party.phone,
    Insurer: party.insurer,
    'Policy number': party.policyNumber,
    Vehicle: party.vehicle,
    'License plate': party.plate,
  });
}

function ownFacts({ vehicle, driver, policy }: AccidentDocument): PrintBlock[] {
  return printFacts('Driver, vehicle and insurance', {
    Name: driver?.name,
    Phone: driver?.phone,
    Vehicle: vehicle && [describeVehicle(vehicle), vehicle.trim, vehicle.color].filter(Boolean).join(', '),
    VIN: vehicle?.vin,
    'License plate': vehicle?.plate,
    Insurer: policy?.insurer,
    'Policy number': policy?.policyNumber,
    'Policy starts': policy?.startDate && formatDay(policy.startDate),
    'Policy ends': policy?.endDate && formatDay(policy.endDate),
  });
}

function pictures({ report, photos }: AccidentDocument): PrintBlock[] {
  return photos.map(({ shot, caption, takenAt, dataUri }, index) => {
    const words = [shot !== 'other' && SHOT_TITLES[shot], caption.trim()].filter(Boolean).join(': ');
    const time = `Added ${formatSceneTime({ ...report, occurredAt: takenAt })}`;
    const parts = [`Photo ${index + 1}`, words, time, !dataUri && 'Not on this phone yet'];
    return printPicture(dataUri, parts.filter(Boolean).join(' · '));
  });
}

export function accidentReportHtml(contents: AccidentDocument): string {
  const { report, photos } = contents;
  const { lat, lng, police, conditions, injuries, repairShop } = report;
  const when = formatZonedSceneTime(report);
  return printedDocument(`Accident report, ${when}`, [
    printTitle(
      'Accident report',
      `The driver's own record${report.status === 'draft' ? '. A draft, not yet complete.' : '.'}`,
    ),
    ...printFacts('Summary', {
      When: when,
      Where: report.locationText,
      Coordinates: lat !== null && lng !== null ? formatCoordinates({ lat, lng }) : null,
      'Anyone hurt': injuries === null ? 'Not answered' : injuries ? 'Yes' : 'No',
      Weather: conditions.weather,
      Road: conditions.road,
    }),
    ...ownFacts(contents),
    ...partyFacts('Other driver', report.otherParty),
    ...report.furtherParties.flatMap((party, index) => partyFacts(`Further party ${index + 1}`, party)),
    ...report.witnesses.flatMap(({ name, phone }, index) =>
      printFacts(`Witness ${index + 1}`, { Name: name, Phone: phone }),
    ),
    ...printFacts('Police', { Officer: police.officer, Badge: police.badge, 'Report number': police.reportNumber }),
    ...printFacts('Repair shop', { Name: repairShop?.name, Address: repairShop?.address, Phone: repairShop?.phone }),
    ...(report.description.trim() ? [printHeading('What happened'), printParagraph(report.description)] : []),
    ...(photos.length > 0 ? [printHeading('Photos'), ...pictures(contents)] : []),
  ]);
}
