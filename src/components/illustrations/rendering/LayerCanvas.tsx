import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  type PathProps,
} from 'react-native-svg';
import { isMoving } from '../drawing/scene';
import type { Brush, Gradient, Layer, Rect, SceneForm } from '../drawing/scene';
import { memoizeByObject } from '../../../services/cache/memoizeByObject';
import { getLayerFrame, interpolateKeyframes, sampleKeyframes } from './sampleLayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const getKeyframes = memoizeByObject(sampleKeyframes);

/** A fixed phase, or one that advances on the UI thread. */
export type Phase = number | SharedValue<number>;

interface LayerProps<LayerPhase> {
  layer: Layer;
  phase: LayerPhase;
  paints: PathProps[];
}

function StillLayer({ layer, phase, paints }: LayerProps<number>): ReactElement[] {
  const frame = getLayerFrame(layer, phase);
  return paints.map((paint, index) => <Path key={index} {...paint} {...frame} />);
}

function MovingLayer({ layer, phase, paints }: LayerProps<SharedValue<number>>): ReactElement[] {
  const keyframes = getKeyframes(layer);
  const frame = useAnimatedProps(() => interpolateKeyframes(keyframes, phase.get()));
  return paints.map((paint, index) => (
    <AnimatedPath key={index} {...paint} animatedProps={frame} />
  ));
}

function renderGradient(gradient: Gradient, id: string): ReactElement {
  const common = {
    id,
    gradientUnits: 'userSpaceOnUse' as const,
    children: gradient.stops.map(([offset, color, opacity = 1]) => (
      <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
    )),
  };
  if (gradient.type === 'radial') {
    const [x, y] = gradient.center;
    return <RadialGradient key={id} cx={x} cy={y} r={gradient.radius} {...common} />;
  }
  const { start, end } = gradient;
  return (
    <LinearGradient key={id} x1={start[0]} y1={start[1]} x2={end[0]} y2={end[1]} {...common} />
  );
}

function listGradients(layers: readonly Layer[]): Gradient[] {
  const brushes = layers.flatMap(({ paints }) =>
    paints.flatMap(({ fill, stroke }) => [fill, stroke]),
  );
  return [...new Set(brushes.filter((brush) => typeof brush === 'object'))];
}

interface LayerCanvasProps {
  layers: readonly Layer[];
  viewBox: Rect;
  form: SceneForm;
  phase: Phase;
}

/** Draws `layers` in one SVG that fills its parent. */
export const LayerCanvas = memo(function LayerCanvas({
  layers,
  viewBox,
  form,
  phase,
}: LayerCanvasProps): ReactElement {
  const canvasId = useId();
  const visibleLayers = layers.filter((layer) => (layer.form ?? form) === form);
  const gradients = listGradients(visibleLayers);
  const formatBrush = (brush: Brush = 'none'): string =>
    typeof brush === 'string' ? brush : `url(#${canvasId}${gradients.indexOf(brush)})`;

  function renderLayer(layer: Layer): ReactElement {
    const paints = layer.paints.map((paint): PathProps => ({
      ...paint,
      fill: formatBrush(paint.fill),
      stroke: formatBrush(paint.stroke),
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    }));
    if (typeof phase === 'number' || !isMoving(layer)) {
      const stillPhase = typeof phase === 'number' ? phase : 0;
      return <StillLayer key={layer.name} layer={layer} phase={stillPhase} paints={paints} />;
    }
    return <MovingLayer key={layer.name} layer={layer} phase={phase} paints={paints} />;
  }

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {gradients.map((gradient, index) => renderGradient(gradient, `${canvasId}${index}`))}
      </Defs>
      {visibleLayers.map(renderLayer)}
    </Svg>
  );
});
