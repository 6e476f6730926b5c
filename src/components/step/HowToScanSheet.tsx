import type { ReactElement } from 'react';
import { BulletList, Card, Sheet } from '../../../components';
import type { StepNode } from '../../services/content/schemas/algorithmSchema';
import { ProbePosition } from '../positions/ProbePosition';
import { SourceLinks } from '../reference/SourceLinks';
import { TermChips } from '../reference/TermChips';

interface HowToScanSheetProps {
  node: StepNode;
  onClose: () => void;
}

/** The probe position, the hint and the glossary terms of a step. */
export function HowToScanSheet({ node, onClose }: HowToScanSheetProps): ReactElement {
  const optionTexts = node.options.flatMap(({ label, description }) => [label, description]);
  return (
    <Sheet isOpen title="How to scan" onClose={onClose}>
      {node.ultrasoundViewId && <ProbePosition ultrasoundViewId={node.ultrasoundViewId} />}
      <Card padding={16}>
        <BulletList items={node.hint.split('\n')} />
      </Card>
      <TermChips texts={[node.title, node.prompt, node.hint, ...optionTexts]} />
      <SourceLinks sourceIds={node.sourceIds} />
    </Sheet>
  );
}
