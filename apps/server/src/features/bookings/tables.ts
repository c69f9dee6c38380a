import type { BookingStatus } from '@companion/domain';
import type { ColumnDefinitionBuilder } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';

/**
 * A booking's place in a dealer's diary. It changes only with the owner's row, in one transaction, and outlives that
 * row when the vehicle is deleted, so it says nothing of the owner or the vehicle.
 */
export interface DiaryEntry {
  /** The desk's name for the booking. `bookingId` comes from a phone, and is unique only within its account. */
  id: string;
  accountId: string;
  bookingId: string;
  vehicleId: string;
  dealerId: string;
  slotStart: string;
  status: BookingStatus;
}

declare module '../../db/tables.ts' {
  interface Tables {
    diary: DiaryEntry;
    deskKeys: { dealerId: string; keyHash: string; epoch: string };
  }
}

const notNull = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

const DIARY_INDEXES = {
  diaryByDealer: ['dealerId', 'slotStart', 'id'],
  diaryByStatus: ['dealerId', 'status', 'slotStart', 'id'],
  diaryByAccount: ['accountId', 'slotStart'],
};

export const bookingMigrations: SchemaChanges = {
  '0007-bookings': async ({ schema }) => {
    await schema
      .createTable('diary')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('bookingId', 'text', notNull)
      .addColumn('vehicleId', 'text', notNull)
      .addColumn('dealerId', 'text', notNull)
      .addColumn('slotStart', 'text', notNull)
      .addColumn('status', 'text', notNull)
      .addUniqueConstraint('diaryBooking', ['accountId', 'bookingId'])
      .execute();
    for (const [name, columns] of Object.entries(DIARY_INDEXES)) {
      await schema.createIndex(name).on('diary').columns(columns).execute();
    }
    await schema
      .createTable('deskKeys')
      .addColumn('dealerId', 'text', (column) => column.primaryKey())
      .addColumn('keyHash', 'text', (column) => column.notNull().unique())
      .addColumn('epoch', 'text', notNull)
      .execute();
  },
};
