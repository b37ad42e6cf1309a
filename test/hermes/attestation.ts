import {
  createLeaf,
  judgeChain,
} from '../unit/attestation/attestationFixtures';
import { assertEqual } from './support/assertEqual';

function getVerdict(result: ReturnType<typeof judgeChain>) {
  return result.kind === 'judged' ? result.verdict : result.detail;
}

export async function runChecks() {
  assertEqual(getVerdict(judgeChain()), 'verified', 'a trusted chain');
  assertEqual(
    getVerdict(
      judgeChain({ leaf: createLeaf({ challenge: Uint8Array.of(1) }) }),
    ),
    'wrongChallenge',
    'a replayed chain',
  );
}
