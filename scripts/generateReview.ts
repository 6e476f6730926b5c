import { writeFileSync } from 'node:fs';
import { rawContent } from '../assets/content';
import { requireContent } from '../src/services/content/loadContent';
import { buildReview, REVIEW_PATH } from './review/buildReview';

writeFileSync(REVIEW_PATH, buildReview(requireContent(rawContent)));
console.log(`Wrote ${REVIEW_PATH}`);
