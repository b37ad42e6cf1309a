import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './Preview';

// Development notices that the libraries cause among themselves.
const LIBRARY_WARNINGS =
  /`useNativeDriver` is not supported|props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|Reduced motion setting is enabled/;
const LOCAL_URL = /^(http:\/\/127\.0\.0\.1:|data:|blob:)/;

// React's development build calls these for every element when they exist.
function disableReactProfiling() {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
}

/** Fails any test that logs an error or a warning, or leaves loopback. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.test(message.text())) {
        violations.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (!LOCAL_URL.test(request.url()))
        violations.push(`Request: ${request.url()}`);
    });
    await page.addInitScript(disableReactProfiling);
    await runTest(new Preview(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
