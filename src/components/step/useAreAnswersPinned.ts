import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutScale } from '../../../components';

/** Below this safe-area height, in points at 100% text, five pinned answers would hide the question. */
const MIN_PINNED_LAYOUT_HEIGHT = 720;

/** Returns false on a small phone or with large text, where the whole step scrolls. */
export function useAreAnswersPinned(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / useLayoutScale().scale >= MIN_PINNED_LAYOUT_HEIGHT;
}
