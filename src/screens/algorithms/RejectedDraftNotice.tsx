import { useSelector } from '@legendapp/state/react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Button, Callout, YStack } from '../../../components';
import { useRunStore } from '../../hooks/appState';

export function RejectedDraftNotice(): ReactElement | null {
  const { rejectedDraft$, discardRun } = useRunStore();
  const draft = useSelector(rejectedDraft$);
  if (!draft) return null;

  const message =
    draft.status === 'outdated'
      ? `It was started with content version ${draft.contentVersion}, and the steps may have changed since. Start a new run.`
      : 'Its stored answers could not be read. Start a new run.';
  return (
    <Callout
      tone="warning"
      icon={CircleAlert}
      title="Your unfinished run cannot be resumed"
      message={message}
    >
      <YStack alignItems="flex-start" marginLeft={-14} marginBottom={-12}>
        <Button label="Dismiss" variant="plain" onPress={discardRun} />
      </YStack>
    </Callout>
  );
}
