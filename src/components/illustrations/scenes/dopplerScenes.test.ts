import { getBounds, getLayerContours, measureArea } from '../../../../test/support/sceneGeometry';
import { content } from '../../../../test/support/shippedContent';
import { getById } from '../../../services/content/getById';
import { UNITS_PER_CM_PER_SECOND, UNITS_PER_SECOND } from './outflowDopplerScene';

const VTI_IDS = content.illustrations
  .filter(({ scene }) => scene.type === 'outflowDoppler')
  .map(({ id }) => id);

test.each(VTI_IDS)('the traced areas of %s equal the values in its labels', (id) => {
  const tracedVtisCm = getLayerContours(id, 'vtiTrace').map((trace) =>
    Math.round(measureArea(trace) / UNITS_PER_SECOND / UNITS_PER_CM_PER_SECOND),
  );
  const labels = Object.values(getById(content.illustrations, id).labels);
  expect(tracedVtisCm).toEqual(labels.map((label) => Number(label.match(/\d+/))));
});

/** Returns the peak of `envelope`: its height above the baseline and its time as a fraction. */
function measurePeak(envelope) {
  const { left, right } = getBounds(envelope);
  const baselineY = envelope[0][1];
  const [x, y] = envelope.reduce((peak, point) =>
    Math.abs(point[1] - baselineY) > Math.abs(peak[1] - baselineY) ? point : peak,
  );
  return { height: baselineY - y, timeFraction: (x - left) / (right - left) };
}

function listPeaks(illustrationId: string) {
  return getLayerContours(illustrationId, 'envelopes').map(measurePeak);
}

test.each(['doppler_vti_normal', 'doppler_late_peaking', 'doppler_tricuspid_regurgitation'])(
  '%s flows away from an apical probe',
  (id) => {
    expect(listPeaks(id)[0].height).toBeLessThan(0);
  },
);

test('normal outflow peaks in the first half of ejection', () => {
  expect(listPeaks('doppler_vti_normal')[0].timeFraction).toBeLessThan(0.5);
});

test('obstructed outflow peaks in the last third of ejection', () => {
  expect(listPeaks('doppler_late_peaking')[0].timeFraction).toBeGreaterThan(2 / 3);
});

test('mitral inflow has an E wave above its A wave, both toward the probe', () => {
  const [early, atrial] = listPeaks('doppler_mitral_inflow');
  expect(early.height).toBeGreaterThan(atrial.height);
  expect(atrial.height).toBeGreaterThan(0);
});

test('the annulus moves toward the probe in systole and away twice in diastole', () => {
  const directions = listPeaks('doppler_e_prime').map(({ height }) => Math.sign(height));
  expect(directions.slice(0, 3)).toEqual([1, -1, -1]);
});
