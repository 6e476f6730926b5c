import type { ReactElement } from 'react';
import { BulletList, Card, Text } from '../../../components';
import type { StepNode } from '../../services/content/schemas/algorithmSchema';
import { TermChips } from '../reference/TermChips';

/** Stands in for the illustration on a step that needs no scan. */
export function CauseList({ node }: { node: StepNode }): ReactElement {
  return (
    <>
      <Card padding={16}>
        <BulletList items={node.causes ?? []} />
      </Card>
      <Text variant="secondary" color="textMuted" paddingHorizontal={4}>
        {node.hint}
      </Text>
      <TermChips texts={[node.prompt, node.hint, ...(node.causes ?? [])]} />
    </>
  );
}
