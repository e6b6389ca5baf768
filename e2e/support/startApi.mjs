import fs from 'node:fs';

// Each run starts from new sample data, with no simulator to move cases along.
process.env.DATA_DIRECTORY = '.cache/e2e-data';
process.env.SIMULATOR = 'off';
process.env.RATE_LIMIT_PER_MINUTE = '100000';
fs.rmSync(process.env.DATA_DIRECTORY, { recursive: true, force: true });

await import('../../server/dev/server.js');
