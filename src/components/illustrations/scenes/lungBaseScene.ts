import { CONVEX_FIELD, createArc, createWedge } from '../drawing/fields';
import {
  createDash,
  createList,
  interpolate,
  interpolateContour,
  parsePoints,
  sampleContour,
  translate,
} from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
} from '../drawing/paints';
import { createRandom } from '../drawing/random';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Layer, ParametersOf, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS, getInspiration } from '../drawing/timing';
import { BODY_WALL_RADIUS, createLiverVessels, createSpine, followBreath, LIVER } from './abdomen';
import { createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

type Parameters = ParametersOf<'lungBase'>;

const LEFT_EDGE_DEGREES = -33;
const BOTTOM_RADIUS = CONVEX_FIELD.farRadius + 6;

/** From its insertion on the chest wall, over the dome, to the spine. */
const DIAPHRAGM = '268,40 236,76 210,122 202,172 216,218 246,250';
const ABDOMEN = '330,256 420,230 330,40';
const THORAX = '0,250 100,30 280,30 280,256 130,268';

const COMPRESSED_LUNG = {
  expiration: '50,110 92,108 124,122 150,136 176,132 176,132 156,156 122,176 84,204 20,200',
  inspiration: '50,102 94,100 128,108 158,112 180,98 180,98 168,132 132,166 88,202 20,200',
};
const SEPTA = [
  '112,112 134,88 146,52',
  '134,88 170,92 196,74 206,50',
  '170,92 186,118 210,124',
  '196,74 216,80 234,78',
  '140,140 164,138 186,118',
  '164,138 176,168 204,176',
  '116,176 146,190 176,168',
  '146,190 150,222 132,250',
  '150,222 186,214 216,220',
  '176,168 184,192 186,214',
  '84,200 104,226 150,222',
];

const BRANCHING_BRONCHI = [
  '52,186 96,160 136,124 186,84',
  '96,160 140,160 186,146',
  '74,174 118,198 176,212',
  '112,146 124,108 146,74',
];
const CROWDED_BRONCHI = [
  '66,160 110,144 154,124',
  '70,178 112,164 156,150',
  '82,194 116,184 152,176',
];

function createAeratedLung(
  getEdgeDegrees: (phase: number) => number,
  pleuraRadius: number,
): Layer[] {
  const haze = createDepthGradient(CONVEX_FIELD, [
    [pleuraRadius, getGray(66)],
    [pleuraRadius + 45, getGray(42)],
    [CONVEX_FIELD.farRadius, getGray(14)],
  ]);
  const echo = createDepthGradient(CONVEX_FIELD, [
    [pleuraRadius + 4, getGray(100)],
    [pleuraRadius + 30, getGray(80), 0.7],
    [pleuraRadius + 170, getGray(50), 0.15],
  ]);
  const spacing = BODY_WALL_RADIUS - CONVEX_FIELD.nearRadius + 4;
  return [
    {
      name: 'aeratedLung',
      curve: 'polygon',
      paints: createSoftFill(haze, 4),
      contours: (phase) => [
        createWedge(
          CONVEX_FIELD,
          [LEFT_EDGE_DEGREES, getEdgeDegrees(phase)],
          [pleuraRadius + 3, BOTTOM_RADIUS],
          6,
        ),
      ],
    },
    {
      name: 'pleuraAndALines',
      curve: 'openSpline',
      paints: createSoftStroke(echo, 3.4),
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

function createCompressedLung(mobility: number): Layer[] {
  const expiration = parsePoints(COMPRESSED_LUNG.expiration);
  const inspiration = parsePoints(COMPRESSED_LUNG.inspiration);
  const getLung = (phase: number): Contour =>
    interpolateContour(expiration, inspiration, mobility * getInspiration(phase));
  const airPockets = parsePoints('74,140 92,132 84,160 104,150 116,140 66,176').map(
    (point, index) => createDash(point, 3 + (index % 3) * 2),
  );
  return [
    {
      name: 'compressedLung',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(70), strokeWidth: 6, strokeOpacity: 0.3 },
        { fill: getGray(54), stroke: getGray(80), strokeWidth: 2, strokeOpacity: 0.8 },
      ],
      contours: (phase) => [getLung(phase)],
    },
    {
      name: 'residualAir',
      curve: 'polyline',
      paints: createSoftStroke(getGray(100), 2.4),
      contours: (phase) =>
        airPockets.map((pocket) => translate(pocket, 0, -6 * mobility * getInspiration(phase))),
    },
  ];
}

function createSepta(): Layer[] {
  const getRandom = createRandom(4);
  const septa = SEPTA.map(parsePoints);
  const debris = createList(34, () =>
    createDash([getRandom(96, 206), getRandom(60, 246)], getRandom(0.5, 3)),
  );
  return [
    {
      name: 'debris',
      curve: 'polyline',
      paints: [{ stroke: getGray(60), strokeWidth: 1.8, strokeOpacity: 0.7 }],
      contours: followBreath(debris, 5),
    },
    {
      name: 'septa',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(80), 1.9),
      contours: (phase) => {
        const sway = getInspiration(phase);
        return septa.map((septum) =>
          septum.map(([x, y]) => [x + sway * (x - 100) * 0.06, y + 3 * sway * Math.sin(x / 14)]),
        );
      },
    },
  ];
}

function createConsolidation(isDynamic: boolean): Layer[] {
  const getRandom = createRandom(9);
  const bronchi = (isDynamic ? BRANCHING_BRONCHI : CROWDED_BRONCHI).map(parsePoints);
  const bubbles = bronchi.flatMap((bronchus) =>
    createList(4, (index) => ({
      bronchus,
      start: index * 0.19 + getRandom(0, 0.04),
      length: getRandom(0.04, 0.1),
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
      curve: 'polygon',
      paints: [{ fill: getGray(40) }],
      contours: [parsePoints(THORAX)],
    },
    {
      name: 'bronchi',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(70), 2, 0.4),
      contours: bronchi,
    },
    {
      name: 'airBronchograms',
      curve: 'polyline',
      paints: createSoftStroke(getGray(100), 3.4),
      contours: isDynamic ? (phase) => drawAir(0.28 * getInspiration(phase), 1) : drawAir(0, 1.35),
    },
  ];
}

function createThorax({ effusion, lung }: Parameters): Layer[] {
  if (lung === 'dynamicBronchogram' || lung === 'staticBronchogram')
    return createConsolidation(lung === 'dynamicBronchogram');
  if (effusion === 'none') return [];
  const fluid: Layer = {
    name: 'effusion',
    curve: 'polygon',
    paints: [{ fill: effusion === 'septated' ? getGray(10) : FLUID }],
    contours: [parsePoints(THORAX)],
  };
  if (lung === 'aerated') return [fluid];
  return effusion === 'septated'
    ? [fluid, ...createSepta(), ...createCompressedLung(0.15)]
    : [fluid, ...createCompressedLung(1)];
}

export function createLungBaseScene(parameters: Parameters): Scene {
  const { effusion, lung } = parameters;
  const isCollapsed = lung === 'staticBronchogram';
  const excursion = isCollapsed ? 2 : 10;
  // Lost lung volume raises the diaphragm.
  const diaphragm = translate(
    parsePoints(DIAPHRAGM),
    isCollapsed ? -26 : lung === 'aerated' ? -14 : 0,
    0,
  );
  const [startDegrees, endDegrees] = effusion === 'none' ? [-1, 15] : [-7, -2];
  const curtain = createAeratedLung(
    (phase) => interpolate(startDegrees, endDegrees, getInspiration(phase)),
    BODY_WALL_RADIUS + (effusion === 'none' ? 0 : 16),
  );

  const layers: Layer[] = [
    createBackground(CONVEX_FIELD, 44, 24),
    ...createThorax(parameters),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: [{ fill: LIVER }],
      contours: followBreath([[...diaphragm, ...parsePoints(ABDOMEN)]], excursion),
    },
    ...createLiverVessels([270, 164], excursion),
    {
      name: 'diaphragm',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(98), 5.5),
      contours: followBreath([diaphragm], excursion),
    },
    ...createSpine(parsePoints('30,240 120,257 210,259 300,252 390,230'), 9),
    ...createBodyWall(CONVEX_FIELD, BODY_WALL_RADIUS),
    ...(lung === 'aerated' ? curtain : []),
  ];

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations: [createOrientationMarker([132, 10])],
    anchors: { lung: [110, 110], liver: [310, 204], effusion: [170, 76], spine: [290, 272] },
    thumbnailCrop: createCrop([186, 146], 260),
  };
}
