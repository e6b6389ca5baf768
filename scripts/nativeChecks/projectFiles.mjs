import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

/** Returns the program's standard output; throws on a non-zero exit code or a missing program. */
export function runProgram(program, programArguments) {
  return execFileSync(program, programArguments, { encoding: 'utf8', stdio: 'pipe' });
}

export function listFiles(directory, extensions) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(fileName => extensions.includes(path.extname(fileName)))
    .map(fileName => path.join(directory, fileName));
}

export function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}
