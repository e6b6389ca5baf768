import { ABROAD_JOBS } from './abroad.js';
import { BREAKDOWN_JOBS } from './breakdown.js';
import { FUEL_JOBS } from './fuel.js';
import { TRAFFIC_JOBS } from './traffic.js';

/** Each job is `{ intervalMs, run(context) }`. It runs once at the start and then at its interval. */
const JOBS = [...ABROAD_JOBS, ...BREAKDOWN_JOBS, ...FUEL_JOBS, ...TRAFFIC_JOBS];

/** Plays the outside world: price feeds, dispatchers, agents and traffic. Ends with the context's "close" event. */
export function startSimulator(context) {
  for (const { intervalMs, run } of JOBS) {
    const runJob = async () => {
      try {
        await run(context);
      } catch (error) {
        context.logger.error({ stack: error.stack }, 'simulator job failed');
      }
    };
    const interval = setInterval(runJob, intervalMs);
    context.events.once('close', () => clearInterval(interval));
    runJob();
  }
}
