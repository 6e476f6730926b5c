import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconTile, ListRow, RowGroup } from '../../components';
import { useContent } from '../hooks/appState';

export function DisclaimerText(): ReactElement {
  const { purpose, population, validation } = useContent().manifest.disclaimer;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Stethoscope} />}
        title={purpose.title}
        subtitle={purpose.text}
      />
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title={population.title}
        subtitle={population.text}
      />
      <ListRow
        leading={<IconTile icon={ShieldAlert} tone="warning" />}
        title={validation.title}
        subtitle={validation.text}
      />
    </RowGroup>
  );
}
