import type { z } from 'zod';
import { convertDistance, type DistanceUnit } from '../basics/distance.ts';
import type { ScheduleTemplate } from './endpoints.ts';
import type { scheduleChoiceEntity } from './entities.ts';
import { serviceKey } from './service-types.ts';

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

function intervalIn(
  unit: DistanceUnit,
  distance: number | null,
  distanceUnit: DistanceUnit,
  months: number | null,
): ServiceInterval | null {
  if (distance === null && months === null) return null;
  return { distance: distance && convertDistance(distance, distanceUnit, unit), months };
}

/** The template with the owner's choices laid over it. A choice without an interval leaves the template's in force. */
export function scheduleRules(
  template: ScheduleTemplate,
  choices: readonly ScheduleChoice[],
  unit: DistanceUnit,
): ScheduleRule[] {
  const rules = new Map<string, ScheduleRule>();
  for (const { serviceType, intervalMiles, intervalMonths } of template.items) {
    const interval = intervalIn(unit, intervalMiles, 'mi', intervalMonths);
    if (!interval) continue;
    rules.set(serviceKey(serviceType), { serviceType, interval, templateInterval: interval, enabled: true });
  }
  const byName = [...choices].sort((a, b) => a.serviceType.localeCompare(b.serviceType));
  for (const { serviceType, intervalDistance, intervalUnit, intervalMonths, enabled } of byName) {
    const usual = rules.get(serviceKey(serviceType)) ?? { serviceType, templateInterval: null };
    const interval = intervalIn(unit, intervalDistance, intervalUnit, intervalMonths) ?? usual.templateInterval;
    if (interval) rules.set(serviceKey(serviceType), { ...usual, interval, enabled });
  }
  return [...rules.values()];
}
