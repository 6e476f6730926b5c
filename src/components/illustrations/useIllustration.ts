import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { IllustrationDefinition } from '../../services/content/schemas/illustrationCollections';
import type { Scene } from './drawing/scene';
import { memoizeByObject } from '../../services/cache/memoizeByObject';
import { createScene } from './scenes/createScene';

const getScene = memoizeByObject(createScene);

export function useIllustration(illustrationId: string): {
  definition: IllustrationDefinition;
  scene: Scene;
} {
  const definition = getById(useContent().illustrations, illustrationId);
  return { definition, scene: getScene(definition.scene) };
}
