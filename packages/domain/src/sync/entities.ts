import type { z } from 'zod';
import { accidentPhotoEntity, accidentReportEntity } from '../accident/entities.ts';
import { driverEntity } from '../accounts/driver.ts';
import { bookingEntity } from '../bookings/entities.ts';
import { insuranceCardEntity, insurancePolicyEntity } from '../insurance/entities.ts';
import { receiptPhotoEntity, recordEntity, scheduleChoiceEntity } from '../maintenance/entities.ts';
import { roadsideRequestEntity } from '../roadside/entities.ts';
import { readingEntity, vehicleEntity } from '../vehicles/entities.ts';
import type { EntityRules } from './define-entity.ts';
import type { SyncedRow } from './endpoints.ts';
import { readFields } from './read-fields.ts';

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

/** Undefined for an entity that a later release added. */
export function rulesOf(name: EntityName): EntityRules;
export function rulesOf(name: string): EntityRules | undefined;
export function rulesOf(name: string): EntityRules | undefined {
  return Object.hasOwn(entities, name) ? entities[name as EntityName] : undefined;
}

/** Told from the row and not from its entity, so that the photos of a later release's entities travel too. */
export function hasFile({ fields }: Pick<SyncedRow, 'fields'>): boolean {
  return typeof fields?.sha256 === 'string';
}

/** The live rows of an entity, without any that only a later release can read. */
export function toOwnerRows<Name extends EntityName>(
  entity: Name,
  stored: Omit<SyncedRow, 'version'>[],
): OwnerRow<Name>[] {
  return stored.flatMap((row) => {
    const fields = row.entity === entity && (readFields(rulesOf(entity), row.fields) as Fields<Name> | null);
    return fields ? [{ ...fields, id: row.id, parentId: row.parentId }] : [];
  });
}
