import { useNavigation } from '@react-navigation/native';
import Funnel from 'lucide-react-native/icons/funnel';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, EmptyState } from '../../../components';
import { TabScreen } from '../../components/TabScreen';
import { useRecordKeys } from '../../hooks/useRecordKeys';
import { ALL_RECORDS_PREFIX, HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const keys = useRecordKeys();
  const [keyPrefix, setKeyPrefix] = useState(ALL_RECORDS_PREFIX);
  const matchingKeys = useMemo(
    () => keys.filter((key) => key.startsWith(keyPrefix)),
    [keys, keyPrefix],
  );

  if (keys.length === 0) {
    // The filters are hidden here, and a leftover one would hide the next saved record.
    if (keyPrefix !== ALL_RECORDS_PREFIX) setKeyPrefix(ALL_RECORDS_PREFIX);
    return (
      <TabScreen title="History">
        <EmptyState
          icon={History}
          title="No saved assessments yet"
          message="Runs and calculations that you save appear here. They stay on this phone."
        >
          <Button
            label="Start an assessment"
            onPress={() => navigation.navigate('Tabs', { screen: 'Algorithms' })}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  const hasMatch = matchingKeys.length > 0;
  return (
    <TabScreen
      title="History"
      layout={hasMatch ? 'list' : 'scroll'}
      header={<HistoryFilters keyPrefix={keyPrefix} onChange={setKeyPrefix} />}
    >
      {hasMatch ? (
        <HistoryList key={keyPrefix} keys={matchingKeys} />
      ) : (
        <EmptyState icon={Funnel} title="Nothing of this type" message="Choose another type above.">
          <Button
            label="Show all"
            variant="tinted"
            onPress={() => setKeyPrefix(ALL_RECORDS_PREFIX)}
          />
        </EmptyState>
      )}
    </TabScreen>
  );
}
