// The child process that holds the recogniser, so that a photo which hangs or crashes it harms nothing else.
import { readFile } from 'node:fs/promises';
import { RecognitionError, createRecogniser } from '@inyeon/recognition';
import type { ReaderAnswer } from './readers';

// Ctrl-C reaches the whole process group, but the parent decides when the card in hand is done.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());

const recogniser = await createRecogniser({ threads: Number(process.argv[2]) });

async function read(path: string): Promise<ReaderAnswer> {
  try {
    return { card: await recogniser.recognise(await readFile(path)) };
  } catch (error) {
    if (error instanceof RecognitionError) return { failure: error.code };
    throw error;
  }
}

process.on('message', async (path: string) => process.send?.(await read(path)));
process.send?.('ready');
