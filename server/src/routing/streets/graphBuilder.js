import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { OperatorError } from '../../errors.js';
import { createValhallaConfig } from './valhalla.js';

const ADMIN_FILE_PATH = path.join(import.meta.dirname, 'austria-admin.osm');
// Peak memory grows with the thread count; two threads keep a country within 4 GB.
const BUILD_THREAD_COUNT = 2;
const MAX_ERROR_OUTPUT_LENGTH = 1000;
// Consecutive ranges of the stages of valhalla_build_tiles. One process each gives progress and frees memory.
const STAGE_RANGES = [
  ['initialize', 'parseways'],
  ['parserelations', 'parsenodes'],
  ['constructedges', 'build'],
  ['enhance', 'enhance'],
  ['filter', 'cleanup'],
];

async function getToolDirectory() {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const cliPath = path.join(packageDirectory, 'bin/valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [cliPath, 'print_bin_path']);
  return stdout.trim();
}

// The package's own command exits with 0 when a tool is killed, so the tools are started directly.
async function runTool(toolPath, toolArguments) {
  const child = spawn(toolPath, toolArguments, { stdio: ['ignore', 'ignore', 'pipe'] });
  let errorOutput = '';
  child.stderr.on('data', chunk => {
    errorOutput = (errorOutput + chunk).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    const cause = signal ? `signal ${signal}` : `exit code ${exitCode}`;
    throw new OperatorError(`${path.basename(toolPath)} failed with ${cause}. ${errorOutput.trim()}`);
  }
}

/** Builds the Valhalla graph of the OSM file at `filePath` inside `directory`. */
export async function buildStreetGraph({ filePath, directory, onProgress }) {
  const toolDirectory = await getToolDirectory();
  const config = createValhallaConfig(directory);
  config.mjolnir.concurrency = BUILD_THREAD_COUNT;
  const configPath = path.join(directory, 'valhalla.json');
  await fs.writeFile(configPath, JSON.stringify(config));
  // Valhalla takes the format from the file name.
  const inputPath = path.join(directory, 'input.osm.pbf');
  await fs.symlink(path.resolve(filePath), inputPath);

  await runTool(path.join(toolDirectory, 'valhalla_build_admins'), ['-c', configPath, ADMIN_FILE_PATH]);
  for (const [index, [startStage, endStage]] of STAGE_RANGES.entries()) {
    onProgress({ phase: 'Building the street graph', completed: index, total: STAGE_RANGES.length });
    const toolArguments = ['-c', configPath, '-s', startStage, '-e', endStage, inputPath];
    await runTool(path.join(toolDirectory, 'valhalla_build_tiles'), toolArguments);
  }
  await Promise.all([fs.rm(inputPath), fs.rm(configPath)]);
}
