import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { BulletList, Callout, Card, IconTile, Section, Text, YStack } from '../../../components';
import { listCriticalAlerts } from '../../services/algorithm/listAlerts';
import type { StepCalculation } from '../../services/algorithm/run';
import type { ResultProfile, RunResult } from '../../services/algorithm/runResult';
import { AnswerRows } from './AnswerRows';
import { CriticalAlerts } from './CriticalAlerts';
import { ProfileCard } from './ProfileCard';
import { UnassessedStepRow } from './UnassessedStepRow';

function isTied(profile: ResultProfile, profiles: readonly ResultProfile[]): boolean {
  return profiles.some((other) => other !== profile && other.rank === profile.rank);
}

function getRankLabel(profile: ResultProfile, likely: readonly ResultProfile[]): string {
  if (profile.rank > 1) return 'Also likely';
  return isTied(profile, likely) ? 'Likely' : 'Most likely';
}

interface RunResultViewProps {
  result: RunResult;
  calculations: readonly StepCalculation[];
  /** Shown between the ranking and the answers, such as the comparison with an earlier scan. */
  comparison?: ReactNode;
  /** Pass false to omit the links to profiles and calculators. */
  hasLinks?: boolean;
  /** Given while the run can still be changed. */
  onOpenStep?: (nodeId: string) => void;
  onOpenCalculation?: (stepCalculation: StepCalculation) => void;
}

/** Renders a live or a saved result from its own text. Place it directly in a `Screen`. */
export function RunResultView({
  result,
  calculations,
  comparison,
  hasLinks = true,
  onOpenStep,
  onOpenCalculation,
}: RunResultViewProps): ReactElement {
  const { alerts, summary, likely, possible, notExcluded } = result;
  const cardProps = { result, hasLinks, onOpenStep };
  const cautions = alerts.filter(({ severity }) => severity === 'caution');
  // The answers are below the fold, so they render after the alerts and the ranking.
  const shouldRenderAnswers = useDeferredValue(true, false);
  return (
    <>
      <CriticalAlerts alerts={listCriticalAlerts(result)} />
      {summary && likely.length > 0 && (
        <Callout tone="neutral" icon={Layers} title={summary.title} message={summary.text} />
      )}
      {summary && likely.length === 0 && (
        <Card padding={16} gap={12}>
          <IconTile icon={SearchX} tone="neutral" size={48} />
          <YStack gap={4}>
            <Text role="heading" variant="title">
              {summary.title}
            </Text>
            <Text color="textMuted">{summary.text}</Text>
          </YStack>
        </Card>
      )}
      {likely.map((profile) => (
        <ProfileCard
          key={profile.profileId}
          profile={profile}
          isTied={isTied(profile, likely)}
          rankLabel={getRankLabel(profile, likely)}
          {...cardProps}
        />
      ))}
      {comparison}
      {(cautions.length > 0 || result.notes.length > 0) && (
        <Section title="Keep in mind">
          {cautions.map(({ id, title, message, actions }) => (
            <Callout key={id} tone="warning" icon={CircleAlert} title={title} message={message}>
              {actions.length > 0 && (
                <YStack paddingTop={6}>
                  <BulletList items={actions.map(({ text }) => text)} variant="secondary" />
                </YStack>
              )}
            </Callout>
          ))}
          {result.notes.map((note) => (
            <Callout key={note} tone="neutral" icon={Info} message={note} />
          ))}
        </Section>
      )}
      {possible.length > 0 && (
        <Section title="Possible">
          {possible.map((profile) => (
            <ProfileCard
              key={profile.profileId}
              profile={profile}
              isTied={isTied(profile, possible)}
              {...cardProps}
            />
          ))}
        </Section>
      )}
      {notExcluded.length > 0 && (
        <Section title="Not excluded">
          {notExcluded.map(({ profileId, name, unassessedSteps }) => (
            <UnassessedStepRow
              key={profileId}
              title={name}
              steps={unassessedSteps}
              onOpenStep={onOpenStep}
            />
          ))}
        </Section>
      )}
      {shouldRenderAnswers && (
        <Section title="Your findings">
          <AnswerRows
            steps={result.steps}
            calculations={calculations}
            onOpenStep={onOpenStep}
            onOpenCalculation={onOpenCalculation}
          />
        </Section>
      )}
    </>
  );
}
