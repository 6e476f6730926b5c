import FileX from 'lucide-react-native/icons/file-x';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { EmptyState, HeaderButton, Screen } from '../../../components';
import { AnnotationSheet } from '../../components/history/AnnotationSheet';
import { useHistoryStore } from '../../hooks/appState';
import type { HistoryRecord } from '../../services/history/historyRecord';
import type { ScreenProps } from '../navigation/rootStack';
import { CalculationRecordView } from './CalculationRecordView';
import { DeleteRecordRow } from './DeleteRecordRow';
import { RecordHeading } from './RecordHeading';
import { RepeatButton } from './RepeatButton';
import { RunRecordView } from './RunRecordView';
import { UNAVAILABLE_RECORD_TEXTS } from './unavailableRecordTexts';

function getRecordTitle(record: HistoryRecord): string {
  return record.kind === 'run' ? record.algorithmName : record.calculation.calculatorName;
}

export function RecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecordDetail'>): ReactElement {
  const { recordKey } = route.params;
  const historyStore = useHistoryStore();
  // Held in state, so that a deleted record stays on screen during the back transition.
  const [entry, setEntry] = useState(() => historyStore.getEntry(recordKey));
  const [isEditing, setIsEditing] = useState(false);

  useLayoutEffect(() => {
    if (entry.status !== 'readable') return;
    navigation.setOptions({
      title: getRecordTitle(entry.record),
      headerRight: () => <HeaderButton label="Edit" onPress={() => setIsEditing(true)} />,
    });
  }, [navigation, entry]);

  if (entry.status !== 'readable') {
    const { title, message } = UNAVAILABLE_RECORD_TEXTS[entry.status];
    return (
      <Screen>
        <EmptyState icon={FileX} tone="warning" title={title} message={message} />
        <DeleteRecordRow entry={entry} />
      </Screen>
    );
  }

  function finishEditing(): void {
    setEntry(historyStore.getEntry(recordKey));
    setIsEditing(false);
  }

  const { record } = entry;
  return (
    <Screen footer={<RepeatButton record={record} />}>
      <RecordHeading record={record} />
      {record.kind === 'run' ? (
        <RunRecordView record={record} />
      ) : (
        <CalculationRecordView record={record} />
      )}
      <DeleteRecordRow entry={entry} />
      {isEditing && (
        <AnnotationSheet
          title="Edit label and note"
          initialAnnotation={{ label: record.label, note: record.note }}
          successMessage="Changes saved"
          writeAnnotation={(annotation) => historyStore.editRecord(recordKey, annotation)}
          onSaved={finishEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
