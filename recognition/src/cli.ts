import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createRecogniser, RecognitionError, type Recogniser } from './index';

const USAGE = `Usage: npm run -s recognise -- [--text] FILE…
Prints one JSON line for each photo of a card.
  --text  the lines as they were read, in place of the fields`;

function readArguments(): { files: string[]; wantsText: boolean } {
  try {
    const { values, positionals } = parseArgs({
      options: { text: { type: 'boolean' } },
      allowPositionals: true,
    });
    if (positionals.length > 0) return { files: positionals, wantsText: values.text === true };
  } catch (error) {
    console.error((error as Error).message);
  }
  console.error(USAGE);
  process.exit(2);
}

async function describe(recogniser: Recogniser, bytes: Buffer, wantsText: boolean): Promise<object> {
  if (wantsText) return recogniser.readText(bytes);
  const { fields, unsure } = await recogniser.recognise(bytes);
  return { fields, unsure };
}

function print(line: object): void {
  console.log(
    JSON.stringify(line, (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value)),
  );
}

const { files, wantsText } = readArguments();
const recogniser = await createRecogniser();
for (const file of files) {
  try {
    // npm runs scripts in the project's root, and keeps the user's own folder in INIT_CWD.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file));
    const start = performance.now();
    const result = await describe(recogniser, bytes, wantsText);
    print({ file, ...result, ms: Math.round(performance.now() - start) });
  } catch (error) {
    const { message } = error as Error;
    print(
      error instanceof RecognitionError ? { file, error: error.code, message } : { file, error: message },
    );
    process.exitCode = 1;
  }
}
