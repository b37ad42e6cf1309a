import fc from 'fast-check';

fc.configureGlobal({ seed: 1_000_003, numRuns: 200 });
