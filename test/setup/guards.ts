// Fails a test that opens a network connection or writes an unexpected console error or warning.
import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20_250_303 });

let violations: string[] = [];
let allowedPatterns: RegExp[] = [];
let allowedMessages: string[] = [];

/** Allows console output that matches `pattern` in the current test, and returns the list that collects it. */
export function allowConsoleOutput(pattern: RegExp) {
  allowedPatterns.push(pattern);
  return allowedMessages;
}

function recordConsoleOutput(...values: unknown[]) {
  const message = format(...values);
  const isAllowed = allowedPatterns.some((pattern) => pattern.test(message));
  (isAllowed ? allowedMessages : violations).push(message);
}

console.error = recordConsoleOutput;
console.warn = recordConsoleOutput;

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  function rejectNetworkCall() {
    violations.push(`${name} was called`);
    throw new Error(`${name} is forbidden: the app never opens a network connection`);
  }
  Object.defineProperty(globalThis, name, { value: rejectNetworkCall, configurable: true, writable: true });
}

afterEach(() => {
  const testViolations = violations;
  violations = [];
  allowedPatterns = [];
  allowedMessages = [];
  if (testViolations.length > 0) throw new Error(testViolations.join('\n\n'));
});
