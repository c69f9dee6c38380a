import { Readable } from 'node:stream';
import { endpoints } from '@companion/domain';
import type { ServerFeature } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { findContent, listManuals } from './library.ts';

export const manualsFeature: ServerFeature = {
  routes(app, context) {
    serveEndpoint(app, endpoints.listManuals, async ({ accountId, params }) => ({
      manuals: await listManuals(context, await requireVehicle(context.db, accountId, params.id)),
    }));

    serveEndpoint(app, endpoints.readManual, async ({ params, query: { offset, length }, reply }) => {
      const content = await findContent(context, params.id);
      if (!content)
        throw new HttpProblem(404, 'This manual is no longer offered. Open Manuals again for the new list.');
      if (offset >= content.sizeBytes) throw new HttpProblem(416, 'The offset is past the end of the manual.');
      const end = Math.min(offset + length, content.sizeBytes);
      reply.type('application/pdf').header('content-length', end - offset);
      // The contract's type is what the caller receives. Fastify sends a stream as the same bytes.
      return Readable.from(content.read(offset, end), { objectMode: false }) as unknown as Uint8Array;
    });
  },
};
