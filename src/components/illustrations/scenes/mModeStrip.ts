import { CONVEX_FIELD } from '../drawing/fields';
import { createDash, createList, createRectangle } from '../drawing/geometry';
import { createSoftStroke, getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Contour, Layer, Panel, ParametersOf, Rect } from '../drawing/scene';
import { createSweepBar } from './annotations';
import { A_LINE_RADII } from './lungImage';
import { BEATS_PER_BREATH, getLungPoint, PLEURA_RADIUS } from './lungSurface';

type PleuralMotion = ParametersOf<'lung'>['pleuralMotion'];

/** A range of phases, which is also a range of fractions of the strip's width. */
type Interval = readonly [start: number, end: number];

/** The strip has the depth scale of the image beside it. */
export const PLEURA_Y = CONVEX_FIELD.origin[1] + PLEURA_RADIUS;
const LINE_BRIGHTNESSES = [7, 34, 52];
const GRAIN_MAGNIFICATION = 1.4;

/** Returns the intervals in which nothing moves below the pleura, on the center line. */
function listMotionlessIntervals(pleuralMotion: PleuralMotion): Interval[] {
  switch (pleuralMotion) {
    case 'sliding':
      return [];
    case 'none':
      return [[0, 1]];
    case 'lungPulse':
      return createList(BEATS_PER_BREATH, (index) => [
        (index + 0.35) / BEATS_PER_BREATH,
        (index + 1) / BEATS_PER_BREATH,
      ]);
    case 'lungPoint': {
      const contactPhases = createList(50, (index) => index / 50).filter(
        (phase) => getLungPoint(phase) > 0,
      );
      return [
        [0, Math.min(...contactPhases)],
        [Math.max(...contactPhases), 1],
      ];
    }
  }
}

/** Returns the grain of moving lung, which covers the whole strip below its straight lines. */
export function createGrainPanels(frame: Rect, { pleuralMotion }: ParametersOf<'lung'>): Panel[] {
  if (pleuralMotion === 'none') return [];
  const viewBox = {
    x: 2,
    y: 2,
    width: frame.width / GRAIN_MAGNIFICATION,
    height: frame.height / GRAIN_MAGNIFICATION,
  };
  const grain: Layer = {
    name: 'grain',
    curve: 'polygon',
    paints: [
      {
        fill: {
          type: 'linear',
          start: [0, 40],
          end: [0, viewBox.height],
          stops: [
            [0, getGray(78)],
            [1, getGray(40)],
          ],
        },
      },
    ],
    contours: [createRectangle(viewBox)],
  };
  return [{ overlayName: 'trace', frame, viewBox, layers: [grain] }];
}

/** Returns the straight lines that motionless tissue draws, to be laid over the grain. */
export function createMModeLines(
  frame: Rect,
  { pleuralMotion, bLines }: ParametersOf<'lung'>,
): Layer[] {
  const bottomY = frame.y + frame.height;
  const chestWall: Rect = { ...frame, height: PLEURA_Y - frame.y };
  const motionlessAreas = listMotionlessIntervals(pleuralMotion).map(([start, end]): Rect => ({
    x: frame.x + start * frame.width,
    y: PLEURA_Y,
    width: (end - start) * frame.width,
    height: bottomY - PLEURA_Y,
  }));
  const areas = [chestWall, ...motionlessAreas];

  const getRandom = createRandom(21);
  const rows = createList(Math.floor(frame.height / 3.4), (index) => ({
    y: frame.y + index * 3.4 + getRandom(0, 1),
    height: getRandom(0.8, 3),
    level: index % 2 === 0 && getRandom(0, 1) < 0.75 ? 0 : Math.floor(getRandom(1, 2.7)),
  }));
  const createStripes = (stripes: { y: number; height: number }[]): Contour[] =>
    areas.flatMap((area) =>
      stripes
        .filter(({ y }) => y >= area.y && y < area.y + area.height)
        .map(({ y, height }) => createRectangle({ ...area, y, height })),
    );
  const aLines = (bLines === 'none' ? A_LINE_RADII : []).map((radius) => ({
    y: CONVEX_FIELD.origin[1] + radius - 2,
    height: 4,
  }));

  return [
    {
      name: 'motionlessTissue',
      curve: 'polygon',
      paints: [{ fill: getGray(20) }],
      contours: areas.map(createRectangle),
    },
    ...LINE_BRIGHTNESSES.map((brightness, level): Layer => ({
      name: `mModeLines${level}`,
      curve: 'polygon',
      paints: [{ fill: getGray(brightness) }],
      contours: createStripes(rows.filter((row) => row.level === level)),
    })),
    {
      name: 'mModeReverberations',
      curve: 'polygon',
      paints: [{ fill: getGray(68) }],
      contours: createStripes([{ y: frame.y, height: 3 }, ...aLines]),
    },
    {
      name: 'mModePleura',
      curve: 'polyline',
      paints: createSoftStroke(getGray(96), 4),
      contours: [createDash([frame.x + frame.width / 2, PLEURA_Y], frame.width - 4)],
    },
    createSweepBar(frame),
  ];
}
