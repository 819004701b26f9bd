import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an installed command with `--json` and parses its output. A failure throws with stderr. */
export function runCli(command: string, args: string[], environment: Record<string, string> = {}) {
  const output = execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin', command),
    [...args, '--json'],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}
