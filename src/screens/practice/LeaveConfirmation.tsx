import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components';

/** While `isRequired`, asks before the close button, Android's back or a swipe leaves the screen. */
export function LeaveConfirmation({ isRequired }: { isRequired: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      title="Leave this case?"
      message="Your answers so far are not kept or scored."
      confirmLabel="Leave"
      cancelLabel="Keep going"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
