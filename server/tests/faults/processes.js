import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Starts a script on the data directory of `config`. The process is killed at the end of the current test. */
export function startProcess(config, scriptArguments, { stdout = 'pipe', environment } = {}) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', stdout, 'pipe'],
    env: {
      DATA_DIRECTORY: config.dataDirectory,
      TOKEN_SIGNING_SECRET: config.tokenSigningSecret,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  /** Sends `signal` and resolves to the exit code, or to the signal if that ended the process. */
  async function stopProcess(signal) {
    child.kill(signal);
    const [exitCode, exitSignal] = await exit;
    return exitCode ?? exitSignal;
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  return { child, exit, stop: stopProcess };
}

/** Resolves to the first match of `pattern` in the process's output, which keeps being drained afterwards. */
export function waitForOutput({ child, exit }, pattern) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => pattern.test(line) && resolve(pattern.exec(line)));
    exit.then(async () =>
      reject(new Error(`Exited before printing ${pattern}: ${await text(child.stderr)}`)),
    );
  });
}

/** Starts the production server and adds an `api` client once it listens. */
export async function startServerProcess(config, environment) {
  const serverProcess = startProcess(config, ['src/server.js'], { environment });
  const [, port] = await waitForOutput(serverProcess, /"port":(\d+)/);
  const baseUrl = `http://127.0.0.1:${port}`;
  return { ...serverProcess, baseUrl, api: supertest(baseUrl) };
}

export async function runCli(config, cliArguments) {
  const { child, exit } = startProcess(config, ['src/cli.js', ...cliArguments]);
  const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), exit]);
  return { stdout, stderr, exitCode };
}
