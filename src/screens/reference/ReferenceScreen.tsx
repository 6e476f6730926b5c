import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import Ruler from 'lucide-react-native/icons/ruler';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconTile, ListRow, RowGroup, Text, YStack } from '../../../components';
import { SearchTabScreen } from '../../components/reference/SearchTabScreen';
import { TermSheet } from '../../components/reference/TermSheet';
import { useContent } from '../../hooks/appState';
import type { GlossaryTerm } from '../../services/content/schemas/referenceSchemas';
import { groupTerms } from '../../services/reference/groupTerms';
import { getGlossaryIndex } from '../../services/search/contentIndexes';
import { TermRow } from './TermRow';

function GlossaryHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <YStack paddingTop={8} gap={20}>
      <RowGroup>
        <ListRow
          title="Normal values"
          subtitle="Ventricles, cardiac output and IVC"
          leading={<IconTile icon={Ruler} />}
          onPress={() => navigation.navigate('NormalValues')}
        />
        <ListRow
          title="Sources"
          subtitle="Guidelines and studies"
          leading={<IconTile icon={Library} />}
          onPress={() => navigation.navigate('Sources')}
        />
      </RowGroup>
      <Text role="heading" variant="title" paddingHorizontal={4}>
        Glossary
      </Text>
    </YStack>
  );
}

export function ReferenceScreen(): ReactElement {
  const navigation = useNavigation();
  const content = useContent();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();
  const sections = useMemo(
    () =>
      groupTerms(content.glossary).map(({ initial, terms }) => ({ title: initial, data: terms })),
    [content],
  );
  const showTerm = useCallback((term: GlossaryTerm) => {
    Keyboard.dismiss();
    setOpenTerm(term);
  }, []);

  function openCalculator(calculatorId: string): void {
    setOpenTerm(undefined);
    navigation.navigate('Calculator', { calculatorId });
  }

  return (
    <>
      <SearchTabScreen
        title="Reference"
        searchLabel="Search the glossary"
        searchIndex={getGlossaryIndex(content)}
        noMatchHint="Check the spelling, or try an abbreviation or a shorter word."
        sections={sections}
        header={<GlossaryHeader />}
        renderRow={(term) => <TermRow term={term} isTruncated onPress={showTerm} />}
        renderMatch={(term) => <TermRow term={term} onPress={showTerm} />}
      />
      {openTerm && (
        <TermSheet
          term={openTerm}
          onClose={() => setOpenTerm(undefined)}
          onOpenCalculator={openCalculator}
        />
      )}
    </>
  );
}
