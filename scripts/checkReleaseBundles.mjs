// Builds both release bundles as Gradle and Xcode do (Metro, then hermesc) and checks their sources and size.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 8_000_000;
const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release-bundles');
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(programPath, programArguments) {
  execFileSync(programPath, programArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}-assets`,
  ]);
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runProgram(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return { sources, bytecodeBytes: fs.statSync(`${bundlePath}.hbc`).size };
}

function findProblems({ sources, bytecodeBytes }) {
  const problems = sources
    .filter(source => source.startsWith(path.join(ROOT_DIRECTORY, 'dev', path.sep)))
    .map(source => `contains ${path.relative(ROOT_DIRECTORY, source)}`);
  if (!sources.includes(path.join(ROOT_DIRECTORY, 'App.jsx'))) {
    problems.push('has no App.jsx in its source map, so the paths of its sources cannot be checked');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );
  for (const problem of findProblems(bundle)) {
    console.error(`The ${platform} release bundle ${problem}`);
    process.exitCode = 1;
  }
}
