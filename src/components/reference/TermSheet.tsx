import CalculatorIcon from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { Button, RowGroup, Section, Sheet, Text, YStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { GlossaryTerm } from '../../services/content/schemas/referenceSchemas';
import { IllustrationCard } from '../illustrations/IllustrationCard';
import { NormalValueRow } from './NormalValueRow';
import { SourceLinks } from './SourceLinks';

interface TermSheetProps {
  term: GlossaryTerm;
  onClose: () => void;
  /** Without it, the sheet has no control that leaves the current screen. */
  onOpenCalculator?: (calculatorId: string) => void;
}

export function TermSheet({ term, onClose, onOpenCalculator }: TermSheetProps): ReactElement {
  const content = useContent();
  const allNormalValues = content.normalValues.flatMap((table) => table.values);
  const normalValues = term.normalValueIds?.map((id) => getById(allNormalValues, id));
  const calculator = content.calculators.find(({ id }) => id === term.calculatorId);
  const calculatorButton = calculator && onOpenCalculator && (
    <Button
      variant="tinted"
      icon={CalculatorIcon}
      label={calculator.name}
      accessibilityLabel={`Open calculator: ${calculator.name}`}
      onPress={() => onOpenCalculator(calculator.id)}
    />
  );
  return (
    <Sheet
      isOpen
      title={term.abbreviation ?? term.term}
      onClose={onClose}
      footer={calculatorButton}
    >
      <YStack paddingHorizontal={4} gap={6}>
        {term.abbreviation ? (
          <Text weight="semibold" color="accent">
            {term.term}
          </Text>
        ) : null}
        <Text>{term.definition}</Text>
        {term.sourceIds && <SourceLinks sourceIds={term.sourceIds} />}
      </YStack>
      {normalValues && (
        <Section title="Normal range">
          <RowGroup>
            {normalValues.map((normalValue) => (
              <NormalValueRow key={normalValue.id} normalValue={normalValue} />
            ))}
          </RowGroup>
        </Section>
      )}
      {term.illustrationId ? <IllustrationCard illustrationId={term.illustrationId} /> : null}
    </Sheet>
  );
}
