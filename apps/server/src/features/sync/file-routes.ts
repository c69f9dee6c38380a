import { createHash } from 'node:crypto';
import { endpoints, hasFile, MAX_PHOTO_BYTES } from '@companion/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { writeAccount } from './account-writer.ts';

export function fileRoutes(app: FastifyInstance, context: ServerContext): void {
  serveEndpoint(
    app,
    endpoints.uploadFile,
    ({ accountId, params, body }) => {
      const sha256 = createHash('sha256').update(body).digest('hex');
      // Under the account's lock, so that a delete cannot slip between the check and the insert.
      return writeAccount(context, accountId, async (writer) => {
        const [row] = await writer.byIds([params.id]);
        if (!row?.fields || !hasFile(row)) throw new HttpProblem(404, 'This photo was not found.');
        if (row.fields.sha256 !== sha256 || row.fields.sizeBytes !== body.length) {
          throw new HttpProblem(422, 'The photo did not arrive whole.');
        }
        await writer.db
          .insertInto('ownerFiles')
          .values({ accountId, rowId: row.id, bytes: body })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
    },
    { bodyLimit: MAX_PHOTO_BYTES },
  );

  serveEndpoint(app, endpoints.downloadFile, async ({ accountId, params, reply }) => {
    const file = await context.db
      .selectFrom('ownerFiles')
      .select('bytes')
      .where('accountId', '=', accountId)
      .where('rowId', '=', params.id)
      .executeTakeFirst();
    if (!file) throw new HttpProblem(404, 'This photo was not found, or has not been uploaded yet.');
    reply.type('application/octet-stream');
    return file.bytes;
  });
}
