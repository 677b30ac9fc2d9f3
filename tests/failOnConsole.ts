/** Fails a test that logs an error or a warning. A test that expects one mocks the method. */
import { format } from 'node:util';

const unexpectedLogs: Error[] = [];

for (const method of ['error', 'warn'] as const) {
  // Throwing here would be caught by whichever library logged.
  console[method] = (...args: unknown[]) => {
    unexpectedLogs.push(new Error(`Unexpected console.${method}: ${format(...args)}`));
  };
}

afterEach(() => {
  const [firstLog] = unexpectedLogs.splice(0);
  if (firstLog) throw firstLog;
});
