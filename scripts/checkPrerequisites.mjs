// JavaScript, not TypeScript, because it must also start on a Node version that it rejects.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** @param {string} message */
function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** @param {string[]} pythonArguments */
function runServerPython(...pythonArguments) {
  return spawnSync('poetry', ['run', 'python', ...pythonArguments], {
    cwd: 'server',
    encoding: 'utf8',
  });
}

const requiredMajorVersion = Number(readFileSync('.nvmrc', 'utf8'));
if (parseInt(process.versions.node, 10) < requiredMajorVersion) {
  exitWithMessage(`Install Node ${requiredMajorVersion}: this is Node ${process.versions.node}.`);
}

const packageCheck = runServerPython('-c', 'import django, onnxruntime');
if (packageCheck.error) {
  exitWithMessage('Install Poetry 2, then run: poetry -C server install');
}
if (packageCheck.status !== 0) {
  exitWithMessage('The server packages are missing. Run: poetry -C server install');
}

const databaseCheck = runServerPython('manage.py', 'create_database');
if (databaseCheck.status !== 0) exitWithMessage(databaseCheck.stderr.trim());
