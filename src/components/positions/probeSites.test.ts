import { PROBE_SITES } from './probeSites';

test.each(['left_sternal_edge', 'cardiac_apex'])("%s is on the patient's left", (site) => {
  expect(PROBE_SITES[site].x).toBeGreaterThan(0);
});

test.each(['right_subxiphoid', 'right_flank'])("%s is on the patient's right", (site) => {
  expect(PROBE_SITES[site].x).toBeLessThan(0);
});
