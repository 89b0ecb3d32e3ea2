import path from 'node:path';
import { inspect } from 'node:util';

/** A node:test reporter that prints only failures, skips and the count. */
export default async function* quietReporter(events) {
  const counts = { failed: 0, passed: 0, skipped: 0 };
  const stderr = new Map();
  const where = (file) => path.relative('', file ?? '');

  for await (const { data, type } of events) {
    const { details, file, line, name, skip } = data ?? {};
    if (type === 'test:stderr') {
      stderr.set(where(file), (stderr.get(where(file)) ?? '') + data.message);
    } else if (type === 'test:pass' && skip) {
      counts.skipped += 1;
      yield `Skipped "${name}": ${skip}\n`;
    } else if (type === 'test:pass' && details.type !== 'suite') {
      counts.passed += 1;
    } else if (
      type === 'test:fail' &&
      details.error.failureType !== 'subtestsFailed'
    ) {
      counts.failed += 1;
      const cause = inspect(details.error.cause ?? details.error, { depth: 1 });
      yield `FAIL ${where(file)}:${line} ${name}\n${cause}\n${stderr.get(where(file)) ?? ''}\n`;
    }
  }
  yield `${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped\n`;
}
