import { setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';
import { createBaseline } from './baseline';
import { runSchedule } from './schedule';

// The transport's stop signal has one listener per running request.
setMaxListeners(100);

const PROGRESS_INTERVAL = 100;

const { values } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '1' },
    count: { type: 'string', default: '200' },
    steps: { type: 'string', default: '12' },
    verbose: { type: 'boolean', default: false },
  },
});

function parsePositiveInteger(name: string): number {
  const value = Number(values[name]);
  if (!Number.isInteger(value) || value < 1)
    throw new Error(`--${name} must be a positive integer, but is "${values[name]}"`);
  return value;
}

async function runSimulation(firstSeed: number, scheduleCount: number): Promise<void> {
  const options = {
    stepCount: parsePositiveInteger('steps'),
    log: values.verbose ? console.log : undefined,
  };
  const baseline = await createBaseline();
  const totals = { scheduleCount: 0, failureCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed++) {
    try {
      const counts = await runSchedule(baseline, seed, options);
      for (const [name, count] of Object.entries(counts))
        totals[name] = (totals[name] ?? 0) + count;
    } catch (error) {
      totals.failureCount++;
      process.exitCode = 1;
      console.error(`Seed ${seed} failed: ${error.stack}`);
    }
    totals.scheduleCount++;
    if (totals.scheduleCount % PROGRESS_INTERVAL === 0 || totals.scheduleCount === scheduleCount) {
      const { user, system } = process.cpuUsage();
      console.log(JSON.stringify({ ...totals, cpuSeconds: Math.round((user + system) / 1e6) }));
    }
  }
}

void runSimulation(parsePositiveInteger('first-seed'), parsePositiveInteger('count'));
