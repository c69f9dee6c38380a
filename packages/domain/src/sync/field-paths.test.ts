import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { entities } from './entities.ts';
import { changedFields, editBetween, joinEdits, withEdit } from './field-paths.ts';
import { judgeFields } from './judge-change.ts';
import { readFields } from './read-fields.ts';

const { accidentReport: rules, record } = entities;
const occurredAt = '2026-03-01T10:00:00Z';
const oilChange = { date: '2026-03-01', odometer: 100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const SEEDED = { seed: 7, numRuns: 300 };

const text = fc.constantFrom('', 'a', 'b');
const person = fc.record({ id: fc.constantFrom('p', 'q', 'r'), name: text, phone: text });
const reports = fc
  .record({
    description: text,
    police: fc.record({ officer: text, badge: text }),
    witnesses: fc.uniqueArray(person, { selector: ({ id }) => id }),
    repairShop: fc.option(fc.record({ name: text, address: text })),
  })
  .map((fields) => rules.schema.parse({ occurredAt, ...fields }));
const inOrder = (report) => ({ ...report, witnesses: report.witnesses.toSorted((a, b) => a.id.localeCompare(b.id)) });

it('turns any report into any other, in one edit or in two joined', () => {
  const property = fc.property(reports, reports, reports, (first, second, third) => {
    const [one, two] = [editBetween(rules, first, second), editBetween(rules, second, third)];
    expect(inOrder(judgeFields(rules, one, first).fields)).toEqual(inOrder(second));
    expect(inOrder(withEdit(rules, first, joinEdits(one, two)))).toEqual(inOrder(third));
  });
  fc.assert(property, SEEDED);
});

it('keeps unknown keys at every depth through any edit', () => {
  const property = fc.property(reports, reports, (before, after) => {
    const witnesses = before.witnesses.map((witness) => ({ ...witness, email: witness.id }));
    const stored = { ...before, claim: { number: 1 }, police: { ...before.police, station: 'North' }, witnesses };
    const { fields } = judgeFields(rules, editBetween(rules, before, after), stored);
    expect(fields).toMatchObject({ claim: { number: 1 }, police: { station: 'North' } });
    const stayed = witnesses.filter(({ id }) => after.witnesses.some((witness) => witness.id === id));
    expect(fields.witnesses.flatMap(({ email }) => email ?? [])).toEqual(stayed.map(({ id }) => id));
  });
  fc.assert(property, SEEDED);
});

it("carries any of an owner's service names as a member", () => {
  const names = fc.oneof(
    fc.constantFrom('A/C', '~1', 'a.b', '__proto__', 'constructor'),
    fc.stringMatching(/^\S{1,9}$/),
  );
  const property = fc.property(names, (name) => {
    const added = judgeFields(record, changedFields(oilChange, { serviceTypes: ['oil_change', name] }), oilChange);
    expect(added.fields.serviceTypes).toEqual(['oil_change', name]);
    const removed = judgeFields(record, changedFields(added.fields, oilChange), added.fields);
    expect(removed.fields.serviceTypes).toEqual(['oil_change']);
  });
  fc.assert(property, SEEDED);
});

it('gives people stored without ids the same ones everywhere, and never the id of another', () => {
  const stored = { occurredAt, witnesses: [{ name: 'A' }, { name: 'B' }, { name: 'B' }] };
  const ids = readFields(rules, stored).witnesses.map(({ id }) => id);
  expect(new Set(ids).size).toBe(3);
  const named = judgeFields(rules, { [`witnesses/${ids[1]}/name`]: 'C' }, stored).fields;
  const phoned = judgeFields(rules, { [`witnesses/${ids[1]}/phone`]: '1' }, named).fields;
  expect(phoned.witnesses).toMatchObject([{ name: 'A' }, { name: 'C', phone: '1' }, { name: 'B', phone: '' }]);
  const withoutFirst = { occurredAt, witnesses: stored.witnesses.slice(1) };
  expect(judgeFields(rules, { [`witnesses/${ids[0]}/phone`]: '1' }, withoutFirst).refusal).toEqual({
    reason: 'deleted',
    detail: 'This witness was removed on another device.',
  });
});

it('swaps a repair shop whole, so that two choices never mix', () => {
  const before = rules.schema.parse({ occurredAt, repairShop: { name: 'North', address: 'Main St' } });
  const edit = editBetween(rules, before, { ...before, repairShop: { ...before.repairShop, name: 'South' } });
  const stored = { ...before, repairShop: { name: 'East', address: 'Elm St', email: 'east@example.com' } };
  expect(judgeFields(rules, edit, stored).fields.repairShop).toEqual({ ...before.repairShop, name: 'South' });
});

it.each([
  [{ witnesses: [], 'witnesses/a': { id: 'a' } }],
  [{ 'police/station': 'North' }],
  [{ 'description/length': 1 }],
  [{ 'police/__proto__': { badge: '1' } }],
  [{ 'repairShop/name': 'South' }],
  [{ 'witnesses/a': 'A name' }],
  [{ 'witnesses/a': { id: 'b' } }],
  [{ 'police/badge': 'x'.repeat(301) }],
  [Object.fromEntries(Array.from({ length: 201 }, (_, at) => [`witnesses/w${at}`, null]))],
])('refuses a malformed edit (%#)', (edit) => {
  expect(judgeFields(rules, edit, { occurredAt }).refusal?.reason).toBe('invalid');
});
