import { localDay, type recallEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const recallCalls: StandInCalls<typeof recallEndpoints> = {
  checkRecalls: ({ world, account, params }) => ({
    checked: true,
    dataAsOf: localDay(world.now()),
    sample: true,
    recalls: [
      {
        id: `${account.vehicle(params.id).id}:SAMPLE-01`,
        campaignCode: 'SAMPLE-01',
        title: 'Fuel pump may stop',
        reportedOn: '2026-03-02',
        defect: 'A relay for the fuel pump may fail.',
        risk: 'The engine may stall without warning.',
        remedy: 'A dealer will replace the relay, free of charge.',
        partsAvailable: false,
        status: 'open',
        match: 'vin',
        doNotDrive: false,
        parkOutside: false,
        sample: true,
      },
    ],
  }),
};
