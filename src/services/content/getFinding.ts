import type { Content } from './contentSchema';
import type { Finding } from './schemas/findingSchema';

/** Returns the finding with `tag`. Use it for tags that `loadContent` has verified. */
export function getFinding(content: Content, tag: string): Finding {
  const finding = content.findings.find((candidate) => candidate.tag === tag);
  if (!finding) throw new Error(`Unknown finding tag "${tag}"`);
  return finding;
}
