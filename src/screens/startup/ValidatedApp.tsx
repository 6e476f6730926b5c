import { useSelector } from '@legendapp/state/react';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useShowToast } from '../../../components';
import { AppStateContext, type AppState } from '../../hooks/appState';
import { createHistoryStore } from '../../hooks/historyStore';
import { createPracticeStore } from '../../hooks/practiceStore';
import { createRunStore } from '../../hooks/runStore';
import { RootNavigator } from '../navigation/RootNavigator';
import { CrashScreen } from './CrashScreen';
import { DisclaimerScreen } from './DisclaimerScreen';

const DRAFT_FAILURE_MESSAGE =
  'Progress could not be stored. You can continue, but closing the app will lose it.';

type ValidatedAppProps = Pick<AppState, 'services' | 'content' | 'settingsStore'>;

/** Creates the stores, and shows the disclaimer until it is accepted for this content version. */
export function ValidatedApp({
  services,
  content,
  settingsStore,
}: ValidatedAppProps): ReactElement {
  const showToast = useShowToast();
  const [appState] = useState<AppState>(() => ({
    services,
    content,
    settingsStore,
    runStore: createRunStore(services, content, () =>
      showToast({ kind: 'error', message: DRAFT_FAILURE_MESSAGE }),
    ),
    historyStore: createHistoryStore(services, content),
    practiceStore: createPracticeStore(services, content),
  }));
  const { disclaimerAcceptedVersion } = useSelector(settingsStore.settings$);

  // The boundary is inside the stores, so that the run survives a render error.
  return (
    <AppStateContext value={appState}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {disclaimerAcceptedVersion === content.manifest.version ? (
          <RootNavigator />
        ) : (
          <DisclaimerScreen />
        )}
      </ErrorBoundary>
    </AppStateContext>
  );
}
