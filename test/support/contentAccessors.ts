import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import { listStepNodes } from '../../src/services/content/listStepNodes';

// Accessors for tests that break a copy of the content.

export function getShockStep(content: Content, nodeId: string) {
  return getById(listStepNodes(getById(content.algorithms, 'shock')), nodeId);
}

export function getShockOption(content: Content, nodeId: string, optionId: string) {
  return getById(getShockStep(content, nodeId).options, optionId);
}

export function getShockRule(content: Content, profileId: string) {
  const { profileRules } = getById(content.algorithms, 'shock');
  const rule = profileRules.find((candidate) => candidate.profileId === profileId);
  if (!rule) throw new Error(`No shock rule for profileId "${profileId}"`);
  return rule;
}
