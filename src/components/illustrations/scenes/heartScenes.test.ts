import {
  findLayers,
  getBounds,
  getLayerContours,
  getParameters,
  measureArea,
  measureDistance,
  measureGap,
  PHASES,
} from '../../../../test/support/sceneGeometry';
import { content } from '../../../../test/support/shippedContent';
import { SECTOR_FIELD } from '../drawing/fields';
import { EARLY_DIASTOLE, END_INSPIRATION, END_SYSTOLE, MID_SYSTOLE } from '../drawing/timing';
import { createPoseGetter } from './apicalImage';
import { MEASUREMENT_INDEX, UNITS_PER_MM } from './venaCavaScene';

const APICAL_IDS = content.illustrations
  .filter(({ scene }) => scene.type === 'apical')
  .map(({ id }) => id);

/** Leaflets whose outlines are closer than this overlap on screen. */
const CLOSED_GAP = 4;
const OPEN_GAP = 15;

function getPose(illustrationId: string, phase: number) {
  return createPoseGetter(getParameters(illustrationId))(phase);
}

/** The single-plane area-length method. */
function measureEjectionFraction(illustrationId: string) {
  const [diastolicVolume, systolicVolume] = [0, END_SYSTOLE].map((phase) => {
    const { leftVentricle } = getPose(illustrationId, phase);
    const { top, bottom } = getBounds(leftVentricle);
    return measureArea(leftVentricle) ** 2 / (bottom - top);
  });
  return 1 - systolicVolume / diastolicVolume;
}

function measureVentricleRatio(illustrationId: string) {
  const { rightVentricle, leftVentricle } = getPose(illustrationId, 0);
  return measureArea(rightVentricle) / measureArea(leftVentricle);
}

/** Returns how far the middle of the RV free wall lies inside the chord between its neighbors. */
function measureFreeWallIndentation(illustrationId: string, phase: number) {
  const [, basal, middle, apical] = getPose(illustrationId, phase).rightVentricle;
  const fraction = (middle[1] - basal[1]) / (apical[1] - basal[1]);
  return middle[0] - (basal[0] + fraction * (apical[0] - basal[0]));
}

function measureInflowGaps(illustrationId: string, phase: number) {
  const leaflets = getLayerContours(illustrationId, 'inflowValves', phase);
  return [measureGap(leaflets[0], leaflets[1]), measureGap(leaflets[2], leaflets[3])];
}

describe('apical view', () => {
  test.each(APICAL_IDS)('%s opens both valves in diastole', (id) => {
    expect(Math.min(...measureInflowGaps(id, EARLY_DIASTOLE))).toBeGreaterThan(OPEN_GAP);
  });

  test.each(APICAL_IDS)('%s closes both valves in systole', (id) => {
    expect(Math.max(...measureInflowGaps(id, MID_SYSTOLE))).toBeLessThan(CLOSED_GAP);
  });

  test.each(APICAL_IDS)('%s keeps the cavities inside the sector', (id) => {
    const [originX, originY] = SECTOR_FIELD.origin;
    const angles = PHASES.flatMap((phase) => getLayerContours(id, 'cavities', phase).flat()).map(
      ([x, y]) => (Math.abs(Math.atan2(x - originX, y - originY)) * 180) / Math.PI,
    );
    expect(Math.max(...angles)).toBeLessThan(SECTOR_FIELD.halfAngleDegrees);
  });

  test('the left ventricle is on the right of the screen', () => {
    const { leftVentricle, rightVentricle } = getPose('apical_normal', 0);
    expect(getBounds(leftVentricle).left).toBeGreaterThan(getBounds(rightVentricle).right);
  });

  test('the tricuspid valve inserts closer to the apex than the mitral valve', () => {
    const { leftVentricle, rightVentricle } = getPose('apical_normal', 0);
    expect(rightVentricle.at(-1)[1]).toBeLessThan(leftVentricle[0][1]);
  });

  test.each([
    ['apical_normal', 0.54, 0.72],
    ['apical_hyperdynamic', 0.75, 1],
    ['apical_weak_lv', 0.1, 0.3],
  ])('%s has an ejection fraction between %d and %d', (id, min, max) => {
    expect(measureEjectionFraction(id)).toBeGreaterThan(min);
    expect(measureEjectionFraction(id)).toBeLessThan(max);
  });

  test('a normal right ventricle has less than 0.6 of the area of the left', () => {
    expect(measureVentricleRatio('apical_normal')).toBeLessThan(0.6);
  });

  test('a dilated right ventricle is larger than the left', () => {
    expect(measureVentricleRatio('apical_dilated_rv')).toBeGreaterThan(1);
  });

  test('tamponade indents the right ventricle in diastole', () => {
    expect(measureFreeWallIndentation('apical_tamponade', EARLY_DIASTOLE)).toBeGreaterThan(5);
  });

  test('tamponade does not indent the right ventricle in systole', () => {
    expect(measureFreeWallIndentation('apical_tamponade', MID_SYSTOLE)).toBeLessThan(0);
  });

  test('tamponade collapses the right atrium in systole', () => {
    const getArea = (id: string) => measureArea(getPose(id, 0.1).rightAtrium);
    expect(getArea('apical_tamponade')).toBeLessThan(0.7 * getArea('apical_effusion'));
  });

  test('an effusion without collapse never indents the right ventricle', () => {
    const indentations = PHASES.map((phase) =>
      measureFreeWallIndentation('apical_effusion', phase),
    );
    expect(Math.max(...indentations)).toBeLessThan(0);
  });

  test('the regurgitant jet shows only while the mitral valve is closed', () => {
    const [jet] = findLayers('apical_mitral_regurgitation', 'regurgitantJet');
    const gaps = PHASES.filter((phase) => jet.getOpacity(phase) > 0.01).map(
      (phase) => measureInflowGaps('apical_mitral_regurgitation', phase)[0],
    );
    expect(gaps.length).toBeGreaterThan(0);
    expect(Math.max(...gaps)).toBeLessThan(CLOSED_GAP);
  });
});

describe('parasternal view', () => {
  function measureSeptalGap(illustrationId: string, phase: number) {
    const [anteriorLeaflet] = getLayerContours(illustrationId, 'mitralValve', phase);
    const [leftHeart] = getLayerContours(illustrationId, 'cavities', phase);
    const basalSeptum = leftHeart.slice(7, 9);
    return measureGap(anteriorLeaflet, basalSeptum);
  }

  test('systolic anterior motion brings the leaflet to the septum', () => {
    expect(measureSeptalGap('plax_sam', MID_SYSTOLE)).toBeLessThan(12);
  });

  test('a normal outflow tract stays open in systole', () => {
    expect(measureSeptalGap('plax_normal', MID_SYSTOLE)).toBeGreaterThan(40);
  });

  test('the aortic and mitral valves are never open together', () => {
    const openPhases = PHASES.filter((phase) =>
      ['aorticValve', 'mitralValve'].every(
        (name) => measureGap(...getLayerContours('plax_normal', name, phase)) > CLOSED_GAP * 2,
      ),
    );
    expect(openPhases).toEqual([]);
  });
});

describe('inferior vena cava', () => {
  function measureDiameterMm(illustrationId: string, phase: number) {
    const [anterior, posterior] = getLayerContours(illustrationId, 'venaCavaWalls', phase);
    return (
      measureDistance(anterior[MEASUREMENT_INDEX], posterior[MEASUREMENT_INDEX]) / UNITS_PER_MM
    );
  }

  test.each([
    ['ivc_collapsing', 0.5, 1],
    ['ivc_intermediate', 0.2, 0.5],
    ['ivc_plethoric', 0, 0.2],
  ])('%s narrows on inspiration by a fraction between %d and %d', (id, min, max) => {
    const collapse = 1 - measureDiameterMm(id, END_INSPIRATION) / measureDiameterMm(id, 0);
    expect(collapse).toBeGreaterThan(min);
    expect(collapse).toBeLessThan(max);
  });

  test('a plethoric vein is wider than 21 mm', () => {
    expect(measureDiameterMm('ivc_plethoric', 0)).toBeGreaterThan(21);
  });
});
