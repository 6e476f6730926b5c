import { useSelector } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Card, Text, useLayoutScale, YStack } from '../../../components';
import { useContent, useRunStore } from '../../hooks/appState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getCurrentStep, listSteps } from '../../services/algorithm/listSteps';
import { getById } from '../../services/content/getById';
import { formatElapsedTime } from '../../services/history/formatTime';

const CLOCK_INTERVAL_MS = 15_000;

function RunAge({ stepTitle, startedAt }: { stepTitle: string; startedAt: string }): ReactElement {
  const age = formatElapsedTime(startedAt, useCurrentTime(CLOCK_INTERVAL_MS).toISOString());
  return (
    <Text variant="secondary" color="textMuted">
      {age ? `${stepTitle} · started ${age} ago` : stepTitle}
    </Text>
  );
}

export function ResumeCard(): ReactElement | null {
  const navigation = useNavigation();
  const { algorithms } = useContent();
  const { isStacked } = useLayoutScale();
  const run = useSelector(useRunStore().run$);
  if (!run) return null;

  const algorithm = getById(algorithms, run.algorithmId);
  const { node } = getCurrentStep(listSteps(algorithm, run.path), run);
  return (
    <Card
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'stretch' : 'center'}
      gap={12}
      padding={12}
    >
      <YStack flex={isStacked ? undefined : 1} paddingLeft={4}>
        <Text variant="headline">{`${algorithm.name} in progress`}</Text>
        <RunAge key={run.id} stepTitle={node.title} startedAt={run.startedAt} />
      </YStack>
      <Button label="Resume" variant="tinted" onPress={() => navigation.navigate('Step')} />
    </Card>
  );
}
