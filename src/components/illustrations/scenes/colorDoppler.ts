import { createWedge, SECTOR_FIELD } from '../drawing/fields';
import {
  createDash,
  createList,
  getPoint,
  interpolatePoint,
  parsePoints,
  transform,
  translate,
} from '../drawing/geometry';
import { getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Contour, Gradient, Layer, Point } from '../drawing/scene';
import { createTimingCurve, getInflowOpening } from '../drawing/timing';

/** Flow toward the probe is red and flow away is blue. Fast flow aliases to cyan and yellow. */
const RED = '#C4281C';
const ORANGE = '#F58A1F';
const YELLOW = '#F7E24B';
const CYAN = '#3FD6E8';
const BLUE = '#1452CC';

/** Outlines relative to the point where the mitral leaflets meet. */
const JET =
  '-3,0 -9,-6 -7,-13 0,-16 7,-13 9,-6 4,0 9,13 19,27 23,39 29,50 25,65 17,73 9,81 -3,77 -14,74 -19,60 -24,49 -18,36 -15,24 -7,13';
const INFLOW = '-6,36 -16,16 -18,-8 -22,-30 -18,-52 -10,-70 0,-62 9,-48 13,-26 15,-6 14,18';

const getJetSize = createTimingCurve('0,0.1 0.12,0.9 0.25,1 0.38,0.9 0.46,0.3 1,0.1');
const getJetOpacity = createTimingCurve('0,0 0.05,1 0.4,1 0.45,0 1,0');

const COLOR_SCALE: Gradient = {
  type: 'linear',
  start: [0, 74],
  end: [0, 134],
  stops: [
    [0, YELLOW],
    [0.35, RED],
    [0.5, getGray(4)],
    [0.65, BLUE],
    [1, CYAN],
  ],
};

const INFLOW_COLOR: Gradient = {
  type: 'radial',
  center: [230, 165],
  radius: 62,
  stops: [
    [0, ORANGE],
    [0.5, RED, 0.9],
    [1, RED, 0.35],
  ],
};

/** Returns color Doppler of a central jet. `getVentricle` gives the left ventricular border. */
export function createRegurgitationLayers(getVentricle: (phase: number) => Contour): Layer[] {
  const jet = parsePoints(JET);
  const inflow = parsePoints(INFLOW);

  function getOrifice(phase: number): Point {
    const ventricle = getVentricle(phase);
    const [x, y] = interpolatePoint(getPoint(ventricle, 0), getPoint(ventricle, 8), 0.6);
    return [x, y - 5];
  }

  function createMosaic(name: string, color: string, seed: number, spread: number): Layer {
    const getRandom = createRandom(seed);
    const cells = createList(16, (index) => ({
      depth: -9 + index * 5.3 + getRandom(-2, 2),
      angle: getRandom(0, 2 * Math.PI),
    }));
    return {
      name,
      curve: 'polyline',
      paints: [{ stroke: color, strokeWidth: 4.2, strokeOpacity: 0.9 }],
      getOpacity: getJetOpacity,
      contours: (phase) => {
        const [x, y] = getOrifice(phase);
        const size = getJetSize(phase);
        return cells.map(({ depth, angle }) => {
          const halfWidth = Math.min(Math.abs(depth) * 0.4, 17) * size;
          const offset = spread * halfWidth * Math.sin(angle + phase * 40);
          return createDash([x + offset + depth * 0.04, y + depth * size], 1 + halfWidth * 0.5);
        });
      },
    };
  }

  return [
    {
      name: 'colorBox',
      curve: 'polygon',
      paints: [{ stroke: getGray(85), strokeWidth: 1, strokeOpacity: 0.55 }],
      contours: [createWedge(SECTOR_FIELD, [-3, 20], [105, 280], 6)],
    },
    {
      name: 'colorScale',
      curve: 'polygon',
      paints: [{ fill: COLOR_SCALE }],
      contours: [parsePoints('378,74 386,74 386,134 378,134')],
    },
    {
      name: 'mitralInflow',
      curve: 'closedSpline',
      paints: [{ fill: INFLOW_COLOR }],
      getOpacity: getInflowOpening,
      contours: (phase) => [translate(inflow, ...getOrifice(phase))],
    },
    {
      name: 'regurgitantJet',
      curve: 'closedSpline',
      paints: [{ fill: BLUE, stroke: BLUE, strokeWidth: 4, strokeOpacity: 0.45 }],
      getOpacity: getJetOpacity,
      contours: (phase) => [
        translate(transform(jet, [0, 0], getJetSize(phase)), ...getOrifice(phase)),
      ],
    },
    createMosaic('cyanMosaic', CYAN, 3, 1),
    createMosaic('orangeMosaic', ORANGE, 5, 0.7),
    createMosaic('yellowMosaic', YELLOW, 8, 0.55),
  ];
}
