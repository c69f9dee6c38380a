import { expect, it } from 'vitest';
import { openHistory } from './open-history.ts';
import { planImport } from './plan-import.ts';
import { previewHistory } from './preview.ts';
import { servicesIn } from './services.ts';

const today = '2027-01-01';
const open = (...lines) => openHistory(new TextEncoder().encode(lines.join('\n')));
const read = (lines, answers) => previewHistory(open(...lines), { today }, answers);

it.each([
  ['Coolant flush - declined', []],
  ['Customer declined brake fluid flush and coolant flush', []],
  ['Dealer recommends coolant flush and spark plugs', []],
  ['Oil, coolant and battery checked', []],
  ['Top off coolant & oil', []],
  ['Declined coolant flush, replaced wipers', ['wiper_blades']],
  ['Oil change, no leaks', ['oil_change']],
  ['Oil change, battery tested', ['oil_change']],
  ['Oil change (no charge)', ['oil_change']],
  ['Oil change (next due 48000)', ['oil_change']],
  ['Oil change w/ multi-point inspection', ['oil_change', 'inspection']],
  ['Oil change/tire rotation/brake check', ['oil_change', 'tire_rotation', 'brake_inspection']],
  ['Oil change and both fuel filters', ['oil_change', 'Fuel filter']],
  ['Serpentine belt, rear differential oil, transfer case fluid', ['Drive belt', 'Axle fluid', 'Transfer case fluid']],
  ['HV battery coolant flush', ['Battery coolant']],
  ['Fuel filter housing, drive belt tensioner, timing belt, gear oil, axle seal, battery coolant pump', []],
  ['Checked drive belt and differential fluid', []],
  ['Engine and cabin air filters', ['engine_air_filter', 'cabin_air_filter']],
])('takes %j to mean %j', (text, types) => expect(servicesIn(text)).toEqual(types));

it('lets a description overrule its category, and reads the details of a general service', () => {
  const { records } = read([
    'Date,Odometer,Category,Description,Notes',
    '2024-01-05,100,Oil,Topped up 1 qt,',
    '2024-01-06,200,Tires,Flat repair,',
    '2024-01-07,300,Oil,Synthetic 5W-30,',
    '2024-01-08,400,,30k service,"Oil change, cabin filter"',
  ]);
  expect(records.map(({ serviceTypes }) => serviceTypes)).toEqual([
    ['Topped up 1 qt'],
    ['Flat repair'],
    ['oil_change'],
    ['30k service', 'oil_change', 'cabin_air_filter'],
  ]);
});

it('asks for the date order when one date speaks against the odometer', () => {
  const lines = ['Date,Odometer,Service', '01/05/2024,100,Oil', '03/04/2024,200,Oil', '21/5/2024,300,Oil'];
  expect(read(lines).questions).toHaveLength(1);
  const answered = read(lines, { dateOrder: 'mdy' });
  expect(answered.records.map(({ date }) => date)).toEqual(['2024-01-05', '2024-03-04']);
  expect(answered.problems).toMatchObject([{ line: 4 }]);
});

it('neither merges two vehicles nor drops a row that names none', () => {
  const byModel = [
    'Date,Make,Model,Mileage,Service',
    '2024-01-05,Jeep,Wrangler,100,Oil',
    '2024-01-06,Ram,1500,200,Oil',
  ];
  expect(read(byModel)).toMatchObject({ records: [], questions: [{}] });
  const grouped = [
    'Vehicle,Date,Mileage,Service',
    'Jeep,2024-01-05,1,Oil',
    ',2024-01-06,2,Oil',
    'Ram,2024-01-07,3,Oil',
  ];
  expect(read(grouped, { vehicle: 'Jeep' })).toMatchObject({ records: [{ line: 2 }], problems: [{ line: 3 }] });
});

it('adds up the parts of a cost, or says that it did not', () => {
  const sum = (headings, cells) => read([`Date,Odometer,Service,${headings}`, `2024-01-05,100,Oil,${cells}`]);
  expect(sum('Parts,Labor,Tax', '130,200,4').records[0].costCents).toBe(33_400);
  expect(sum('Parts,Labor', 'Filter,200').records[0].costCents).toBe(20_000);
  expect(sum('Cost,Notes', '1,200.00').problems[0].message).toMatch(/split at a comma/);
  expect(open('Date,Service,Cost,Labor Cost', '2024-01-05,Oil,130,200').remarks[0]).toMatch(/Labor Cost.* not added/);
});

it('asks for an odometer of 0', () => {
  expect(read(['Date,Odometer,Service', '2024-01-05,0,Oil'])).toMatchObject({ records: [], questions: [{}] });
});

it('does not bring back a row whose odometer or services were corrected', () => {
  const sheet = open('Date,Odometer (mi),Service,Cost', '2024-01-05,410000,Oil change,50');
  const saved = {
    date: '2024-01-05',
    odometer: 410_000,
    odometerUnit: 'mi',
    serviceTypes: ['oil_change'],
    costCents: 5_000,
    notes: '',
  };
  const plan = (edit) =>
    planImport(sheet, { vehicle: { odometerUnit: 'mi' }, existing: [{ ...saved, ...edit }], today }, {});
  expect(plan({ odometer: 41_000 }).alreadyThere).toBe(1);
  expect(plan({ serviceTypes: ['oil_change', 'coolant'] }).alreadyThere).toBe(1);
  expect(plan({ serviceTypes: ['coolant'], costCents: 9_000 }).alreadyThere).toBe(0);
});
