import type { z } from 'zod';
import { accidentPhotoEntity, accidentReportEntity } from '../accident/entities.ts';
import { driverEntity } from '../accounts/driver.ts';
import { bookingEntity } from '../bookings/entities.ts';
import { insuranceCardEntity, insurancePolicyEntity } from '../insurance/entities.ts';
import { receiptPhotoEntity, recordEntity, scheduleChoiceEntity } from '../maintenance/entities.ts';
import { roadsideRequestEntity } from '../roadside/entities.ts';
import { readingEntity, vehicleEntity } from '../vehicles/entities.ts';
import type { EntityRules } from './define-entity.ts';

/** Everything that an owner keeps, parents before children. The names are stored, so they never change. */
export const entities = {
  driver: driverEntity,
  vehicle: vehicleEntity,
  reading: readingEntity,
  record: recordEntity,
  receiptPhoto: receiptPhotoEntity,
  scheduleChoice: scheduleChoiceEntity,
  booking: bookingEntity,
  insurancePolicy: insurancePolicyEntity,
  insuranceCard: insuranceCardEntity,
  roadsideRequest: roadsideRequestEntity,
  accidentReport: accidentReportEntity,
  accidentPhoto: accidentPhotoEntity,
};

export type EntityName = keyof typeof entities;

export type Fields<Name extends EntityName> = z.output<(typeof entities)[Name]['schema']>;
export type NewFields<Name extends EntityName> = z.input<(typeof entities)[Name]['schema']>;

/** A live row, as features use it. */
export type OwnerRow<Name extends EntityName> = Fields<Name> & { id: string; parentId: string | null };

const rulesByName = new Map<string, EntityRules>(Object.entries(entities));

/** Undefined for an entity that a later release added. */
export function rulesOf(name: EntityName): EntityRules;
export function rulesOf(name: string): EntityRules | undefined;
export function rulesOf(name: string): EntityRules | undefined {
  return rulesByName.get(name);
}

/** A sort order that puts every parent before its children. */
export function parentsFirst(a: { entity: string }, b: { entity: string }): number {
  return depthOf(a.entity) - depthOf(b.entity);
}

/** 0 for what belongs to the account alone. An entity from a later release comes last. */
export function depthOf(entity: string): number {
  const parent = rulesOf(entity)?.parent;
  if (parent === undefined) return Number.MAX_SAFE_INTEGER;
  return parent === null ? 0 : depthOf(parent) + 1;
}

export function toOwnerRow<Name extends EntityName>(
  entity: Name,
  stored: { id: string; parentId: string | null; fields: unknown },
): OwnerRow<Name> {
  const fields = entities[entity].schema.parse(stored.fields) as Fields<Name>;
  return { ...fields, id: stored.id, parentId: stored.parentId };
}
