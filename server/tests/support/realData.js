import path from 'node:path';

export function getRealDataPath(relativePath) {
  if (!process.env.REAL_DATA_DIRECTORY) {
    throw new Error('REAL_DATA_DIRECTORY must name the directory with the real data files');
  }
  return path.resolve(process.env.INIT_CWD ?? '.', process.env.REAL_DATA_DIRECTORY, relativePath);
}
