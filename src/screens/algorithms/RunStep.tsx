import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { useDeferredValue, type ReactElement } from 'react';
import { Button, ButtonRow, FadeIn, YStack, useDoubleTapLock } from '../../../components';
import { MeasurementLine } from '../../components/calculation/MeasurementLine';
import { BlockProgress } from '../../components/step/BlockProgress';
import { CauseList } from '../../components/step/CauseList';
import { StepLayout } from '../../components/step/StepLayout';
import { StepQuestion } from '../../components/step/StepQuestion';
import { useContent, useRunStore, useServices } from '../../hooks/appState';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { getCurrentStep, listSteps } from '../../services/algorithm/listSteps';
import type { Run } from '../../services/algorithm/run';
import { getById } from '../../services/content/getById';
import type { Algorithm } from '../../services/content/schemas/algorithmSchema';
import { Breadcrumb } from './Breadcrumb';
import { StepAlerts } from './StepAlerts';
import { StepAnswers } from './StepAnswers';
import { StepScan } from './StepScan';

interface RunStepProps {
  run: Run;
  algorithm: Algorithm;
}

/** The current step of a bedside run. */
export function RunStep({ run, algorithm }: RunStepProps): ReactElement {
  const navigation = useNavigation();
  const { calculators } = useContent();
  const { haptics } = useServices();
  const runStore = useRunStore();

  const steps = listSteps(algorithm, run.path);
  const step = getCurrentStep(steps, run);
  const { node, option } = step;
  const isFirstStep = step === steps[0];
  const isLocked = useDoubleTapLock(node.id);
  const calculator = node.calculator && getById(calculators, node.calculator.calculatorId);
  const measurement = run.calculations.find(({ nodeId }) => nodeId === node.id);

  // Deferred, so that drawing the next scan does not delay the next question.
  const deferredNode = useDeferredValue(node);
  const deferredOption = useDeferredValue(option);

  useAndroidBack(isFirstStep ? undefined : runStore.goToPreviousStep);

  function openResultIfCompleted(): void {
    if (runStore.run$.peek()?.status === 'completed') navigation.navigate('Result');
  }

  function selectAnswer(optionId: string): void {
    haptics.playSelection();
    runStore.answerAndAdvance(optionId);
    openResultIfCompleted();
  }

  function goToNextStep(): void {
    runStore.goToNextStep();
    openResultIfCompleted();
  }

  return (
    <StepLayout
      stepKey={measurement?.id ?? node.id}
      header={<StepAlerts algorithm={algorithm} path={run.path} />}
      illustration={<StepScan node={deferredNode} option={deferredOption} />}
      answers={
        <FadeIn key={node.id}>
          <YStack gap={6}>
            <StepAnswers step={step} isDisabled={isLocked} onSelect={selectAnswer} />
          </YStack>
        </FadeIn>
      }
      actions={
        <ButtonRow>
          <Button
            label="Back"
            variant="secondary"
            isFlexible
            isDisabled={isFirstStep}
            onPress={runStore.goToPreviousStep}
          />
          {calculator && (
            <Button
              label="Measure"
              accessibilityLabel={`Measure: ${calculator.name}`}
              icon={Calculator}
              variant="tinted"
              isFlexible
              onPress={() =>
                navigation.navigate('StepCalculator', {
                  calculatorId: calculator.id,
                  nodeId: node.id,
                  fixedModeId: node.calculator?.modeId,
                })
              }
            />
          )}
          <Button label="Next" isFlexible isDisabled={!option} onPress={goToNextStep} />
        </ButtonRow>
      }
    >
      <YStack marginTop={-8}>
        <BlockProgress
          blocks={algorithm.blocks}
          steps={steps}
          currentBlockId={node.blockId}
          onSelectStep={runStore.goToStep}
        />
        <Breadcrumb steps={steps} currentNodeId={node.id} onSelectStep={runStore.goToStep} />
        <StepQuestion title={node.title} prompt={node.prompt} />
      </YStack>
      {measurement && <MeasurementLine calculation={measurement.calculation} />}
      {node.causes && <CauseList node={node} />}
    </StepLayout>
  );
}
