import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { rawContent } from '../assets/content';
import { FONT_ASSETS, Text, ThemeProvider, XStack, YStack } from '../components';
import { scanColors } from '../src/components/illustrations/drawing/paints';
import { SceneLabels } from '../src/components/illustrations/rendering/SceneLabels';
import { SceneView } from '../src/components/illustrations/rendering/SceneView';
import { createScene } from '../src/components/illustrations/scenes/createScene';
import { requireContent } from '../src/services/content/loadContent';
import type { IllustrationDefinition } from '../src/services/content/schemas/illustrationSchema';

const SCENE_WIDTH = 320;
const THUMBNAIL_WIDTH = 64;

/** From the still phase to the opposite end of a heartbeat or breath. */
const SECOND_PHASE_OFFSET = 0.4;

function ContactRow({ definition }: { definition: IllustrationDefinition }): ReactElement {
  const scene = createScene(definition.scene);
  const sceneProps = { sceneKey: definition.id, scene, phase: scene.stillPhase };
  return (
    <YStack gap={4}>
      <Text variant="caption" color="textMuted">
        {definition.id}
      </Text>
      <XStack gap={8} alignItems="center" backgroundColor={scanColors.scanBackground}>
        <View>
          <SceneView {...sceneProps} form="still" width={SCENE_WIDTH} />
          <SceneLabels
            labels={definition.labels}
            anchors={scene.anchors}
            sceneWidth={SCENE_WIDTH}
          />
        </View>
        <SceneView
          {...sceneProps}
          form="moving"
          phase={(scene.stillPhase + SECOND_PHASE_OFFSET) % 1}
          width={SCENE_WIDTH}
        />
        <SceneView
          {...sceneProps}
          form="still"
          width={THUMBNAIL_WIDTH}
          crop={scene.thumbnailCrop}
        />
      </XStack>
    </YStack>
  );
}

/** Shows illustrations at two phases and as thumbnails. `&prefix=` filters them by id. */
export function ContactSheet(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded) return null;
  const prefix = new URLSearchParams(location.search).get('prefix') ?? '';
  const definitions = requireContent(rawContent).illustrations.filter(({ id }) =>
    id.startsWith(prefix),
  );
  return (
    <ThemeProvider colorScheme="dark" textScale={1}>
      <ScrollView
        tabIndex={0}
        style={{ backgroundColor: scanColors.surface }}
        contentContainerStyle={{ padding: 16, gap: 12 }}
      >
        <Text role="heading" variant="title">
          Illustrations
        </Text>
        <XStack flexWrap="wrap" gap={12}>
          {definitions.map((definition) => (
            <ContactRow key={definition.id} definition={definition} />
          ))}
        </XStack>
      </ScrollView>
    </ThemeProvider>
  );
}
