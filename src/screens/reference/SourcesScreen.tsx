import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Callout, GroupedList, Screen, Text, YStack } from '../../../components';
import { Citation } from '../../components/reference/Citation';
import { useContent } from '../../hooks/appState';
import type { Source } from '../../services/content/schemas/sourceSchema';

function renderSource(source: Source): ReactElement {
  return (
    <YStack padding={16} gap={4}>
      <Text weight="semibold">{source.shortName}</Text>
      <Citation source={source} />
    </YStack>
  );
}

export function SourcesScreen(): ReactElement {
  const { manifest, algorithms, sources } = useContent();
  const algorithmSourceIds = new Set(algorithms.flatMap((algorithm) => algorithm.sourceIds));
  const otherSources = sources
    .filter(({ id }) => !algorithmSourceIds.has(id))
    .sort((first, second) => first.shortName.localeCompare(second.shortName, 'en'));
  const { validation } = manifest.disclaimer;
  return (
    <Screen layout="list">
      <GroupedList
        header={
          <YStack gap={12} paddingTop={4}>
            <Text variant="secondary">{manifest.guidelineCitation}</Text>
            <Callout
              tone="warning"
              icon={Info}
              title={validation.title}
              message={validation.text}
            />
          </YStack>
        }
        sections={[
          {
            title: 'Behind the algorithms',
            data: sources.filter(({ id }) => algorithmSourceIds.has(id)),
          },
          { title: 'Other sources, A to Z', data: otherSources },
        ]}
        renderRow={renderSource}
      />
    </Screen>
  );
}
