// A process of its own, because decoding HEIC holds the event loop for seconds: FILE in, JPEG on standard output.
import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import sharp from 'sharp';

const { width, height, data } = await decode({ buffer: await readFile(process.argv[2] ?? '') });
sharp(data, { raw: { width, height, channels: 4 } })
  .jpeg({ quality: 90 })
  .pipe(process.stdout);
