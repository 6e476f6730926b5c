import { useContent } from '../../hooks/appState';
import { memoizeByObject } from '../../services/cache/memoizeByObject';
import { getById } from '../../services/content/getById';
import type { IllustrationDefinition } from '../../services/content/schemas/illustrationSchema';
import type { Scene } from './drawing/scene';
import { createScene } from './scenes/createScene';

const getScene = memoizeByObject(createScene);

export function useIllustration(illustrationId: string): {
  definition: IllustrationDefinition;
  scene: Scene;
} {
  const definition = getById(useContent().illustrations, illustrationId);
  return { definition, scene: getScene(definition.scene) };
}
