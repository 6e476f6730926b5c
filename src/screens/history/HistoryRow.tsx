import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { IconTile, ListRow, Text, useLayoutScale } from '../../../components';
import { getCalculatorIcon } from '../../components/calculation/calculatorIcons';
import { useSettings } from '../../hooks/appState';
import { formatTime } from '../../services/history/formatTime';
import { getEntryTimestamp } from '../../services/history/groupEntriesByDay';
import type { HistoryRecord } from '../../services/history/historyRecord';
import type { HistoryEntry } from '../../services/history/recordStorage';
import { summarizeRecord } from '../../services/history/summarizeRecord';
import { UNAVAILABLE_RECORD_TEXTS } from './unavailableRecordTexts';

function getRecordIcon(record: HistoryRecord): LucideIcon {
  if (record.kind === 'calculation') return getCalculatorIcon(record.calculation.calculatorId);
  return record.algorithmId === 'dyspnea' ? Wind : HeartPulse;
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const navigation = useNavigation();
  const { diameterUnit } = useSettings();
  const { isStacked } = useLayoutScale();
  const isReadable = entry.status === 'readable';
  const { title, subtitle } = isReadable
    ? summarizeRecord(entry.record, diameterUnit)
    : UNAVAILABLE_RECORD_TEXTS[entry.status];
  const timestamp = getEntryTimestamp(entry);
  const time = timestamp && formatTime(timestamp);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        isReadable ? (
          <IconTile icon={getRecordIcon(entry.record)} />
        ) : (
          <IconTile icon={FileX} tone="warning" />
        )
      }
      value={isStacked ? time : undefined}
      trailing={
        isStacked ? null : (
          <Text variant="secondary" color="textMuted" isTabular>
            {time}
          </Text>
        )
      }
      onPress={() => navigation.navigate('RecordDetail', { recordKey: entry.key })}
    />
  );
}
