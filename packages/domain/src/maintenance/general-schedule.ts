import type { VehicleBuild } from '../vehicles/build.ts';
import type { ScheduleTemplate, TemplateItem } from './endpoints.ts';
import { mayNeed, type FixedServiceType } from './service-types.ts';

type Guidance = [
  service: FixedServiceType,
  miles: number | null,
  months: number | null,
  /** Without it, the item is for every vehicle that may need it. */
  isFor?: (build: VehicleBuild) => boolean,
];

const hasEngine = ({ powertrain }: VehicleBuild): boolean => powertrain !== 'electric';

const GUIDANCE: Guidance[] = [
  ['oil_change', 5_000, 6],
  ['tire_rotation', 7_500, null],
  // A gasoline engine's filter is mostly in the tank, and is not changed.
  ['Fuel filter', 15_000, 12, ({ powertrain }) => powertrain === 'diesel'],
  ['brake_inspection', 15_000, 12],
  ['cabin_air_filter', 20_000, 24],
  ['engine_air_filter', 30_000, 36],
  ['wiper_blades', null, 12],
  ['brake_fluid', null, 24],
  ['transmission_fluid', 60_000, null, hasEngine],
  ['Axle fluid', 60_000, null, ({ drive }) => drive !== null],
  ['Transfer case fluid', 60_000, null, ({ drive }) => drive !== null],
  ['coolant', 100_000, 60, hasEngine],
  ['Battery coolant', 100_000, 60, ({ powertrain }) => powertrain !== null],
  ['spark_plugs', 100_000, null],
  ['Drive belt', 100_000, null],
];

/** Guidance for any vehicle of this build, used where the maker's own schedule is not known. */
export function generalSchedule(build: VehicleBuild): ScheduleTemplate {
  const items = GUIDANCE.flatMap(([serviceType, intervalMiles, intervalMonths, isFor]): TemplateItem[] =>
    mayNeed(build, serviceType) && (isFor?.(build) ?? true) ? [{ serviceType, intervalMiles, intervalMonths }] : [],
  );
  return { source: 'general', items };
}
