import { createWedge, SECTOR_FIELD } from '../drawing/fields';
import {
  createRectangle,
  getPoint,
  interpolatePoint,
  parsePoints,
  transformContour,
  translateContour,
} from '../drawing/geometry';
import { getGray } from '../drawing/paints';
import type { Contour, Gradient, Layer, Point } from '../drawing/scene';
import { createTimingCurve, getInflowOpening, memoizeByPhase } from '../drawing/timing';

/** Flow toward the probe is red and flow away is blue. Fast flow aliases to cyan and yellow. */
const RED = '#F0301E';
const ORANGE = '#FF9A1F';
const YELLOW = '#FFF04A';
const CYAN = '#4AF2FF';
const BLUE = '#1C68FF';

/** Outlines relative to the point where the mitral leaflets meet. */
const JET =
  '-3,0 -10,-5 -7,-13 0,-15 7,-13 10,-5 4,0 8,13 19,25 20,38 27,50 22,66 10,73 0,80 -14,72 -18,58 -25,47 -17,34 -15,22 -6,13';
const INFLOW =
  '-8,40 -20,26 -17,8 -22,-12 -20,-34 -24,-50 -12,-66 0,-56 3,-40 12,-26 12,-4 17,16 8,32';

/** Paths along the jet, whose dashes make the mosaic of turbulent flow. */
const STREAMLINES = {
  wide: '0,-9 0,6 -7,24 -13,44 -9,68 8,62 18,48 12,28 1,8',
  narrow: '0,-5 1,10 6,28 10,50 0,64 -6,44 -3,24',
};

const getJetSize = createTimingCurve('0,0.2 0.12,0.9 0.25,1 0.38,0.9 0.46,0.4 1,0.2');
const getJetOpacity = createTimingCurve('0,0 0.05,1 0.4,1 0.45,0 1,0');

const COLOR_SCALE: Gradient = {
  type: 'linear',
  start: [0, 110],
  end: [0, 166],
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
    [0.45, RED, 0.9],
    [1, RED, 0.2],
  ],
};

export function createColorBox(): Layer[] {
  return [
    {
      name: 'colorBox',
      curve: 'polygon',
      paints: [{ stroke: getGray(85), strokeWidth: 1, strokeOpacity: 0.55 }],
      contours: [createWedge(SECTOR_FIELD, [-4, 21], [102, 280], 6)],
    },
    {
      name: 'colorScale',
      curve: 'polygon',
      paints: [{ fill: COLOR_SCALE }],
      contours: [createRectangle({ x: 382, y: 110, width: 7, height: 56 })],
    },
  ];
}

/** Returns the inflow and a central jet. `getVentricle` gives the left ventricular border. */
export function createRegurgitantFlow(getVentricle: (phase: number) => Contour): Layer[] {
  const getOrifice = memoizeByPhase((phase): Point => {
    const ventricle = getVentricle(phase);
    const [x, y] = interpolatePoint(getPoint(ventricle, 0), getPoint(ventricle, 8), 0.6);
    return [x, y - 5];
  });

  function followJet(points: string, swayDegrees: number): Pick<Layer, 'contours' | 'getOpacity'> {
    const contour = parsePoints(points);
    return {
      getOpacity: getJetOpacity,
      contours: (phase) => {
        const degrees = swayDegrees * Math.sin(phase * 44);
        return [
          translateContour(
            transformContour(contour, [0, 0], getJetSize(phase), degrees),
            ...getOrifice(phase),
          ),
        ];
      },
    };
  }

  const inflow = parsePoints(INFLOW);
  return [
    {
      name: 'mitralInflow',
      curve: 'closedSpline',
      paints: [{ fill: INFLOW_COLOR }],
      getOpacity: getInflowOpening,
      contours: (phase) => [translateContour(inflow, ...getOrifice(phase))],
    },
    {
      name: 'regurgitantJet',
      curve: 'closedSpline',
      paints: [{ fill: BLUE, stroke: BLUE, strokeWidth: 4, strokeOpacity: 0.45 }],
      ...followJet(JET, 1),
    },
    {
      name: 'outerMosaic',
      curve: 'openSpline',
      paints: [
        {
          fill: CYAN,
          fillOpacity: 0.55,
          stroke: CYAN,
          strokeWidth: 7,
          strokeOpacity: 0.85,
          strokeDasharray: '3 9 0.1 10 5 11',
        },
      ],
      ...followJet(STREAMLINES.wide, 4),
    },
    {
      name: 'innerMosaic',
      curve: 'openSpline',
      paints: [
        { stroke: ORANGE, strokeWidth: 8, strokeDasharray: '0.1 15 2 19' },
        { stroke: YELLOW, strokeWidth: 6, strokeDasharray: '7 9 1 8 3 12' },
      ],
      ...followJet(STREAMLINES.narrow, -6),
    },
  ];
}
