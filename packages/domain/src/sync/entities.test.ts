import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { SYNC_PROTOCOL } from './endpoints.ts';
import { entities, toOwnerRows } from './entities.ts';
import { editInWords, labelOf, rowInWords } from './field-labels.ts';

const { accidentReport, record, scheduleChoice } = entities;
const lines = (fields) => fields.map(({ label, value }) => `${label} = ${value}`);

it('raises SYNC_PROTOCOL when a schema changes, or an older server would refuse the new values', () => {
  const schemas = Object.entries(entities).map(([name, { schema }]) => [name, z.toJSONSchema(schema)]);
  const fingerprint = createHash('sha256').update(JSON.stringify(schemas)).digest('hex').slice(0, 12);
  expect({ [SYNC_PROTOCOL]: fingerprint }).toMatchInlineSnapshot(`
    {
      "2": "efe546721dc1",
    }
  `);
});

it('says of every field what the owner calls it, or that it is not shown', () => {
  const silent = Object.entries(entities).flatMap(([name, { schema }]) =>
    Object.entries(schema.shape).flatMap(([field, part]) => (labelOf(part) === undefined ? `${name}.${field}` : [])),
  );
  expect(silent).toEqual([]);
});

it("reads a row in the owner's words, without what the app filled in", () => {
  const choice = { serviceType: 'oil_change', intervalDistance: 7500, intervalMonths: 1 };
  expect(lines(rowInWords(scheduleChoice, scheduleChoice.schema.parse(choice)))).toEqual([
    'Service = Oil change',
    'Due every = 7,500 mi',
    'Due every = 1 month',
    'Tracked = Yes',
  ]);
  const report = { occurredAt: '2027-01-06T12:00:00.000Z', lat: 42.3, lng: -83.1, witnesses: [{ name: 'A driver' }] };
  expect(lines(rowInWords(accidentReport, accidentReport.schema.parse(report)))).toEqual([
    expect.stringMatching(/^When = Jan \d, 2027/),
    'Position = 42.30000, -83.10000',
    'Witness: Name = A driver',
    'Status = Draft',
  ]);
});

it('reads an edit in the same words, with what it empties and removes', () => {
  const edit = { 'police/badge': '41', 'witnesses/a/phone': '555-0100', 'witnesses/b': null, description: '' };
  expect(lines(editInWords(accidentReport, edit, { witnesses: [{ id: 'a', name: 'Cyclist' }] }))).toEqual([
    'Police: Badge number = 41',
    'Witness: Phone (Cyclist) = 555-0100',
    'Witness = Removed',
    'What happened = Cleared',
  ]);
  const services = { 'serviceTypes/oil_change': null, 'serviceTypes/A~1C': 'A/C', costCents: 0 };
  expect(lines(editInWords(record, services))).toEqual([
    'Services = Removed Oil change',
    'Services = Added A/C',
    'Cost = $0.00',
  ]);
});

it('reads row by row: an unknown value takes its default, and only a row without one is left out', () => {
  const usual = { date: '2026-03-01', odometer: 100, odometerUnit: 'mi', serviceTypes: ['tires'] };
  const rows = [{}, { source: 'import' }, { notes: 'n'.repeat(3_000) }, { odometerUnit: 'league' }, { odometer: null }];
  const stored = rows.map((fields, at) => ({ id: `${at}`, entity: 'record', fields: { ...usual, ...fields } }));
  expect(toOwnerRows('record', stored).map(({ id, source, notes }) => [id, source, notes.length])).toEqual([
    ['0', 'user', 0],
    ['1', 'user', 0],
    ['2', 'user', 3_000],
  ]);
});
