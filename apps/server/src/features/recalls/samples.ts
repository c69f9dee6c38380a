import type { Recall } from '@companion/domain';

type SampleRecall = Omit<Recall, 'id'>;

// Made up. NHTSA's campaign numbers start with a year, so these codes are no real ones.
const OPEN = {
  status: 'open',
  partsAvailable: true,
  match: 'vin',
  doNotDrive: false,
  parkOutside: false,
  sample: true,
} as const;

const FUEL_PUMP: SampleRecall = {
  ...OPEN,
  campaignCode: 'SAMPLE-01',
  title: 'Fuel pump may fail',
  reportedOn: '2026-03-12',
  defect: 'A relay in the fuel pump circuit may wear early and stop the pump.',
  risk: 'The engine can stall without warning, which increases the risk of a crash.',
  remedy: 'A dealer will replace the relay, free of charge. The repair takes about an hour.',
};

const CAMERA: SampleRecall = {
  ...OPEN,
  partsAvailable: false,
  campaignCode: 'SAMPLE-02',
  title: 'Rear camera image may not appear',
  reportedOn: '2026-09-24',
  defect: 'Water can enter the rear camera, and the screen may then stay blank in reverse.',
  risk: 'Less of the area behind the vehicle can be seen, which increases the risk of a crash.',
  remedy: 'A dealer will fit a sealed camera, free of charge, once the part is available.',
};

const SEAT_BELT: SampleRecall = {
  ...OPEN,
  status: 'remedied',
  campaignCode: 'SAMPLE-03',
  title: 'Seat belt anchor may be loose',
  reportedOn: '2023-05-18',
  defect: 'The bolt that holds a second-row seat belt to the floor may not have been fully tightened.',
  risk: 'The belt may not hold a passenger in a crash.',
  remedy: 'A dealer will inspect and tighten the bolt, free of charge.',
};

const AIR_BAG: SampleRecall = {
  ...OPEN,
  doNotDrive: true,
  campaignCode: 'SAMPLE-04',
  title: "Driver's air bag inflator may rupture",
  reportedOn: '2024-11-07',
  defect: "After years of heat and humidity, the driver's air bag inflator may burst when the air bag deploys.",
  risk: 'Metal fragments can strike the driver or passengers and cause serious injury or death.',
  remedy: 'Do not drive the vehicle. Have it towed to a dealer, who will replace the inflator free of charge.',
};

const BATTERY: SampleRecall = {
  ...OPEN,
  parkOutside: true,
  campaignCode: 'SAMPLE-05',
  title: 'High-voltage battery may catch fire',
  reportedOn: '2026-06-04',
  defect: 'A damaged cell in the high-voltage battery may overheat, even with the vehicle switched off.',
  risk: 'A fire can start while the vehicle is parked or driven.',
  remedy:
    'Park outside, away from buildings, and do not charge. A dealer will test the battery and replace it if needed, free of charge.',
};

const SOFTWARE: SampleRecall = {
  ...OPEN,
  status: 'remedy_not_available',
  partsAvailable: false,
  campaignCode: 'SAMPLE-06',
  title: 'Stability control may switch off',
  reportedOn: '2026-11-19',
  defect: 'A software fault can switch off stability control without lighting its warning lamp.',
  risk: 'The vehicle may skid when the driver expects help, which increases the risk of a crash.',
  remedy: 'The repair is still being developed. Owners will be told by mail when it is ready.',
};

export const SAMPLE_VEHICLES: { vin: string; vehicle: string; shows: string; recalls: SampleRecall[] }[] = [
  {
    vin: '1C4RJFBG2KC000102',
    vehicle: '2019 Jeep Grand Cherokee',
    shows: 'An open recall',
    recalls: [FUEL_PUMP, SEAT_BELT],
  },
  { vin: '2C4RC1BG7LR000103', vehicle: '2020 Chrysler Pacifica', shows: 'Parts not yet available', recalls: [CAMERA] },
  { vin: '2C3CDXBG9DH000105', vehicle: '2013 Dodge Charger', shows: 'Do not drive', recalls: [AIR_BAG, FUEL_PUMP] },
  { vin: '1C4JJXP62NW000106', vehicle: '2022 Jeep Wrangler', shows: 'Park outside', recalls: [BATTERY] },
  { vin: '1C4HJXDG0MW000101', vehicle: '2021 Jeep Wrangler', shows: 'No remedy yet', recalls: [SOFTWARE] },
  { vin: '1C6SRFFT6MN000104', vehicle: '2021 Ram 1500', shows: 'A remedied recall', recalls: [SEAT_BELT] },
  { vin: 'ZASPAKBN5L7000107', vehicle: '2020 Alfa Romeo Stelvio', shows: 'No recalls', recalls: [] },
];

/** Undefined for any VIN but a sample one. */
export function sampleRecallsOf(vin: string): Recall[] | undefined {
  const sample = SAMPLE_VEHICLES.find((candidate) => candidate.vin === vin);
  return sample?.recalls.map((recall) => ({ ...recall, id: `${vin}-${recall.campaignCode}` }));
}
