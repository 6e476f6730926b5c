import { COLORS } from '../../../../components/theme/colors';
import type { FanField } from './fields';
import type { Brush, Gradient, GradientStop, Paint } from './scene';

/** The scan colors are the same in both themes. */
export const scanColors = COLORS.dark;

/** Returns the slightly cool gray of an echo with `brightness` from 0 to 100. */
export function getGray(brightness: number): string {
  const level = brightness * 2.55;
  const blue = Math.min(255, Math.round(level + 6));
  return `rgb(${Math.round(level * 0.97)},${Math.round(level)},${blue})`;
}

export const FLUID = getGray(4);

/** Returns a gradient along the beams. The offsets of `stops` are radii of `field`. */
export function createDepthGradient(field: FanField, stops: readonly GradientStop[]): Gradient {
  return {
    type: 'radial',
    center: field.origin,
    radius: field.farRadius,
    stops: stops.map(([radius, color, opacity]) => [radius / field.farRadius, color, opacity]),
  };
}

/** Fills a shape whose edge fades out over `blurRadius`. */
export function createSoftFill(brush: Brush, blurRadius: number, opacity = 1): Paint[] {
  return [
    { stroke: brush, strokeWidth: blurRadius * 2, strokeOpacity: 0.3 * opacity },
    {
      fill: brush,
      fillOpacity: opacity,
      stroke: brush,
      strokeWidth: blurRadius,
      strokeOpacity: 0.5 * opacity,
    },
  ];
}

/** Uneven dashes, which break up an edge at no cost in geometry. */
export const RAGGED_DASHES = '9 14 2 17 16 12 4 21 0.1 13';

/** Fills a cavity whose border is blurred and uneven, like endocardium. */
export function createRaggedFill(brush: Brush): Paint[] {
  return [
    { stroke: brush, strokeWidth: 7, strokeOpacity: 0.22, strokeDasharray: RAGGED_DASHES },
    { stroke: brush, strokeWidth: 4.5, strokeOpacity: 0.25 },
    { fill: brush, stroke: brush, strokeWidth: 2, strokeOpacity: 0.5 },
  ];
}

/** Strokes a line with a halo. */
export function createSoftStroke(brush: Brush, width: number, opacity = 1): Paint[] {
  return [
    { stroke: brush, strokeWidth: width * 1.5 + 2.5, strokeOpacity: 0.25 * opacity },
    { stroke: brush, strokeWidth: width, strokeOpacity: 0.9 * opacity },
  ];
}

export const CALIPER_PAINT: Paint = { stroke: scanColors.scanCaliper, strokeWidth: 2 };
export const CALIPER_LINE_PAINT: Paint = { ...CALIPER_PAINT, strokeDasharray: '0.1 5' };

/** Traces, in the still form, the position of a structure at another phase. */
export const OUTLINE_PAINT: Paint = {
  fill: scanColors.scanCaliper,
  fillOpacity: 0.14,
  stroke: scanColors.scanCaliper,
  strokeWidth: 2.5,
  strokeDasharray: '5 5.5',
};
