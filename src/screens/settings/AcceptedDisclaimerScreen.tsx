import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Callout, Screen } from '../../../components';
import { DisclaimerText } from '../../components/DisclaimerText';
import { useContent, useSettings } from '../../hooks/appState';
import { formatDateTime } from '../../services/history/formatTime';

export function AcceptedDisclaimerScreen(): ReactElement {
  const { acceptedAt } = useSettings();
  const { version } = useContent().manifest;
  return (
    <Screen>
      <DisclaimerText />
      <Callout
        tone="accent"
        icon={CircleCheck}
        title={acceptedAt ? `Accepted ${formatDateTime(acceptedAt)}` : 'Accepted'}
        message={`You confirmed that you are a healthcare professional, for content version ${version}.`}
      />
    </Screen>
  );
}
