import type { ReactElement } from 'react';
import { Text } from '../../../components';

export function ColumnHeading({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" weight="semibold">
      {text}
    </Text>
  );
}

export function CellText({ text, isKey }: { text: string; isKey: boolean }): ReactElement {
  return (
    <Text
      variant="secondary"
      weight={isKey ? 'semibold' : 'regular'}
      color={isKey ? 'accent' : 'textMuted'}
    >
      {text}
    </Text>
  );
}
