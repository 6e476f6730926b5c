import type { ReactElement, ReactNode } from 'react';
import { ButtonRow, Screen, Text } from '../../../../components';
import { LegRaisePosition } from '../../../components/positions/LegRaisePosition';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';
import { GuideHeading } from './GuideHeading';

interface RaiseStepProps {
  guide: LegRaiseGuide;
  /** The precaution before the timer starts, and the timer afterward. */
  banner: ReactNode;
  /** The footer's buttons. */
  children: ReactNode;
}

export function RaiseStep({ guide, banner, children }: RaiseStepProps): ReactElement {
  return (
    <Screen footer={<ButtonRow>{children}</ButtonRow>}>
      <GuideHeading stepIndex={1} />
      {banner}
      <Text paddingHorizontal={4}>{guide.raiseInstruction}</Text>
      <LegRaisePosition position="legsRaised" />
    </Screen>
  );
}
