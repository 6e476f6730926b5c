import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors } from '../../../components';

/** The panel is at most this tall. On a tablet it shows more than the view box on both sides. */
const MAX_HEIGHT = 300;

interface DrawingPanelProps {
  /** For screen readers. */
  description: string;
  viewBox: { x: number; y: number; width: number; height: number };
  /** SVG elements. */
  children: ReactNode;
}

export function DrawingPanel({ description, viewBox, children }: DrawingPanelProps): ReactElement {
  const colors = useColors();
  const { x, y, width, height } = viewBox;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ backgroundColor: colors.surfaceMuted }}
    >
      <View
        style={{
          width: '100%',
          maxWidth: (MAX_HEIGHT * width) / height,
          aspectRatio: width / height,
        }}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}
