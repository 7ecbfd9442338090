import { Readable } from 'node:stream';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { packageParts, sheetPath, sheetXml } from './parts';
import type { Sheet } from './parts';

/** Excel's limit, less the heading. */
export const MOST_ROWS = 1_048_575;

// Lets the next rows be fetched while these are compressed.
const READ_AHEAD_BYTES = 2 ** 20;

/** Streams an XLSX file of text cells. Rows are asked for only as fast as `destination` takes the bytes. */
export async function writeWorkbook(sheets: Sheet[], destination: Writable): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(packageParts(sheets))) zip.addBuffer(Buffer.from(xml), path);
  sheets.forEach((sheet, at) => {
    const xml = Readable.from(sheetXml(sheet), { objectMode: false, highWaterMark: READ_AHEAD_BYTES }).on(
      'error',
      (error) => output.destroy(error),
    );
    zip.addReadStream(xml, sheetPath(at), { compressionLevel: 3 });
  });
  zip.end();
  await pipeline(output, destination);
}
