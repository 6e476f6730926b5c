import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Sheet, Text, Touchable, XStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { Source } from '../../services/content/schemas/sourceSchema';
import { Citation } from './Citation';

/** Source names that open their citation. The sheet is a child, so it works inside a modal. */
export function SourceLinks({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const content = useContent();
  const [openSource, setOpenSource] = useState<Source>();
  const sources = [...new Set(sourceIds)].map((sourceId) => getById(content.sources, sourceId));
  return (
    <XStack flexWrap="wrap" columnGap={16} flexShrink={1}>
      {sources.map((source) => (
        <Touchable
          key={source.id}
          aria-label={`Source: ${source.shortName}`}
          hitSlop={2}
          onPress={() => setOpenSource(source)}
          style={styles.link}
        >
          <Icon icon={BookOpen} size={15} color="accent" />
          <Text variant="secondary" weight="medium" color="accent" flexShrink={1}>
            {source.shortName}
          </Text>
        </Touchable>
      ))}
      {openSource && (
        <Sheet isOpen title={openSource.shortName} onClose={() => setOpenSource(undefined)}>
          <Card padding={16}>
            <Citation source={openSource} />
          </Card>
        </Sheet>
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: 44,
    maxWidth: '100%',
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
