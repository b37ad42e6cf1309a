import { appendCpuSample } from '../../src/domain/dashboard/cpuHistory';
import { assertEqual } from './support/assertEqual';

export async function runChecks() {
  const history = appendCpuSample(
    [{ timeMs: 0, usagePct: 10 }],
    { timeMs: 5000, usagePct: 20 },
    1000,
  );
  assertEqual(
    history.map(sample => sample.usagePct),
    [10, null, 20],
    'a pause in the CPU history',
  );
}
