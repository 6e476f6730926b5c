import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  ScanTheme,
  Text,
  Touchable,
  useLayoutScale,
  XStack,
  YStack,
} from '../../../components';
import { FittedScene } from '../../components/illustrations/FittedScene';
import { PauseButton } from '../../components/illustrations/PauseButton';
import type { PauseState } from '../../components/illustrations/usePause';
import type { Algorithm } from '../../services/content/schemas/algorithmSchema';

interface AlgorithmCardProps {
  algorithm: Algorithm;
  pauseState: PauseState;
  onPress: () => void;
}

export function AlgorithmCard({
  algorithm,
  pauseState,
  onPress,
}: AlgorithmCardProps): ReactElement {
  const { isStacked } = useLayoutScale();
  return (
    <ScanTheme>
      <View style={!isStacked && styles.flexible}>
        <Touchable
          aria-label={`Start ${algorithm.name}: ${algorithm.summary}`}
          onPress={onPress}
          style={styles.target}
        >
          <Card backgroundColor="$scanBackground" flexGrow={1} minHeight={172} padding={18}>
            {!isStacked && (
              <YStack
                aria-hidden
                position="absolute"
                top={6}
                bottom={6}
                right={-12}
                width="64%"
                maxWidth={290}
              >
                <FittedScene
                  illustrationId={algorithm.illustrationId}
                  isPaused={pauseState.isPaused}
                  hasLabels={false}
                />
              </YStack>
            )}
            <YStack flexGrow={1} gap={4} width={isStacked ? '100%' : '50%'} alignItems="flex-start">
              <Text variant="title">{algorithm.name}</Text>
              <Text variant="secondary" color="textMuted" flexGrow={1}>
                {algorithm.summary}
              </Text>
              <XStack
                marginTop={10}
                paddingHorizontal={14}
                paddingVertical={8}
                gap={6}
                alignItems="center"
                borderRadius={99}
                backgroundColor="$accent"
              >
                <Text weight="semibold" color="onAccent">
                  Start
                </Text>
                <Icon icon={ArrowRight} size={18} color="onAccent" />
              </XStack>
            </YStack>
          </Card>
        </Touchable>
        {!isStacked && <PauseButton {...pauseState} />}
      </View>
    </ScanTheme>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, maxHeight: 230 },
  target: { flexGrow: 1 },
});
