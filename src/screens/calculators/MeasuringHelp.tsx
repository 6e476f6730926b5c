import { memo, type ReactElement } from 'react';
import { BulletList, Card, Disclosure, Section, Text } from '../../../components';
import { IllustrationCard } from '../../components/illustrations/IllustrationCard';
import { SourceLinks } from '../../components/reference/SourceLinks';
import type { Calculator, Mode } from '../../services/content/schemas/calculatorSchema';

interface MeasuringHelpProps {
  calculator: Calculator;
  mode?: Mode;
}

/** Memoized, so that a keystroke does not render the illustration. */
export const MeasuringHelp = memo(function MeasuringHelp({
  calculator,
  mode,
}: MeasuringHelpProps): ReactElement {
  return (
    <>
      <Section title="How to measure">
        <IllustrationCard illustrationId={calculator.illustrationId} />
        <Card padding={16}>
          <BulletList items={calculator.instructions} />
        </Card>
        {mode && (
          <Card padding={16} paddingBottom={4} gap={4}>
            <Text weight="semibold">{mode.label}</Text>
            <Text>{mode.technique}</Text>
            <SourceLinks sourceIds={mode.sourceIds} />
          </Card>
        )}
      </Section>
      <Disclosure title="When this misleads">
        <BulletList items={calculator.pitfalls} />
        <SourceLinks sourceIds={calculator.sourceIds} />
      </Disclosure>
    </>
  );
});
