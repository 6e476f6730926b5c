import type { ReactElement } from 'react';
import type licenses from '../../../assets/licenses.json';
import { Card, RowGroup, Section, Sheet, Text, YStack } from '../../../components';

export type License = (typeof licenses)[number];

export function LicenseSheet({
  license,
  onClose,
}: {
  license: License;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet isOpen title={license.name} onClose={onClose}>
      <Section title="Components">
        <RowGroup>
          {license.notices.map(({ names, copyright }) => (
            <YStack key={copyright} paddingHorizontal={16} paddingVertical={12} gap={2}>
              <Text variant="secondary" weight="semibold">
                {names.join(', ')}
              </Text>
              <Text variant="secondary" color="textMuted">
                {copyright}
              </Text>
            </YStack>
          ))}
        </RowGroup>
      </Section>
      <Section title="Terms">
        <Card padding={16} gap={12}>
          {/* One view per paragraph: iOS draws nothing for a text view beyond its texture limit. */}
          {license.text.split('\n\n').map((paragraph, paragraphIndex) => (
            <Text key={paragraphIndex} variant="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      </Section>
    </Sheet>
  );
}
