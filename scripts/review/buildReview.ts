import { join } from 'node:path';
import type { Content } from '../../src/services/content/contentSchema';
import { describeAlerts, describeConflicts, describeProfiles } from './describeAdvice';
import { describeAlgorithm } from './describeAlgorithm';
import { describeCalculators, describeNormalValues } from './describeMeasurements';
import { formatTable, joinBlocks } from './markdown';
import unconfirmedStatements from './unconfirmedStatements.json';

export const REVIEW_PATH = join(__dirname, '../../docs/clinical-review.md');

const RANKING_METHOD = `Each answer adds findings. Indeterminate, like a step with no answer, adds none. A profile then falls in the first tier that applies:

1. **Likely:** every finding of one defining set is present.
2. **Possible:** no excluding finding is present, and either one abnormal finding of a defining set or a whole suggestive set is.
3. **Not excluded:** one of its deciding steps applies to the run and is unassessed.

Within a tier, profiles rank by the number of defining, suggestive and supporting findings present, then by tie order. Normal findings, in _italics_ below, never count. The counts are not probabilities.`;

/** Returns the text of the clinical review sheet. */
export function buildReview(content: Content): string {
  const { version, publishedAt, guidelineCitation } = content.manifest;
  const review = joinBlocks(
    '# Clinical review sheet',
    '**This content is model-written from the cited sources, and needs a physician’s review before clinical use.** No clinician has reviewed it. The step order and the ranking are this app’s own and are not clinically validated. It is for adults only.',
    `Content version ${version}, published ${publishedAt}. ${guidelineCitation}`,
    '`npm run generate:review` writes this file from `assets/content/` and `scripts/review/unconfirmedStatements.json`. Make corrections there. It leaves out the glossary, comparison tables, probe positions, illustrations and practice cases, which are best reviewed in the app.',
    describeUnconfirmedStatements(),
    '## How profiles are ranked',
    RANKING_METHOD,
    ...content.algorithms.map((algorithm) => describeAlgorithm(content, algorithm)),
    describeAlerts(content),
    describeConflicts(content),
    describeProfiles(content),
    describeCalculators(content),
    describeNormalValues(content),
    describeSources(content),
  );
  return `${review}\n`;
}

function describeUnconfirmedStatements(): string {
  return joinBlocks(
    '## Review these first',
    'No guideline was read in full. Most sources were opened only as an abstract, an excerpt or a third party’s account. Anything that cites “Convention” is customary teaching.',
    ...unconfirmedStatements.flatMap(({ title, entries }) => [
      `### ${title}`,
      formatTable(
        ['Where', 'Statement'],
        entries.map(({ location, statement }) => [location, statement]),
      ),
    ]),
  );
}

function describeSources(content: Content): string {
  return joinBlocks(
    '## Sources',
    'Long titles are shortened, and some are paraphrased.',
    formatTable(
      ['Name', 'Citation', 'Used for'],
      content.sources.map(({ shortName, citation, doi, usage }) => [
        shortName,
        doi ? `${citation} [doi:${doi}](<https://doi.org/${doi}>)` : citation,
        usage,
      ]),
    ),
  );
}
