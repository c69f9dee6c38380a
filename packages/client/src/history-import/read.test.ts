import { describe, expect, it } from 'vitest';
import { MAX_HISTORY_BYTES, openHistory, previewHistory, type Answers } from './index.ts';
import { serviceMatcher } from './services.ts';

const VIN = '1C4RJFBGXGC300123';

function read(file: string | Uint8Array, answers?: Answers) {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  return previewHistory(openHistory(bytes), { today: '2026-03-02', vin: VIN }, answers);
}

const table = (...rows: string[]) => ['Date;Odometer;Service;Cost', ...rows].join('\n');
const dated = (...dates: string[]) => table(...dates.map((date) => `${date};100;Oil change;5`));
const datesOf = (file: string, answers?: Answers) => read(file, answers).records.map(({ date }) => date);

describe('a spreadsheet', () => {
  it.each([
    ['plain', 'Date,Odometer (km),Service,Cost,Shop\n2024-03-14,41200,Oil change,1204.5,"Hill, Dale"'],
    [
      'a title, CR and semicolons',
      'Log;;\r;;\rDATUM;Km;Work done;Price;Garage\r14.03.2024;41.200;oil change;1.204,50 €;Hill, Dale\r;;;;',
    ],
    [
      'spaces before quotes',
      'Date, Odo, Service, Total, Vendor\n3/14/24, "41,200 km", Oil change, "$1,204.50", "Hill, Dale"\n',
    ],
    [
      'tabs, units and a total',
      '\ufeffShop\tCost\tJob\tMileage\tDate\n\t$\t\tkm\t\nHill, Dale\t1204.499999\tOil change\t41200.0\t14-Mar-24\nTotal\t1204.5\t\t\t',
    ],
    [
      'parts and labor',
      'sep=|\nDate|Odometer_km|Type|Parts cost|Labor cost|Where\n45365|4.1200E+04|Oil change|1200|4.50|Hill, Dale',
    ],
  ])('reads the same with %s', (_, file) => {
    expect(read(file)).toMatchObject({
      records: [
        {
          date: '2024-03-14',
          odometer: 41_200,
          odometerUnit: 'km',
          serviceTypes: ['oil_change'],
          costCents: 120_450,
          performedBy: 'Hill, Dale',
          notes: '',
        },
      ],
      questions: [],
      problems: [],
    });
  });

  it('names each bad row by its line, and keeps the good ones', () => {
    const { records, problems } = read(
      table(
        '2024-01-01;100;"Oil change\nand wipers";5.25',
        '2024-02-30;100;Oil;5',
        '2030-01-01;100;Oil;5',
        '2024-01-01;4.12E+04;Oil;5',
        '2024-01-01;1000000;Oil;5',
        '2024-01-01;100;Oil;-5',
        '2024-01-01;100;Oil;12.345',
        '2024-01-01;100;;5',
        '2024-01-01;100;Oil;wipers;5',
        ';100;Total brake job;5',
        '2024-01-01;100;"Oil;5',
      ),
    );
    expect(records).toHaveLength(1);
    const causes = [
      'a date',
      'future',
      '4.12E+04',
      '999,999',
      '-5',
      'thousands',
      'what was done',
      'more cells',
      'no date',
      'quotation',
    ];
    expect(problems).toEqual(causes.map((cause, at) => ({ line: at + 4, message: expect.stringContaining(cause) })));
  });

  it.each([
    ['', 'empty'],
    [table(), 'no service records'],
    ['##Expense\nDate,Type of expense,Notes\n2024-01-01,Parking,Airport', 'no service records'],
    ['##Service\nWhen?,Que\n2024-01-01,Oil', 'No header row'],
    ['a,b\n1,2', 'No header row'],
    ['Date,Odometer,FuelConsumed,Cost,Notes\n2024-01-01,1,1,1,x', 'fuel log'],
    ['Date,Cost,Price,Service\n2024-01-01,1,2,Oil', 'Both "Cost" and "Price"'],
    [Uint8Array.of(0x44, 0xfc, 0x44), 'UTF-8'],
    [new Uint8Array(MAX_HISTORY_BYTES + 1), '16 MB'],
    [table('2024-01-01;1;Oil;1\n'.repeat(10_001)), '10,000 records'],
    [table('\n'.repeat(100_001)), '100,000 rows'],
  ])('refuses whole file %# and says why', (file, cause) => {
    expect(read(file)).toEqual({
      records: [],
      questions: [],
      problems: [{ line: null, message: expect.stringContaining(cause) }],
    });
  });
});

describe('dates', () => {
  it.each(['2024/3/4', '20240304', '2024-03-04T23:30:00-10:00', 'Monday, March 4th, 2024', '4 Mar 2024 1:05 PM'])(
    'reads %s as the day written',
    (date) => expect(datesOf(dated(date))).toEqual(['2024-03-04']),
  );

  it("takes the order from the file's other dates", () => {
    expect(datesOf(dated('3/4/2024', '13/4/2024'))).toEqual(['2024-04-03', '2024-04-13']);
    expect(datesOf(dated('3/4/2024', '4/13/2024'))).toEqual(['2024-03-04', '2024-04-13']);
  });

  it.each([[['3/4/2024']], [['24.03.22']], [['13/4/2024', '4/13/2024']]])(
    'asks about %j, and guesses none',
    (dates) => {
      expect(read(dated(...dates))).toMatchObject({ records: [], questions: [{ kind: 'dateOrder' }], problems: [] });
    },
  );

  it('names a date that the answer rules out', () => {
    expect(read(dated('13/4/2024', '4/13/2024'), { dateOrder: 'dmy' })).toMatchObject({
      records: [{ date: '2024-04-13', line: 2 }],
      problems: [{ line: 3 }],
    });
  });
});

describe('questions', () => {
  it('asks for a missing odometer, and takes a figure or leaves the row out', () => {
    const file = table('2024-01-01;;Oil;5', '2024-01-02;n/a;Oil;');
    expect(read(file)).toMatchObject({ records: [], questions: [{ line: 2 }, { line: 3 }] });
    expect(read(file, { odometers: { 2: null, 3: 900 } }).records).toMatchObject([{ odometer: 900, costCents: null }]);
  });

  it('asks which vehicle, unless a VIN tells', () => {
    const fleet = (...names: string[]) =>
      ['Vehicle,Date,Miles,Service', ...names.map((name, at) => `${name},2024-01-01,${at},Oil`)].join('\n');
    expect(read(fleet('Van', 'Jeep'))).toMatchObject({ records: [], questions: [{ kind: 'vehicle' }] });
    expect(read(fleet('Van', 'Jeep'), { vehicle: 'Jeep' }).records).toMatchObject([{ odometer: 1 }]);
    expect(read(fleet('1D7RB1GP5BS500100', VIN))).toMatchObject({ records: [{ odometer: 1 }], questions: [] });
    expect(read(fleet('1D7RB1GP5BS500100'))).toMatchObject({ records: [], questions: [{ kind: 'vehicle' }] });
  });
});

describe('other apps', () => {
  it("joins Drivvo's rows into visits, after a section that is not valid CSV", () => {
    const file = `##Refuelling
"Odometer (mi)","Date","Full" 2,"Notes
##Service
"Odometer (mi)","Date","Total cost","Type of service","Local service","Notes"
"900","2024-05-01 09:00:00","10.125","Labor","Hill","Squeak"
"900","2024-05-01 09:00:00","80","Brake Pad","Hill","Squeak"
"0","2024-06-01 09:00:00","5","Battery","",""`;
    expect(read(file)).toMatchObject({
      records: [
        { odometerUnit: 'mi', costCents: 9_013, serviceTypes: ['brake_service'], notes: 'Labor, Brake Pad\nSqueak' },
      ],
      questions: [{ kind: 'odometer', line: 7 }],
      problems: [],
    });
  });

  it("takes Fuelio's unit and date order, and only its work", () => {
    const file = `"## Vehicle"
"Name","DistUnit","ImportCSVDateFormat"
"Car","0","dd.MM.yyyy"
"## CostCategories"
"CostTypeID","Name"
"40","Repairs"
"41","Snacks"
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Cost","isTemplate","isIncome"
"Door seal","03.04.2024","500","40","9.5","0","0"
"Coffee","03.04.2024","500","41","2","0","0"
"Oil change","03.04.2024","0","1","0","1","0"
"Sold old tires","03.04.2024","500","2","50","0","1"`;
    expect(read(file)).toMatchObject({
      records: [{ date: '2024-04-03', odometerUnit: 'km', serviceTypes: ['Door seal'], costCents: 950 }],
      questions: [],
      problems: [],
    });
  });
});

describe('free text', () => {
  it.each([
    ['LOF + rotate tyres', ['oil_change', 'tire_rotation']],
    ['Cabin air filter, air filter', ['cabin_air_filter', 'engine_air_filter']],
    ['Transmission oil change', ['transmission_fluid']],
    ['Checked oil and coolant, replaced wipers', ['wiper_blades']],
    ['Oil change; declined brake pads and new tires', ['oil_change']],
    ['Oil change and 27-point inspection', ['oil_change', 'inspection']],
    ['Inspected brakes', ['brake_inspection']],
    ['4 new tires with alignment', ['tires', 'alignment']],
  ])('matches and keeps "%s"', (text, serviceTypes) => {
    expect(serviceMatcher([])(text)).toEqual({ serviceTypes, kept: text });
  });

  it.each([
    'Oil leak',
    'Oil pan gasket',
    'Key fob battery',
    'Battery test',
    'Coolant top-up',
    'Tire repair',
    'Gear oil',
  ])('resets no schedule item for "%s"', (text) => expect(serviceMatcher([])(text).serviceTypes).toEqual([text]));

  it("prefers the owner's own name for a service", () => {
    expect(serviceMatcher(['Snowblower oil'])('snowblower OIL').serviceTypes).toEqual(['Snowblower oil']);
  });
});
