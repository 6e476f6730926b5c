import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon, RowGroup, Section, Text, TONE_COLORS, XStack, YStack } from '../../../components';
import { SourceLinks } from '../../components/reference/SourceLinks';
import { RULE_SEPARATOR } from '../../services/calculators/describeConditions';
import type { Threshold, ThresholdTable } from '../../services/calculators/listThresholds';
import type { Verdict } from '../../services/content/schemas/calculatorSchema';

interface ThresholdRowProps {
  threshold: Threshold;
  isActive: boolean;
  hasSources: boolean;
}

function ThresholdRow({ threshold, isActive, hasSources }: ThresholdRowProps): ReactElement {
  const { rule, outcome, sourceIds, verdict } = threshold;
  const ruleLines = rule.split(RULE_SEPARATOR).join('\n');
  const color = isActive && verdict ? TONE_COLORS[verdict.tone].foreground : 'text';
  return (
    <YStack paddingHorizontal={16} paddingTop={12} paddingBottom={hasSources ? 2 : 12}>
      <XStack gap={12} alignItems="center">
        <Text flex={1} weight={isActive ? 'semibold' : 'regular'} color={color}>
          {rule ? <Text variant="secondary" color="textMuted">{`${ruleLines}\n`}</Text> : null}
          {outcome}
        </Text>
        {isActive && <Icon icon={CircleCheck} size={20} color={color} />}
      </XStack>
      {hasSources && <SourceLinks sourceIds={sourceIds} />}
    </YStack>
  );
}

/** Returns the sources that every threshold has, when no threshold has others. */
function findSharedSourceIds(thresholds: readonly Threshold[]): string[] | undefined {
  const sourceIds = thresholds[0]?.sourceIds ?? [];
  const isShared = thresholds.every((threshold) => threshold.sourceIds.join() === sourceIds.join());
  return isShared && thresholds.length > 1 ? sourceIds : undefined;
}

interface ThresholdTablesProps {
  tables: readonly ThresholdTable[];
  activeVerdicts: readonly (Verdict | undefined)[];
}

export function ThresholdTables({ tables, activeVerdicts }: ThresholdTablesProps): ReactElement[] {
  return tables.map(({ title, thresholds }) => {
    const sharedSourceIds = findSharedSourceIds(thresholds);
    return (
      <Section key={title} title={title}>
        <RowGroup>
          {thresholds.map((threshold) => (
            <ThresholdRow
              key={`${threshold.rule}/${threshold.outcome}`}
              threshold={threshold}
              isActive={
                threshold.verdict !== undefined && activeVerdicts.includes(threshold.verdict)
              }
              hasSources={!sharedSourceIds}
            />
          ))}
          {sharedSourceIds && (
            <YStack paddingHorizontal={16} paddingVertical={2}>
              <SourceLinks sourceIds={sharedSourceIds} />
            </YStack>
          )}
        </RowGroup>
      </Section>
    );
  });
}
