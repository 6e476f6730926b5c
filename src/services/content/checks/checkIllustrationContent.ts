import type { Content } from '../contentSchema';
import type { IllustrationDefinition } from '../schemas/illustrationSchema';
import { checkUniqueIds } from './checkIds';

function checkDiameters({ id, scene }: IllustrationDefinition): string[] {
  if (scene.type !== 'venaCava' || scene.minDiameterMm <= scene.maxDiameterMm) return [];
  return [
    `minDiameterMm ${scene.minDiameterMm} exceeds maxDiameterMm ${scene.maxDiameterMm} in illustration "${id}"`,
  ];
}

export function checkIllustrationContent(content: Content): string[] {
  return [
    ...checkUniqueIds(content.illustrations, 'illustrations'),
    ...content.illustrations.flatMap(checkDiameters),
  ];
}
