import { replayNight } from '../../src/lib/anchor/night';
import { readNight } from './readNight';

const IGNORE_JUMPS = '--ignore-jumps';
const USAGE = `Usage: npm run replay -- [${IGNORE_JUMPS}] FILE...`;

/** Prints a line for each file, on `error` for a bad one, and returns the exit code. */
export function replayCommand(args: readonly string[], print: Pick<Console, 'log' | 'error'>): number {
  const files = args.filter((arg) => arg !== IGNORE_JUMPS);
  const unknown = files.find((arg) => arg.startsWith('--'));
  if (unknown || files.length === 0) {
    print.error(unknown ? `Unknown option ${unknown}. ${USAGE}` : USAGE);
    return 2;
  }

  const options = { ignoreJumps: args.includes(IGNORE_JUMPS) };
  let exitCode = 0;
  for (const file of files) {
    try {
      print.log(JSON.stringify({ file, ...replayNight(readNight(file), options) }));
    } catch (error) {
      print.error(`${file}: ${(error as Error).message}`);
      exitCode = 1;
    }
  }
  return exitCode;
}
