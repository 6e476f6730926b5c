import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactElement } from 'react';
import { Chip, XStack } from '../../../../components';
import { IllustrationCard } from '../../../components/illustrations/IllustrationCard';
import { HowToScanSheet } from '../../../components/step/HowToScanSheet';
import type { StepNode } from '../../../services/content/schemas/algorithmSchema';
import type { CaseScan } from '../../../services/practice/caseScans';

interface QuestionScanProps {
  node: StepNode;
  scan: CaseScan;
  isAnswered: boolean;
}

export function QuestionScan({ node, scan, isAnswered }: QuestionScanProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <IllustrationCard
        illustrationId={scan.illustrationId}
        isConcealed={!isAnswered || scan.labels !== undefined}
        labels={isAnswered ? scan.labels : undefined}
        isFlexible
      >
        <XStack paddingHorizontal={10} paddingTop={2}>
          <Chip
            label="How to scan"
            icon={Crosshair}
            maxScale={1.1}
            onPress={() => setIsHelpOpen(true)}
          />
        </XStack>
      </IllustrationCard>
      {isHelpOpen && <HowToScanSheet node={node} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
