import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../../components';

export function ContentErrorScreen(): ReactElement {
  return (
    <Screen safeEdges={['top', 'bottom']}>
      <EmptyState
        icon={FileX}
        tone="critical"
        title="Update or reinstall Sonotrail"
        message="Its clinical content is damaged, so no guidance is shown. Try an update first: reinstalling erases your saved history."
      />
    </Screen>
  );
}
