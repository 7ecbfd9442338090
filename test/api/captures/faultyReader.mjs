// A reader that crashes or hangs on a photo whose last bytes tell it to.
import { readFileSync } from 'node:fs';

process.on('message', (path) => {
  const order = readFileSync(path).subarray(-5).toString();
  if (order === 'crash') process.kill(process.pid, 'SIGKILL');
  if (order !== 'hang!') process.send({ failure: 'no_text' });
});
process.send('ready');
