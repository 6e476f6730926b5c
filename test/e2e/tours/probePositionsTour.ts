import { openApp, pressButton } from '../support/actions';
import { answerSteps, jumpToBlock, startRun } from '../support/runActions';
import type { Tour } from '../support/tour';

export const runProbePositionsTour: Tour = async (page, capture) => {
  async function captureAndAnswer(viewName: string, ...answerLabels: string[]) {
    await pressButton(page, 'How to scan');
    await page.getByRole('img', { name: /^Drawing of the probe/ }).waitFor();
    await capture(viewName);
    await pressButton(page, 'Close');
    await answerSteps(page, ...answerLabels);
  }

  await openApp(page);
  await startRun(page, 'Shock');
  await captureAndAnswer('subcostal-ivc', 'Intermediate');
  await captureAndAnswer('apical-five-chamber', 'Preserved');
  await captureAndAnswer('right-upper-quadrant', 'No');
  await captureAndAnswer('apical-four-chamber');
  await jumpToBlock(page, 'Obstruction');
  await captureAndAnswer('subcostal-four-chamber', 'None or small');
  await captureAndAnswer('anterior-lung', 'Sliding, dry lungs');
  await captureAndAnswer('parasternal-long');

  await openApp(page);
  await startRun(page, 'Dyspnea');
  await pressButton(page, 'Discard and start');
  await answerSteps(page, 'Yes');
  await captureAndAnswer('lung-base', 'None', 'A-lines', 'No', 'None or small', 'Normal', 'Normal');
  await captureAndAnswer('femoral-vein');
};
