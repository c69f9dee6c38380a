import { crc32, deflateRawSync } from 'node:zlib';

/** Little-endian numbers, each given with its width in bytes. */
function packed(...fields: [width: number, value: number][]): Buffer {
  return Buffer.concat(
    fields.map(([width, value]) =>
      Buffer.from(Array.from({ length: width }, (_, at) => (at < 4 ? value >>> (8 * at) : 0))),
    ),
  );
}

/** A zip archive of the given files. With `checksum`, a damaged one. */
export function zipOf(files: Record<string, string>, checksum?: number): Buffer {
  let body = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const [path, text] of Object.entries(files)) {
    const [name, data] = [Buffer.from(path), deflateRawSync(text)];
    const sizes = packed([4, checksum ?? crc32(text)], [4, data.length], [4, Buffer.byteLength(text)]);
    const entry = Buffer.concat([packed([4, 20], [2, 8], [4, 0]), sizes, packed([4, name.length])]);
    directory = Buffer.concat([
      directory,
      packed([4, 0x02014b50], [2, 20]),
      entry,
      packed([10, 0], [4, body.length]),
      name,
    ]);
    body = Buffer.concat([body, packed([4, 0x04034b50]), entry, name, data]);
  }
  const count = Object.keys(files).length;
  const end = packed([8, 0x06054b50], [2, count], [2, count], [4, directory.length], [4, body.length], [2, 0]);
  return Buffer.concat([body, directory, end]);
}
