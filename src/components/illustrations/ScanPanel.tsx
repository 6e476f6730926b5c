import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CARD_RADIUS, MIN_TOUCH_SIZE, ScanTheme, Text } from '../../../components';
import { scanColors } from './drawing/paints';
import { PauseButton } from './PauseButton';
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
  style,
  children,
  ...pauseState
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
        <PauseButton {...pauseState} />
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
});
