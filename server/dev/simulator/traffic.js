import { importTrafficSnapshot } from '../sample/traffic.js';

export const TRAFFIC_JOBS = [{ intervalMs: 2 * 60_000, run: importTrafficSnapshot }];
