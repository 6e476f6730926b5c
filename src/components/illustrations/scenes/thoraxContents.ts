import { CONVEX_BOTTOM_RADIUS, CONVEX_FIELD, createArc, createWedge } from '../drawing/fields';
import {
  createDash,
  createList,
  interpolateNumber,
  interpolateContour,
  parsePoints,
  sampleContour,
  translateContour,
} from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  getGray,
  RAGGED_DASHES,
} from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Contour, Layer } from '../drawing/scene';
import { getInspiration } from '../drawing/timing';
import { BODY_WALL_RADIUS, followBreath } from './abdomen';

const LEFT_EDGE_DEGREES = -33;

const COMPRESSED_LUNG = {
  expiration: '50,104 92,108 124,126 152,140 180,134 180,134 160,160 124,180 84,208 20,204',
  inspiration: '50,98 94,100 128,110 158,112 182,94 182,94 172,130 134,168 88,206 20,204',
};
const RESIDUAL_AIR = '74,140 92,130 84,162 104,152 118,142 66,178';

const SEPTA = [
  '112,118 128,96 134,72 146,50',
  '128,96 152,98 176,84 196,76 206,50',
  '176,84 180,108 192,120 212,124',
  '196,76 216,82 234,78',
  '148,138 168,128 180,108',
  '166,150 180,170 204,176',
  '116,182 140,194 164,184 180,170',
  '140,194 148,222 132,252',
  '148,222 170,222 190,212 216,220',
  '180,170 180,194 190,212',
  '84,206 106,228 148,222',
];

const LOBE = '100,20 200,30 280,30 270,150 250,246 200,246 130,240 10,214 40,100';
const BRANCHING_BRONCHI = [
  '60,180 100,156 142,124 192,84',
  '100,156 142,160 188,142',
  '76,172 120,196 180,206',
  '116,144 128,108 152,74',
];
const CROWDED_BRONCHI = [
  '84,140 120,128 164,100',
  '78,156 118,148 160,130',
  '84,174 118,170 156,160',
];

/** Returns lung whose shadow hides everything to the left of a beam that moves with the breath. */
export function createLungCurtain(expirationDegrees: number, inspirationDegrees: number): Layer[] {
  const pleuraRadius = BODY_WALL_RADIUS;
  const getEdgeDegrees = (phase: number): number =>
    interpolateNumber(expirationDegrees, inspirationDegrees, getInspiration(phase));
  const haze = createDepthGradient(CONVEX_FIELD, [
    [pleuraRadius, getGray(62)],
    [pleuraRadius + 45, getGray(36)],
    [CONVEX_FIELD.farRadius, getGray(12)],
  ]);
  const echo = createDepthGradient(CONVEX_FIELD, [
    [pleuraRadius + 4, getGray(100)],
    [pleuraRadius + 30, getGray(85), 0.75],
    [pleuraRadius + 170, getGray(50), 0.15],
  ]);
  const spacing = pleuraRadius - CONVEX_FIELD.nearRadius;
  return [
    {
      name: 'aeratedLung',
      curve: 'polygon',
      paints: createSoftFill(haze, 5),
      contours: (phase) => [
        createWedge(
          CONVEX_FIELD,
          [LEFT_EDGE_DEGREES, getEdgeDegrees(phase)],
          [pleuraRadius + 4, CONVEX_BOTTOM_RADIUS],
          6,
        ),
      ],
    },
    {
      name: 'pleuraAndALines',
      curve: 'openSpline',
      paints: createSoftStroke(echo, 3.6),
      contours: (phase) =>
        createList(5, (order) =>
          createArc(
            CONVEX_FIELD,
            LEFT_EDGE_DEGREES,
            getEdgeDegrees(phase) - 0.5,
            pleuraRadius + order * spacing,
            5,
          ),
        ),
    },
  ];
}

export function createParietalPleura(): Layer {
  return {
    name: 'parietalPleura',
    curve: 'openSpline',
    paints: createSoftStroke(getGray(88), 2.4, 0.8),
    contours: [createArc(CONVEX_FIELD, LEFT_EDGE_DEGREES, 28, BODY_WALL_RADIUS)],
  };
}

/** Returns a wedge of airless lung. With a `mobility` of 1 its tip waves freely in the fluid. */
export function createCompressedLung(mobility: number): Layer[] {
  const expiration = parsePoints(COMPRESSED_LUNG.expiration);
  const inspiration = parsePoints(COMPRESSED_LUNG.inspiration);
  const airPockets = parsePoints(RESIDUAL_AIR).map((point, index) =>
    createDash(point, 2 + (index % 3) * 2),
  );
  return [
    {
      name: 'compressedLung',
      curve: 'closedSpline',
      paints: [
        {
          stroke: getGray(80),
          strokeWidth: 5,
          strokeOpacity: 0.35,
          strokeDasharray: RAGGED_DASHES,
        },
        { fill: getGray(54), stroke: getGray(76), strokeWidth: 2.5, strokeOpacity: 0.6 },
      ],
      contours: (phase) => [
        interpolateContour(expiration, inspiration, mobility * getInspiration(phase)),
      ],
    },
    {
      name: 'residualAir',
      curve: 'polyline',
      paints: [{ stroke: getGray(100), strokeWidth: 3, strokeOpacity: 0.85 }],
      contours: (phase) =>
        airPockets.map((pocket) =>
          translateContour(pocket, 0, -6 * mobility * getInspiration(phase)),
        ),
    },
  ];
}

export function createSepta(): Layer[] {
  const getRandom = createRandom(4);
  const septa = SEPTA.map(parsePoints);
  const debris = createList(24, () =>
    createDash([getRandom(96, 206), getRandom(60, 246)], getRandom(0.5, 4)),
  );
  return [
    {
      name: 'debris',
      curve: 'polyline',
      paints: [{ stroke: getGray(55), strokeWidth: 2, strokeOpacity: 0.6 }],
      contours: followBreath(debris, 5),
    },
    {
      name: 'septa',
      curve: 'openSpline',
      paints: [
        {
          stroke: getGray(80),
          strokeWidth: 5.5,
          strokeOpacity: 0.35,
          strokeDasharray: RAGGED_DASHES,
        },
        { stroke: getGray(80), strokeWidth: 2.2, strokeOpacity: 0.75 },
      ],
      contours: (phase) => {
        const sway = getInspiration(phase);
        return septa.map((septum) =>
          septum.map(([x, y]) => [x + sway * (x - 100) * 0.06, y + 3 * sway * Math.sin(x / 14)]),
        );
      },
    },
  ];
}

/** Returns airless lung. Dynamic air moves to the periphery; static air lies in crowded bronchi. */
export function createConsolidation(isDynamic: boolean): Layer[] {
  const getRandom = createRandom(9);
  const bronchi = (isDynamic ? BRANCHING_BRONCHI : CROWDED_BRONCHI).map(parsePoints);
  const bubbles = bronchi.flatMap((bronchus) =>
    createList(4, (index) => ({
      bronchus,
      start: index * 0.18 + getRandom(0, 0.06),
      length: getRandom(0.005, 0.11),
    })),
  );
  const drawAir = (advance: number, spread: number): Contour[] =>
    bubbles.map(({ bronchus, start, length }) =>
      [start, start + length].map((fraction) =>
        sampleContour(bronchus, fraction * spread + advance),
      ),
    );
  return [
    {
      name: 'consolidation',
      curve: 'closedSpline',
      paints: [...createSoftStroke(getGray(74), 4, 0.7), { fill: getGray(37) }],
      contours: [parsePoints(LOBE)],
    },
    {
      name: 'bronchi',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(80), 2.2, 0.45),
      contours: bronchi,
    },
    {
      name: 'airBronchograms',
      curve: 'polyline',
      paints: createSoftStroke(getGray(100), 4.2),
      contours: isDynamic ? (phase) => drawAir(0.28 * getInspiration(phase), 1) : drawAir(0, 1.35),
    },
  ];
}
