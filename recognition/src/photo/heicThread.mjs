// Decodes one HEIC file and ends. Plain JavaScript, because a worker thread does not inherit the
// TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const image = await decode({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);
