import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen } from '../../../components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      safeEdges={['top', 'bottom']}
      footer={<Button label="Back to Algorithms" onPress={() => resetErrorBoundary()} />}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown. Your saved records and your run in progress are kept."
      />
    </Screen>
  );
}
