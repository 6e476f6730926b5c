import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Callout, Card, Text, YStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import { formatDateTime, formatTimeRange } from '../../services/history/formatTime';
import type { HistoryRecord } from '../../services/history/historyRecord';

/** The label, time and note of a record, and its content version when that is not the current one. */
export function RecordHeading({ record }: { record: HistoryRecord }): ReactElement {
  const { version } = useContent().manifest;
  return (
    <>
      <YStack paddingHorizontal={4} gap={2}>
        {record.label.trim() !== '' && (
          <Text role="heading" variant="title">
            {record.label}
          </Text>
        )}
        <Text variant="secondary" color="textMuted">
          {record.kind === 'run'
            ? formatTimeRange(record.recordedAt, record.completedAt)
            : formatDateTime(record.recordedAt)}
        </Text>
      </YStack>
      {record.note.trim() !== '' && (
        <Card paddingHorizontal={16} paddingVertical={12} gap={2}>
          <Text variant="secondary" color="textMuted">
            Note
          </Text>
          <Text>{record.note}</Text>
        </Card>
      )}
      {record.contentVersion !== version && (
        <Callout
          tone="neutral"
          icon={Info}
          title={`Saved with content version ${record.contentVersion}`}
          message={`Shown as it was saved. Guidance in the current version, ${version}, may differ.`}
        />
      )}
    </>
  );
}
