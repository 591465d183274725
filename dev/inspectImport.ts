// Usage: npm run -s import:inspect -- FILE...
import { readFileSync } from 'node:fs';
import { ImportError } from '../src/domain/import/ImportError';
import { describeImportError } from '../src/i18n/errorMessages';
import { inspectFiles } from './inspectFiles';

const report = inspectFiles(process.argv.slice(2).map((path) => readFileSync(path)));
console.log(JSON.stringify(report, null, 2));

for (const run of report.runs) {
  if (!('error' in run)) continue;
  const { title, message } = describeImportError(new ImportError(run.error));
  console.error(`${title}. ${message}`);
  process.exitCode = 1;
}
