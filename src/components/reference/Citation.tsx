import type { ReactElement } from 'react';
import { Text, YStack } from '../../../components';
import type { Source } from '../../services/content/schemas/sourceSchema';

/** The full citation of `source`, and what the app takes from it. */
export function Citation({ source }: { source: Source }): ReactElement {
  return (
    <YStack gap={8}>
      <Text variant="secondary" userSelect="text">
        {source.doi ? `${source.citation}\ndoi:${source.doi}` : source.citation}
      </Text>
      <Text variant="secondary" color="textMuted">
        <Text variant="secondary" weight="semibold" color="textMuted">
          {'In this app: '}
        </Text>
        {source.usage}
      </Text>
    </YStack>
  );
}
