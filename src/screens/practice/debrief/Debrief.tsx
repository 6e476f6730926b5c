import { useSelector } from '@legendapp/state/react';
import { useState, type ReactElement } from 'react';
import { Button, Screen, SegmentedControl, Text, useDoubleTapLock } from '../../../../components';
import { RunResultView } from '../../../components/result/RunResultView';
import { useContent, usePracticeStore } from '../../../hooks/appState';
import { evaluateRun } from '../../../services/algorithm/evaluateRun';
import { listRevealedAnswers, type Attempt } from '../../../services/practice/attempt';
import { findNextCase } from '../../../services/practice/findNextCase';
import { DebriefProfile } from './DebriefProfile';
import { DebriefReview } from './DebriefReview';
import { ScoreCard } from './ScoreCard';

const SECTION_OPTIONS = [
  { value: 'review', label: 'Review' },
  { value: 'result', label: 'App’s result' },
  { value: 'profile', label: 'Profile' },
] as const;

type SectionName = (typeof SECTION_OPTIONS)[number]['value'];

interface DebriefProps {
  attempt: Attempt;
  onOpenCase: (caseId: string) => void;
}

export function Debrief({ attempt, onOpenCase }: DebriefProps): ReactElement {
  const { algorithm, practiceCase } = attempt;
  const content = useContent();
  const scores = useSelector(usePracticeStore().scores$);
  const [sectionName, setSectionName] = useState<SectionName>('review');
  // The footer appears where "See the debrief" was.
  const isLocked = useDoubleTapLock(practiceCase.id);
  const result = evaluateRun(content, algorithm, listRevealedAnswers(attempt));
  const nextCase = findNextCase(content.practiceCases.cases, practiceCase.id, scores);
  return (
    <Screen
      footer={
        nextCase && (
          <Button
            label="Next case"
            accessibilityLabel={`Next case: ${nextCase.title}`}
            isDisabled={isLocked}
            onPress={() => onOpenCase(nextCase.id)}
          />
        )
      }
    >
      <ScoreCard attempt={attempt} />
      <SegmentedControl
        label="Debrief section"
        options={SECTION_OPTIONS}
        value={sectionName}
        onChange={setSectionName}
      />
      {sectionName === 'review' && <DebriefReview attempt={attempt} />}
      {sectionName === 'result' && (
        <>
          <Text variant="secondary" color="textMuted" paddingHorizontal={4}>
            What the app would show for this fictional patient, with every step read correctly.
          </Text>
          <RunResultView result={result} calculations={[]} hasLinks={false} />
        </>
      )}
      {sectionName === 'profile' && (
        <DebriefProfile profileId={practiceCase.profileId} findingTags={result.findingTags} />
      )}
      <Button
        label="Try this case again"
        variant="secondary"
        onPress={() => onOpenCase(practiceCase.id)}
      />
    </Screen>
  );
}
