import { useState, type ReactElement } from 'react';
import { Chip, XStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import type { GlossaryTerm } from '../../services/content/schemas/referenceSchemas';
import { findTerms } from '../../services/search/findTerms';
import { TermSheet } from './TermSheet';

/**
 * The glossary terms that occur in `texts`. A definition opens in a sheet that is a child of the
 * chips, so it works inside a modal, and that has no link to another screen.
 */
export function TermChips({ texts }: { texts: readonly string[] }): ReactElement | null {
  const content = useContent();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();
  const matches = findTerms(content, texts);
  if (matches.length === 0) return null;
  return (
    <XStack flexWrap="wrap" columnGap={8}>
      {matches.map(({ term, label }) => (
        <Chip
          key={term.id}
          label={label}
          accessibilityLabel={`Define ${label}`}
          tone="accent"
          onPress={() => setOpenTerm(term)}
        />
      ))}
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(undefined)} />}
    </XStack>
  );
}
