import type { Fields, MakerProfile } from '@companion/domain';
import { CALL_ROADSIDE } from '@/shared/RoadsideCallButton';

export interface PhoneLine {
  label: string;
  number: string;
}

/** The maker's number first, unless it is the sample one and the owner has a number that reaches someone. */
export function phoneLines(profile: MakerProfile, driver?: Fields<'driver'>): [PhoneLine, ...PhoneLine[]] {
  const maker = { label: CALL_ROADSIDE, number: profile.roadsideNumber };
  if (!driver?.ownRoadsideNumber) return [maker];
  const own = { label: `Call ${driver.ownRoadsideName || 'your own number'}`, number: driver.ownRoadsideNumber };
  return profile.sample ? [own, { ...maker, label: 'Call the sample number' }] : [maker, own];
}
