import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from '@tamagui/stacks';
import { Icon } from './Icon';
import { Text } from './Text';
import { SCREEN_PADDING } from './theme/metrics';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

const TOAST_KINDS = {
  success: { icon: CircleCheck, background: 'text', foreground: 'background', durationMs: 2000 },
  error: { icon: CircleAlert, background: 'critical', foreground: 'onCritical', durationMs: 6000 },
} as const;

interface ToastState {
  toast: Toast | undefined;
  /** Mounted hosts, oldest first. Only the last one is above every modal. */
  hostIds: string[];
  setHostIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => {});
const ToastStateContext = createContext<ToastState>({
  toast: undefined,
  hostIds: [],
  setHostIds: () => {},
});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(undefined), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, hostIds, setHostIds }}>
        {children}
        <ToastHost />
      </ToastStateContext>
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

/** Displays the toast. A native modal covers the root view, so each one mounts its own host. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const { toast, hostIds, setHostIds } = useContext(ToastStateContext);

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  if (!toast || hostIds.at(-1) !== hostId) return null;
  const { icon, background, foreground } = TOAST_KINDS[toast.kind];
  return (
    <View role="alert" style={[styles.host, { top: insets.top + 8 }]}>
      <XStack
        maxWidth={480}
        flexShrink={1}
        alignItems="center"
        gap={10}
        paddingHorizontal={16}
        paddingVertical={12}
        borderRadius="$control"
        backgroundColor={`$${background}`}
      >
        <Icon icon={icon} size={20} color={foreground} />
        <Text variant="secondary" weight="medium" color={foreground} flexShrink={1} maxScale={1.5}>
          {toast.message}
        </Text>
      </XStack>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
