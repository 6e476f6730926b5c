import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { rawContent } from '../assets/content';
import { requireContent } from '../src/services/content/loadContent';
import { parseCases } from './cases/caseSchema';
import { formatReport } from './cases/formatReport';
import { replayCase } from './cases/replayCase';

/** Replays the case file named on the command line, and returns the text to print. */
function validateCases(): string {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error('Usage: npm run validate:cases -- <file> [--json]');
  }
  const content = requireContent(rawContent);
  const profileIds = content.profiles.map((profile) => profile.id);
  const cases = parseCases(JSON.parse(readFileSync(filePath, 'utf8')), profileIds);
  if (values.json) {
    const rankings = cases.map((entry) => ({ id: entry.id, ...replayCase(content, entry) }));
    return JSON.stringify(rankings, null, 2);
  }
  return formatReport(cases.map((entry) => ({ ...entry, ...replayCase(content, entry) })));
}

try {
  console.log(validateCases());
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof SyntaxError ? `Invalid JSON: ${error.message}` : error.message);
  process.exitCode = 1;
}
