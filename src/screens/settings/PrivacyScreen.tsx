import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { IconTile, ListRow, RowGroup, Screen, Text } from '../../../components';

const PRIVACY_FACTS = [
  {
    icon: WifiOff,
    title: 'Nothing is sent',
    text: 'Sonotrail works offline. It has no account, analytics or advertising, and shares nothing with third parties.',
  },
  {
    icon: ShieldCheck,
    title: 'No permissions',
    text: 'It does not ask for your camera, location, contacts or anything else.',
  },
  {
    icon: CloudOff,
    title: 'Not in your backups',
    text: 'History is left out of cloud backups and transfers to a new phone. Removing the app removes it for good.',
  },
  {
    icon: UserRoundX,
    title: 'Leave out patient identifiers',
    text: 'Labels and notes are stored as you type them and are not checked. Anyone who can unlock this phone can read them.',
  },
  {
    icon: Eraser,
    title: 'Erasing your data',
    text: 'Text that you edit or delete can remain in the app’s private file. Delete all history, in Settings, erases that too.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <Text role="heading" variant="title" padding={4}>
        Your records stay on this phone
      </Text>
      <RowGroup>
        {PRIVACY_FACTS.map(({ icon, title, text }) => (
          <ListRow key={title} leading={<IconTile icon={icon} />} title={title} subtitle={text} />
        ))}
      </RowGroup>
    </Screen>
  );
}
