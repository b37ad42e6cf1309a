import '../../../src/platform/polyfills/textDecoder';

declare function print(text: string): void;

export async function runAllChecks(
  loadersByPath: Record<string, () => { runChecks(): Promise<void> }>,
) {
  let passCount = 0;
  let failureCount = 0;
  for (const [modulePath, loadModule] of Object.entries(loadersByPath)) {
    try {
      await loadModule().runChecks();
      passCount += 1;
    } catch (error) {
      failureCount += 1;
      print(`${modulePath} failed: ${error.stack}`);
    }
  }
  print(`hermes: ${passCount} passed, ${failureCount} failed`);
}
