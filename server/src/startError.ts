/** A fault in the set-up, whose one-line message tells the operator what to do. */
export class StartError extends Error {}

/** Runs a command's body, and ends the process with one line if the set-up is at fault. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
  }
}
