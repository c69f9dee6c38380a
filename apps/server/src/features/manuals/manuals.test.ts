import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readFile, truncate, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MAX_MANUAL_BYTES } from '@companion/domain';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { ImportFile } from '../../imports/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { realProfile, serverForTest } from '../../testing/server-for-test.ts';
import { importManuals } from './import-manuals.ts';
import { findContent, listManuals } from './library.ts';
import { drawSamples } from './samples.ts';

const HEADER = 'make,model,years,title,file';
let server, owner, log;

const pathOf = (name) => join(server.context.settings.DATA_DIR, name);
const pdfOf = (size) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size), Buffer.from('\n%%EOF\n')]);
const idOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const manualsOf = (make, model, year, { context } = server) =>
  listManuals(context, { id: randomUUID(), make, model, year });
const titlesOf = async (...vehicle) => (await manualsOf(...vehicle)).map(({ title }) => title);

async function save(name, content) {
  await mkdir(dirname(pathOf(name)), { recursive: true });
  await writeFile(pathOf(name), content);
  return content;
}

async function load(...lines) {
  await save('manuals.csv', lines.join('\n'));
  log = [];
  return importManuals(server.context, new ImportFile(pathOf('manuals.csv'), (line) => log.push(line)));
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInAsGuest();
  for (const name of ['a.pdf', 'b.pdf', 'more/c.pdf']) await save(name, pdfOf(100));
});
afterAll(() => server.close());

it('draws the same samples at any time, and offers none in real mode', async () => {
  const [sample] = await drawSamples();
  vi.setSystemTime('2031-05-05');
  const [later] = await drawSamples().finally(vi.useRealTimers);
  expect(later.sha256).toBe(sample.sha256);

  const real = await serverForTest({ profile: realProfile });
  expect(await manualsOf('Jeep', 'Wrangler', 2016, real)).toEqual([]);
  expect(await findContent(real.context, sample.sha256)).toBeUndefined();
});

it('loads the example', async () => {
  const example = await readFile(new URL('../../../../../examples/manuals.csv', import.meta.url), 'utf8');
  for (const [name] of example.matchAll(/[\w/-]+\.pdf/g)) await save(name, pdfOf(10));
  expect(await load(example)).toMatchObject({ rowCount: 4, unknownModels: [] });
  expect(await manualsOf('Jeep', 'Grand Cherokee', 2016)).toMatchObject([
    { title: "Owner's manual", sample: false },
    { title: 'Warranty guide' },
  ]);
});

it("gives a model its own manuals, then its make's, and never a similar model's", async () => {
  const { pdfs, unknownModels } = await load(
    HEADER,
    'Jeep,All models,,Warranty,b.pdf',
    'JEEP,cherokee,2014 to 2018,Old,a.pdf',
    'Jeep,Cherokee,2019+,New,more\\c.pdf',
    'Jeep,Cherokee,2020,The same PDF again,./more/c.pdf',
    'Chrysler,Town and Country,2016,Van,a.pdf',
    'Ram,Ram 1500,all,Truck,a.pdf',
    'Dodge,Durnago,,Misspelled,a.pdf',
  );
  expect(pdfs).toHaveLength(3);
  expect(unknownModels).toEqual(['Dodge Durnago']);
  expect(await titlesOf('Jeep', 'Cherokee', 2018)).toEqual(['Old', 'Warranty']);
  expect(await titlesOf('Jeep', 'Cherokee', 2020)).toEqual(['New', 'Warranty']);
  expect(await titlesOf('Jeep', 'Cherokee', 2013)).toEqual(['Warranty']);
  expect(await titlesOf('Jeep', 'Grand Cherokee', 2018)).toEqual(['Warranty']);
  expect(await titlesOf('Chrysler', 'Town & Country', 2016)).toEqual(['Van']);
  expect(await titlesOf('Chrysler', 'Town & Country', 2017)).toEqual([]);
  expect(await titlesOf('Ram', '1500', 2011)).toEqual(['Truck']);
});

it('serves any part of a stored PDF exactly, until an import drops it', async () => {
  const pdf = await save('large.pdf', pdfOf(9_000_000));
  await load(HEADER, 'Jeep,,,Small,a.pdf', 'Jeep,,,Large,large.pdf');
  const read = (query = '') => owner.call('GET', `/manuals/${idOf(pdf)}/file${query}`);
  expect(idOf((await read()).rawPayload)).toBe(idOf(pdf));
  await fc.assert(
    fc.asyncProperty(fc.nat(pdf.length - 1), fc.integer({ min: 1, max: 1_200_000 }), async (offset, length) => {
      const { rawPayload } = await read(`?offset=${offset}&length=${length}`);
      return rawPayload.equals(pdf.subarray(offset, offset + length));
    }),
    {
      seed: 1,
      numRuns: 30,
      examples: [
        [16_383, 2],
        [16_384, 16_384],
      ],
    },
  );

  await load(HEADER, 'Jeep,,,Small,a.pdf');
  expect((await read()).statusCode).toBe(404);
});

it('names every bad row, and keeps the manuals that were loaded', async () => {
  await load(HEADER, 'Jeep,,,Kept,a.pdf');
  await save('page.pdf', '<html>Not found</html>');
  await save('half.pdf', pdfOf(9_000).subarray(0, 6_000));
  await save('huge.pdf', pdfOf(1));
  await truncate(pathOf('huge.pdf'), MAX_MANUAL_BYTES + 1);
  const rows = {
    'Jeep,,,Missing,nowhere.pdf': 'There is no file at',
    'Jeep,,,Page,page.pdf': 'It is not a PDF.',
    'Jeep,,,Half,half.pdf': 'It is cut off.',
    'Jeep,,,Huge,huge.pdf': 'It is over the limit of 500 MB.',
    'Jeep,,,Folder,more': 'It is not a file.',
    'Jeep,,2020-2016,Backwards,a.pdf': 'Write model years as',
    'Jeep,,,,a.pdf': 'Write the name',
    'Tesla,,,Other make,a.pdf': 'Write one of:',
  };
  await expect(load(HEADER, 'Jeep,,,Good,b.pdf', ...Object.keys(rows))).rejects.toThrow('It has 8 bad rows.');
  expect(log).toEqual(
    Object.values(rows).map((cause, index) => expect.stringMatching(`^Line ${index + 3}: .*${cause}`)),
  );
  expect(await titlesOf('Jeep', 'Wrangler', 2016)).toEqual(['Kept']);
});

it("gives the electric Fiat the 500e's manual, and not the 500's", async () => {
  await load(HEADER, 'Fiat,500,2015,Gasoline,a.pdf', 'Fiat,500e,2015,Electric,b.pdf');
  const vehicle = { id: randomUUID(), vin: '3C3CFFGE4FT500100', nickname: 'E', odometer: 1, odometerUnit: 'mi' };
  await owner.call('POST', '/vehicles', vehicle);
  expect((await owner.call('GET', `/vehicles/${vehicle.id}/manuals`)).json().manuals).toMatchObject([
    { title: 'Electric' },
  ]);
});
