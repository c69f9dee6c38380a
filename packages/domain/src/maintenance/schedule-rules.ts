import type { z } from 'zod';
import { convertDistance, type DistanceUnit } from '../basics/distance.ts';
import type { VehicleBuild } from '../vehicles/build.ts';
import type { ScheduleTemplate } from './endpoints.ts';
import type { scheduleChoiceEntity } from './entities.ts';
import { generalSchedule } from './general-schedule.ts';
import { fixedServiceOf, mayNeed, serviceKey, type FixedServiceType } from './service-types.ts';

export type ScheduleChoice = z.output<typeof scheduleChoiceEntity.schema>;

/** Whichever comes first. The distance is in the vehicle's unit, and at least one of the two is set. */
export interface ServiceInterval {
  distance: number | null;
  months: number | null;
}

export interface ScheduleRule {
  serviceType: string;
  interval: ServiceInterval;
  /** What the template says; null for an item of the owner's own. */
  templateInterval: ServiceInterval | null;
  enabled: boolean;
}

/** An item that the owner tracks under one of these names takes the place of the template's. */
const OTHER_NAMES = new Map<string, FixedServiceType>([
  ['differential fluid', 'Axle fluid'],
  ['serpentine belt', 'Drive belt'],
]);

function intervalIn(
  unit: DistanceUnit,
  distance: number | null,
  distanceUnit: DistanceUnit,
  months: number | null,
): ServiceInterval | null {
  if (distance === null && months === null) return null;
  return { distance: distance && convertDistance(distance, distanceUnit, unit), months };
}

/** The template for a vehicle as it is now, from whatever the server last said. With no powertrain, it is a gasoline one's. */
export function templateFor(build: VehicleBuild, served: Partial<ScheduleTemplate> = {}): ScheduleTemplate {
  const asServed = served.source === 'maker' ? served.items : undefined;
  const fromMaker = served.makerItemsByPowertrain?.[build.powertrain ?? 'gasoline'] ?? asServed ?? [];
  const items = fromMaker.filter(({ serviceType }) => mayNeed(build, serviceType));
  return items.length > 0 ? { source: 'maker', items } : generalSchedule(build);
}

/**
 * The template with the owner's choices laid over it. A choice without an interval leaves the template's in force, and
 * one for a service that the vehicle cannot need is passed over.
 */
export function scheduleRules(
  template: ScheduleTemplate,
  choices: readonly ScheduleChoice[],
  vehicle: VehicleBuild & { odometerUnit: DistanceUnit },
): ScheduleRule[] {
  const unit = vehicle.odometerUnit;
  const rules = new Map<string, ScheduleRule>();
  for (const { serviceType, intervalMiles, intervalMonths } of template.items) {
    const interval = intervalIn(unit, intervalMiles, 'mi', intervalMonths);
    if (!interval) continue;
    rules.set(serviceKey(serviceType), { serviceType, interval, templateInterval: interval, enabled: true });
  }
  const byName = choices
    .filter(({ serviceType }) => mayNeed(vehicle, serviceType))
    .sort((a, b) => a.serviceType.localeCompare(b.serviceType));
  for (const { serviceType, intervalDistance, intervalUnit, intervalMonths, enabled } of byName) {
    const usual = rules.get(serviceKey(serviceType)) ?? {
      serviceType: fixedServiceOf(serviceType) ?? serviceType,
      templateInterval: null,
    };
    const interval = intervalIn(unit, intervalDistance, intervalUnit, intervalMonths) ?? usual.templateInterval;
    if (interval) rules.set(serviceKey(serviceType), { ...usual, interval, enabled });
  }
  for (const [name, fixed] of OTHER_NAMES) {
    if (rules.get(name)?.enabled && rules.get(serviceKey(fixed))?.templateInterval) rules.delete(serviceKey(fixed));
  }
  return [...rules.values()];
}
