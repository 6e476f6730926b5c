import type { ReactElement } from 'react';
import { Card, Sheet, Text } from '../../../components';
import type { Attempt } from '../../services/practice/attempt';
import { RevealedFindings } from './RevealedFindings';
import { VitalSigns } from './VitalSigns';

interface PatientSheetProps {
  attempt: Attempt;
  onClose: () => void;
}

export function PatientSheet({ attempt, onClose }: PatientSheetProps): ReactElement {
  const { presentation, vitals } = attempt.practiceCase;
  return (
    <Sheet isOpen title="Fictional patient" onClose={onClose}>
      <Card padding={16}>
        <Text>{presentation}</Text>
      </Card>
      <VitalSigns vitals={vitals} />
      <RevealedFindings attempt={attempt} />
    </Sheet>
  );
}
