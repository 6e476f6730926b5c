import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Callout, Screen, Text } from '../../../../components';
import { LegRaisePosition } from '../../../components/positions/LegRaisePosition';
import type { LegRaiseTimer } from '../../../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import { GuideHeading } from './GuideHeading';
import { TimerCard } from './TimerCard';

interface RaiseStepProps {
  guide: LegRaiseGuide;
  timer: LegRaiseTimer | undefined;
  onBack: () => void;
  onStart: () => void;
  onEnterEarly: () => void;
}

export function RaiseStep({
  guide,
  timer,
  onBack,
  onStart,
  onEnterEarly,
}: RaiseStepProps): ReactElement {
  const footer = (
    <ButtonRow>
      <Button isFlexible variant="secondary" label={timer ? 'Stop' : 'Back'} onPress={onBack} />
      {timer ? (
        <Button isFlexible variant="tinted" label="Enter now" onPress={onEnterEarly} />
      ) : (
        <Button isFlexible icon={Timer} label="Start timer" onPress={onStart} />
      )}
    </ButtonRow>
  );
  return (
    // The key resets the scroll offset when the timer starts, which brings it into view.
    <Screen key={timer ? 'running' : 'ready'} footer={footer}>
      <GuideHeading stepIndex={1} />
      {timer ? (
        <TimerCard guide={guide} timer={timer} />
      ) : (
        <Callout tone="warning" icon={TriangleAlert} message={guide.precaution} />
      )}
      <Text paddingHorizontal={4}>{guide.raiseInstruction}</Text>
      <LegRaisePosition position="legsRaised" />
    </Screen>
  );
}
