import {
  getBounds,
  getLayerContours,
  getParameters,
  measureArea,
} from '../../../../test/support/sceneGeometry';
import { createScene } from './createScene';

/** Returns the fraction of its area that a vessel keeps in the still form, under full pressure. */
function measureRemainingArea(illustrationId: string, vesselName: string) {
  const { stillPhase } = createScene(getParameters(illustrationId));
  const getArea = (phase: number) =>
    measureArea(getLayerContours(illustrationId, vesselName, phase)[0]);
  return getArea(stillPhase) / getArea(0);
}

test('pressure closes a normal vein completely', () => {
  expect(measureRemainingArea('vein_compressible', 'vein')).toBeCloseTo(0);
});

test('the artery stays open when the vein closes', () => {
  expect(measureRemainingArea('vein_compressible', 'artery')).toBeGreaterThan(0.75);
});

test('pressure does not close a thrombosed vein', () => {
  expect(measureRemainingArea('vein_thrombosed', 'vein')).toBeGreaterThan(0.9);
});

test('the vein is medial to the artery, which is screen right in the right groin', () => {
  const [artery] = getLayerContours('vein_compressible', 'artery');
  const [vein] = getLayerContours('vein_compressible', 'vein');
  expect(getBounds(vein).left).toBeGreaterThan(getBounds(artery).right);
});
