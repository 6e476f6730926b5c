import { Fragment, type ReactElement } from 'react';
import { ListRow, RowGroup, YStack } from '../../../components';
import type { StepCalculation } from '../../services/algorithm/run';
import type { ResultStep } from '../../services/algorithm/runResult';
import { MeasurementLine } from '../calculation/MeasurementLine';

function describeAnswer({ answer, isAssessed }: ResultStep): string {
  if (!answer) return 'Not assessed';
  return isAssessed ? answer.summary : answer.label;
}

interface AnswerRowsProps {
  steps: readonly ResultStep[];
  calculations: readonly StepCalculation[];
  onOpenStep?: (nodeId: string) => void;
  onOpenCalculation?: (stepCalculation: StepCalculation) => void;
}

export function AnswerRows({
  steps,
  calculations,
  onOpenStep,
  onOpenCalculation,
}: AnswerRowsProps): ReactElement {
  return (
    <RowGroup>
      {steps.map((step) => {
        const linked = calculations.find(({ nodeId }) => nodeId === step.nodeId);
        return (
          <Fragment key={step.nodeId}>
            <ListRow
              title={step.title}
              value={describeAnswer(step)}
              valueColor={step.isAssessed ? 'text' : 'textMuted'}
              titleColor="textMuted"
              onPress={onOpenStep && (() => onOpenStep(step.nodeId))}
            />
            {linked && (
              <YStack paddingHorizontal={12} paddingBottom={12}>
                <MeasurementLine
                  calculation={linked.calculation}
                  onPress={onOpenCalculation && (() => onOpenCalculation(linked))}
                />
              </YStack>
            )}
          </Fragment>
        );
      })}
    </RowGroup>
  );
}
