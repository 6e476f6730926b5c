/**
 * Writes the speckle overlays in assets/illustrations. An overlay has the scan background color.
 * It is opaque outside the probe's field of view, and inside it lets through a speckled fraction of
 * the tissue below.
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import {
  CONVEX_FIELD,
  LINEAR_FIELD,
  SECTOR_FIELD,
  type FanField,
} from '../src/components/illustrations/drawing/fields';
import { createList, RADIANS_PER_DEGREE } from '../src/components/illustrations/drawing/geometry';
import { scanColors } from '../src/components/illustrations/drawing/paints';
import { createRandom } from '../src/components/illustrations/drawing/random';
import {
  SCENE_BOUNDS,
  type OverlayName,
  type Rect,
} from '../src/components/illustrations/drawing/scene';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/illustrations');
const PIXELS_PER_UNIT = 2.4;
/** Few alpha levels compress well, and speckle hides the steps. */
const ALPHA_STEP = 8;
const MEAN_TRANSMISSION = 0.73;

/** Two compounded frames, each with an in-phase and a quadrature component. */
const COMPONENT_COUNT = 4;
/** Of the magnitude of four Gaussian components (a chi distribution). */
const MAGNITUDE_MEAN = 1.88;
const MAGNITUDE_DEVIATION = 0.68;

/** A position in a field. `lateral` and `depth` run from 0 to 1. */
interface FieldPosition {
  lateral: number;
  depth: number;
  /** In scene units, negative outside the field. */
  edgeDistance: number;
}

interface OverlayDefinition {
  locatePoint: (x: number, y: number) => FieldPosition;
  beamCount: number;
  sampleCount: number;
  /** The standard deviation of the speckle, as a fraction of the mean transmission. */
  contrast: number;
  /** The strength of the coarse variation in brightness. */
  mottling: number;
}

type Noise = (lateral: number, depth: number) => number;

function locateInFan(field: FanField, x: number, y: number): FieldPosition {
  const radius = Math.hypot(x - field.origin[0], y - field.origin[1]);
  const angle = Math.atan2(x - field.origin[0], y - field.origin[1]);
  const halfAngle = field.halfAngleDegrees * RADIANS_PER_DEGREE;
  return {
    lateral: (angle / halfAngle + 1) / 2,
    depth: (radius - field.nearRadius) / (field.farRadius - field.nearRadius),
    edgeDistance: Math.min(
      radius - field.nearRadius,
      field.farRadius - radius,
      (halfAngle - Math.abs(angle)) * radius,
    ),
  };
}

function locateInRect(rect: Rect, x: number, y: number): FieldPosition {
  const left = x - rect.x;
  const top = y - rect.y;
  return {
    lateral: left / rect.width,
    depth: top / rect.height,
    edgeDistance: Math.min(left, top, rect.width - left, rect.height - top),
  };
}

/** Returns noise of unit variance: random scatterers under a Gaussian point spread function. */
function createNoise(seed: number, columnCount: number, rowCount: number): Noise {
  const getRandom = createRandom(seed);
  const scatterers = createList(rowCount + 4, () =>
    createList(columnCount + 4, () => getRandom(-1, 1) + getRandom(-1, 1) + getRandom(-1, 1)),
  );
  return (lateral, depth) => {
    const x = lateral * columnCount + 1;
    const y = depth * rowCount + 1;
    let sum = 0;
    let squaredWeightSum = 0;
    for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 2; row++) {
      for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 2; column++) {
        const weight = Math.exp(-1.3 * ((column - x) ** 2 + (row - y) ** 2));
        sum += weight * (scatterers[row]?.[column] ?? 0);
        squaredWeightSum += weight ** 2;
      }
    }
    return sum / Math.sqrt(squaredWeightSum);
  };
}

function renderOverlay(definition: OverlayDefinition): Buffer {
  const { locatePoint, beamCount, sampleCount, contrast, mottling } = definition;
  const components = createList(COMPONENT_COUNT, (index) =>
    createNoise(index + 1, beamCount, sampleCount),
  );
  const mottles = [3, 9].map((size) =>
    createNoise(10 + size, Math.round(beamCount / size), Math.round(sampleCount / size / 1.2)),
  );
  const png = new PNG({
    width: SCENE_BOUNDS.width * PIXELS_PER_UNIT,
    height: SCENE_BOUNDS.height * PIXELS_PER_UNIT,
  });
  const color = Buffer.from(scanColors.scanBackground.slice(1), 'hex');

  function getTransmission({ lateral, depth, edgeDistance }: FieldPosition): number {
    if (edgeDistance <= 0) return 0;
    const magnitude = Math.hypot(...components.map((getNoise) => getNoise(lateral, depth)));
    const speckle = 1 + (contrast * (magnitude - MAGNITUDE_MEAN)) / MAGNITUDE_DEVIATION;
    const gain = mottles.reduce((sum, getNoise) => sum + mottling * getNoise(lateral, depth), 1);
    return Math.min(1, MEAN_TRANSMISSION * speckle * gain) * Math.min(1, edgeDistance);
  }

  for (let row = 0; row < png.height; row++) {
    for (let column = 0; column < png.width; column++) {
      const position = locatePoint((column + 0.5) / PIXELS_PER_UNIT, (row + 0.5) / PIXELS_PER_UNIT);
      const step = Math.round((255 * getTransmission(position)) / ALPHA_STEP);
      const alpha = Math.max(0, 255 - step * ALPHA_STEP);
      png.data.set([...color, alpha], (row * png.width + column) * 4);
    }
  }
  return PNG.sync.write(png, { deflateStrategy: 0 });
}

const OVERLAYS: Record<OverlayName, OverlayDefinition> = {
  sector: {
    locatePoint: (x, y) => locateInFan(SECTOR_FIELD, x, y),
    beamCount: 96,
    sampleCount: 230,
    contrast: 0.24,
    mottling: 0.09,
  },
  convex: {
    locatePoint: (x, y) => locateInFan(CONVEX_FIELD, x, y),
    beamCount: 130,
    sampleCount: 260,
    contrast: 0.2,
    mottling: 0.05,
  },
  linear: {
    locatePoint: (x, y) => locateInRect(LINEAR_FIELD, x, y),
    beamCount: 64,
    sampleCount: 240,
    contrast: 0.26,
    mottling: 0.12,
  },
  trace: {
    locatePoint: (x, y) => locateInRect(SCENE_BOUNDS, x, y),
    beamCount: 270,
    sampleCount: 140,
    contrast: 0.3,
    mottling: 0.05,
  },
};

for (const [name, definition] of Object.entries(OVERLAYS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), renderOverlay(definition));
}
