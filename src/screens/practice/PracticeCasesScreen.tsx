import { useSelector } from '@legendapp/state/react';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Card, IconTile, ListRow, RowGroup, Screen, Section, Text } from '../../../components';
import { useContent, usePracticeStore } from '../../hooks/appState';
import type { PracticeCase } from '../../services/content/schemas/practiceCaseSchema';
import type { Score } from '../../services/practice/scores';
import type { ScreenProps } from '../navigation/rootStack';
import { DIFFICULTY_LABELS } from './difficultyLabels';
import { SegmentBar } from './SegmentBar';

interface CaseRowProps {
  practiceCase: PracticeCase;
  score: Score | undefined;
  onPress: () => void;
}

function CaseRow({ practiceCase, score, onPress }: CaseRowProps): ReactElement {
  const difficulty = DIFFICULTY_LABELS[practiceCase.difficulty];
  return (
    <ListRow
      leading={score ? <IconTile icon={Check} /> : <IconTile icon={UserRound} tone="neutral" />}
      title={practiceCase.title}
      subtitle={
        score
          ? `${difficulty} · Last score ${score.correctCount} of ${score.questionCount}`
          : difficulty
      }
      onPress={onPress}
    />
  );
}

export function PracticeCasesScreen({ navigation }: ScreenProps<'PracticeCases'>): ReactElement {
  const { algorithms, practiceCases } = useContent();
  const { cases } = practiceCases;
  const scores = useSelector(usePracticeStore().scores$);
  const finishedCount = Object.keys(scores).length;
  return (
    <Screen>
      <Card padding={16} gap={10}>
        <Text role="heading" variant="title">
          Read the scan, make the call
        </Text>
        <Text variant="secondary" color="textMuted">
          The patients are fictional and the scans are drawings. Nothing you do here enters History
          or changes a run in progress.
        </Text>
        <SegmentBar
          colors={cases.map((_, index) => (index < finishedCount ? 'accent' : 'border'))}
        />
        <Text variant="secondary" weight="semibold" isTabular>
          {`${finishedCount} of ${cases.length} cases finished`}
        </Text>
      </Card>
      {algorithms.map((algorithm) => (
        <Section key={algorithm.id} title={algorithm.name}>
          <RowGroup>
            {cases
              .filter(({ algorithmId }) => algorithmId === algorithm.id)
              .map((practiceCase) => (
                <CaseRow
                  key={practiceCase.id}
                  practiceCase={practiceCase}
                  score={scores[practiceCase.id]}
                  onPress={() => navigation.navigate('PracticeCase', { caseId: practiceCase.id })}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
