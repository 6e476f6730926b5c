import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TOUCH_SIZE, Touchable } from '../../../components';
import type { PauseState } from './usePause';

/** Positions itself in the bottom right corner of its parent. */
export function PauseButton({ isPaused, togglePause }: PauseState): ReactElement {
  return (
    <Touchable
      aria-label={isPaused ? 'Play illustration' : 'Pause illustration'}
      onPress={togglePause}
      style={styles.button}
    >
      <Icon icon={isPaused ? Play : Pause} size={16} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
});
