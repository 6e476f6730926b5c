import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { Chip, XStack } from '../../../components';
import type { ResultProfile } from '../../services/algorithm/runResult';

export function FindingChips({ profile }: { profile: ResultProfile }): ReactElement {
  return (
    <XStack flexWrap="wrap" gap={6}>
      {profile.findingsFor.map(({ tag, label }) => (
        <Chip key={tag} label={label} tone="accent" icon={Check} />
      ))}
      {profile.findingsAgainst.map(({ tag, label }) => (
        <Chip key={tag} label={`Against: ${label}`} tone="warning" icon={Minus} />
      ))}
    </XStack>
  );
}
