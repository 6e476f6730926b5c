import * as v from 'valibot';
import { checkAlgorithmContent } from './checks/checkAlgorithmContent';
import { checkCalculatorContent } from './checks/checkCalculatorContent';
import { checkIllustrationContent } from './checks/checkIllustrationContent';
import { checkPracticeContent } from './checks/checkPracticeContent';
import { checkReferenceContent } from './checks/checkReferenceContent';
import { checkViewContent } from './checks/checkViewContent';
import { contentSchema, type Content } from './contentSchema';

type ContentLoadResult =
  { status: 'valid'; content: Content } | { status: 'invalid'; errors: string[] };

/** In dependency order: a check may assume that the checks before it passed. */
const INTEGRITY_CHECKS = [
  checkIllustrationContent,
  checkViewContent,
  checkCalculatorContent,
  checkAlgorithmContent,
  checkReferenceContent,
  checkPracticeContent,
];

/** Validates the shape and the referential integrity of `rawContent`. */
export function loadContent(rawContent: unknown): ContentLoadResult {
  const parsed = v.safeParse(contentSchema, rawContent);
  if (!parsed.success) {
    const errors = parsed.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
    return { status: 'invalid', errors };
  }
  for (const checkIntegrity of INTEGRITY_CHECKS) {
    const errors = checkIntegrity(parsed.output);
    if (errors.length > 0) return { status: 'invalid', errors };
  }
  return { status: 'valid', content: parsed.output };
}

/** Returns the validated content, or throws. For scripts and tests, which have no error screen. */
export function requireContent(rawContent: unknown): Content {
  const result = loadContent(rawContent);
  if (result.status === 'invalid') throw new Error(`Invalid content:\n${result.errors.join('\n')}`);
  return result.content;
}
