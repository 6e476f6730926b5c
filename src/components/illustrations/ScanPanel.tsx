import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CARD_RADIUS, Icon, MIN_TOUCH_SIZE, ScanTheme, Text, Touchable } from '../../../components';
import { scanColors } from './drawing/paints';
import type { PauseState } from './usePause';

interface ScanPanelProps extends PauseState {
  /** Follow the word "Illustration". Those that are undefined are left out. */
  captionParts: readonly (string | undefined)[];
  style?: ViewStyle;
  children: ReactNode;
}

/** The dark card around scenes, with their caption and pause control. */
export function ScanPanel({
  captionParts,
  isPaused,
  togglePause,
  style,
  children,
}: ScanPanelProps): ReactElement {
  return (
    <ScanTheme>
      <View accessibilityIgnoresInvertColors style={[styles.panel, style]}>
        {children}
        <Text
          variant="caption"
          color="textMuted"
          maxScale={1.4}
          paddingLeft={14}
          paddingRight={MIN_TOUCH_SIZE}
          paddingTop={2}
          paddingBottom={10}
        >
          {['Illustration', ...captionParts].filter(Boolean).join(' · ')}
        </Text>
        <Touchable
          aria-label={isPaused ? 'Play illustration' : 'Pause illustration'}
          onPress={togglePause}
          style={styles.pauseButton}
        >
          <Icon icon={isPaused ? Play : Pause} size={16} color="text" />
        </Touchable>
      </View>
    </ScanTheme>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: scanColors.scanBackground,
    borderColor: scanColors.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  pauseButton: {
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
