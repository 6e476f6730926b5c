import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, RowGroup, Text, Touchable, XStack } from '../../../components';
import { usePause } from '../../components/illustrations/usePause';
import { TabScreen } from '../../components/TabScreen';
import { useRunStarter } from '../../components/useRunStarter';
import { useContent } from '../../hooks/appState';
import { AlgorithmCard } from './AlgorithmCard';
import { RejectedDraftNotice } from './RejectedDraftNotice';
import { ResumeCard } from './ResumeCard';

export function AlgorithmsScreen(): ReactElement {
  const navigation = useNavigation();
  const { algorithms, manifest } = useContent();
  const { requestRun, discardDialog } = useRunStarter();
  const pauseState = usePause();
  return (
    <TabScreen title="Algorithms">
      <RejectedDraftNotice />
      <ResumeCard />
      {algorithms.map((algorithm) => (
        <AlgorithmCard
          key={algorithm.id}
          algorithm={algorithm}
          pauseState={pauseState}
          onPress={() => requestRun({ algorithmId: algorithm.id })}
        />
      ))}
      <RowGroup>
        <ListRow
          leading={<Icon icon={GraduationCap} color="accent" size={24} />}
          title="Practice cases"
          subtitle="Read the scan, make the call"
          onPress={() => navigation.navigate('PracticeCases')}
        />
      </RowGroup>
      <Touchable onPress={() => navigation.navigate('Sources')} style={styles.citation}>
        <Text variant="caption" weight="regular" color="textMuted">
          {manifest.guidelineCitation}
        </Text>
        <XStack flexWrap="wrap">
          <Text variant="caption" weight="regular" color="textMuted">
            {`Content version ${manifest.version} · `}
          </Text>
          <Text variant="caption" weight="semibold" color="accent">
            Sources
          </Text>
        </XStack>
      </Touchable>
      {discardDialog}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ citation: { gap: 4, paddingHorizontal: 4 } });
