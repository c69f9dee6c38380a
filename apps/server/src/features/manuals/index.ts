import { Readable } from 'node:stream';
import { endpoints, formatCount, formatFileSize } from '@companion/domain';
import type { ServerContext, ServerFeature } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { ImportFile } from '../../imports/index.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { importManuals } from './import-manuals.ts';
import { findContent, listManuals } from './library.ts';
import { manualMigrations } from './tables.ts';

async function runImport(context: ServerContext, path: string): Promise<void> {
  const { rowCount, pdfs, unknownModels } = await importManuals(context, new ImportFile(path, console.error));
  const size = formatFileSize(pdfs.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  console.log(`Imported manuals. Rows: ${formatCount(rowCount)}. PDFs: ${formatCount(pdfs.length)} (${size}).`);
  if (unknownModels.length > 0)
    console.log(['The VIN data has no model for these names:', ...unknownModels].join('\n  '));
}

export const manualsFeature: ServerFeature = {
  migrations: manualMigrations,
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
  commands({ imports, withContext }) {
    imports
      .command('manuals')
      .description("load the maker's manuals")
      .argument('<file>', 'a CSV file with make, model, years, title and file, which is the path of a PDF')
      .action((path: string) => withContext((context) => runImport(context, path)));
  },
};
