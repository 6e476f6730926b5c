import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import { getFinding } from '../../src/services/content/getFinding';
import type { AdviceItem } from '../../src/services/content/schemas/adviceSchema';
import type { TagCondition } from '../../src/services/content/schemas/tagConditionSchema';

export function formatSources(content: Content, sourceIds: readonly string[]): string {
  return sourceIds.map((id) => getById(content.sources, id).shortName).join('; ');
}

/** Returns the labels of `tags`, with normal findings in italics. */
export function formatTags(content: Content, tags: readonly string[], separator: string): string {
  return tags
    .map((tag) => getFinding(content, tag))
    .map(({ label, isNormal }) => (isNormal ? `_${label}_` : label))
    .join(separator);
}

export function formatCondition(content: Content, { allOf, anyOf, noneOf }: TagCondition): string {
  const clauses = [
    allOf && formatTags(content, allOf, ' + '),
    anyOf && `any of (${formatTags(content, anyOf, '; ')})`,
    noneOf && `none of (${formatTags(content, noneOf, '; ')})`,
  ];
  return clauses.filter(Boolean).join(' + ');
}

export function formatInterventions(interventions: readonly string[]): string {
  return interventions.map((intervention) => `\`${intervention}\``).join(' ');
}

export function formatAdvice({ text, interventions }: AdviceItem): string {
  return interventions ? `${text} ${formatInterventions(interventions)}` : text;
}
