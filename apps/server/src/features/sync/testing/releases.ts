import * as client from '@companion/client';
import * as testing from '@companion/client/testing';
import * as domain from '@companion/domain';
import { vi } from 'vitest';
import { z } from 'zod';
import { buildServer } from '../../../app.ts';

/** One release's code, phone and server alike. */
export interface Release {
  domain: typeof domain;
  client: typeof client;
  testing: typeof testing;
  buildServer: typeof buildServer;
}

export const TODAY: Release = { domain, client, testing, buildServer };

/** New fields at every depth, new values, a wider limit, and new entities, one of them below a photo. */
function growSchemas({ entities, memberList, photoFields }: typeof domain): void {
  const text = z.string().default('');
  const grow = (entity: domain.EntityRules, fields: z.ZodRawShape): void => {
    entity.schema = entity.schema.extend(fields);
  };
  const { record, vehicle, accidentReport, roadsideRequest } = entities;
  grow(vehicle, { engine: text });
  grow(record, {
    odometer: record.schema.shape.odometer.nullable(),
    notes: z.string().max(5_000).default(''),
    source: z.enum(['user', 'dealer', 'import']).default('user'),
    mechanic: text,
  });
  grow(accidentReport, {
    otherParty: accidentReport.schema.shape.otherParty.unwrap().extend({ email: text }).prefault({}),
    witnesses: memberList(z.object({ name: text, phone: text, email: text }), 10),
    status: z.enum(['draft', 'complete', 'settled']).default('draft'),
  });
  grow(roadsideRequest, { type: z.enum([...roadsideRequest.schema.shape.type.options, 'charge']) });
  Object.assign(entities, {
    paper: { label: 'Paper', parent: 'vehicle', schema: z.object({ title: text }), maxPerParent: 100 },
    paperPhoto: { label: 'Paper photo', parent: 'paper', schema: z.object(photoFields), maxPerParent: 100 },
    photoNote: { label: 'Photo note', parent: 'receiptPhoto', schema: z.object({ title: text }), maxPerParent: 100 },
  });
}

/** Loads the code a second time, as an invented later release. `constants` replaces some of the domain's. */
export async function loadLaterRelease(constants: object = {}): Promise<Release> {
  vi.resetModules();
  vi.doMock('@companion/domain', async (original) => {
    const later = await original<typeof domain>();
    growSchemas(later);
    return { ...later, SYNC_PROTOCOL: later.SYNC_PROTOCOL + 1, ...constants };
  });
  return {
    domain: await import('@companion/domain'),
    client: await import('@companion/client'),
    testing: await import('@companion/client/testing'),
    buildServer: (await import('../../../app.ts')).buildServer,
  };
}

/** A release's API over any transport, with the replies read and the failures raised as that release would. */
export function apiOf({ client: own, domain: { endpoints } }: Release, transport: client.Transport): client.Api {
  const asRead: client.Transport = async (name, input, token) => {
    const reply = await transport(name, input, token).catch((error: unknown) => {
      throw error instanceof client.CallFailure ? new own.CallFailure(error.kind, error.message, error.status) : error;
    });
    return endpoints[name].reply.parse(reply);
  };
  return own.createApi(asRead, { token: () => null });
}
