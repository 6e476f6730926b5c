import { evaluateDyspneaScan, listAlertIds, listProfileIds, readManagement } from './answers';

const EDEMA = { lung_pattern: 'diffuse', pleural_line: 'smooth', left_heart: 'abnormal' };
const FLOATING_LUNG = {
  pleural_fluid: 'large',
  consolidation: 'present',
  consolidation_type: 'floating',
};

test('edema with an effusion and compressed lung ranks the edema first', () => {
  const result = evaluateDyspneaScan({ ...EDEMA, ...FLOATING_LUNG });
  expect(listProfileIds(result.likely)).toEqual([
    'cardiogenic_edema',
    'pleural_effusion',
    'atelectasis',
  ]);
});

test('a large effusion with floating lung is an effusion, not pneumonia', () => {
  const result = evaluateDyspneaScan(FLOATING_LUNG);
  expect(listProfileIds(result.likely)).toEqual(['pleural_effusion', 'atelectasis']);
});

test('a low LVEF with clear lungs raises a caution and is not edema', () => {
  const result = evaluateDyspneaScan({ left_heart: 'abnormal' });
  expect(listProfileIds([...result.likely, ...result.possible])).not.toContain('cardiogenic_edema');
  expect(listAlertIds(result)).toEqual(['left_heart_abnormal']);
});

test('diffuse B-lines with a smooth pleura rank edema first despite a normal LVEF', () => {
  const result = evaluateDyspneaScan({ ...EDEMA, left_heart: 'normal' });
  expect(result.likely[0].profileId).toBe('cardiogenic_edema');
});

test('edema with a pericardial effusion gets oxygen but no diuretic, nitrate or CPAP', () => {
  const result = evaluateDyspneaScan({ ...EDEMA, pericardium: 'effusion' });
  const { shown } = readManagement(result, 'cardiogenic_edema');
  expect(shown).toMatch('Give oxygen');
  expect(shown).not.toMatch(/diuretic|nitrate|CPAP/);
});

test('one-sided B-lines with a severe valve lesion keep edema on the result', () => {
  const result = evaluateDyspneaScan({ lung_pattern: 'focal', left_heart: 'valve_lesion' });
  expect(listProfileIds([...result.likely, ...result.possible])).toContain('cardiogenic_edema');
  expect(result.notes).toContainEqual(expect.stringMatching('one-sided edema'));
});

test('mainstem intubation is atelectasis, not pneumothorax', () => {
  const result = evaluateDyspneaScan({ lung_sliding: 'absent', absent_sliding: 'lung_pulse' });
  expect(listProfileIds(result.likely)).toEqual(['atelectasis']);
  expect(listProfileIds(result.possible)).not.toContain('pneumothorax');
});

test('a collapsed lobe that has stopped sliding ranks atelectasis before pneumonia', () => {
  const result = evaluateDyspneaScan({
    lung_sliding: 'absent',
    absent_sliding: 'abnormal_lung',
    consolidation: 'present',
    consolidation_type: 'static',
  });
  expect(listProfileIds(result.likely)).toEqual(['atelectasis', 'pneumonia']);
});

describe('no pleural motion and no lung point', () => {
  const result = evaluateDyspneaScan({ lung_sliding: 'absent', absent_sliding: 'no_motion' });

  test('makes pneumothorax likely, and keeps bullous COPD possible', () => {
    expect(listProfileIds(result.likely)).toEqual(['pneumothorax']);
    expect(listProfileIds(result.possible)).toEqual(['obstructive_airway_disease']);
  });

  test('advises decompression when unstable and imaging when stable', () => {
    const actions = result.alerts[0].actions.map((action) => action.text).join('\n');
    expect(actions).toMatch(/Unstable.*decompress/);
    expect(actions).toMatch(/Stable: confirm by imaging/);
  });

  test('withholds noninvasive ventilation but not bronchodilators', () => {
    const { shown } = readManagement(result, 'obstructive_airway_disease');
    expect(shown).toMatch('bronchodilators');
    expect(shown).not.toMatch('noninvasive');
  });
});

test('a normal scan keeps embolism possible and says so', () => {
  const result = evaluateDyspneaScan({});
  expect(listProfileIds(result.possible)).toEqual(['pulmonary_embolism']);
  expect(result.notes).toEqual(['A normal scan does not exclude pulmonary embolism.']);
});

test('normal findings do not lift COPD above a vein clot', () => {
  const result = evaluateDyspneaScan({ leg_veins: 'thrombosed' });
  expect(listProfileIds([...result.likely, ...result.possible])).toEqual(['pulmonary_embolism']);
});

test('a vein clot with a pericardial effusion withholds anticoagulation in its alert', () => {
  const { alerts } = evaluateDyspneaScan({ leg_veins: 'thrombosed', pericardium: 'effusion' });
  expect(alerts.find(({ id }) => id === 'dvt')?.actions[0].isWithheld).toBe(true);
});

describe('ARDS with acute cor pulmonale', () => {
  const result = evaluateDyspneaScan({
    lung_pattern: 'patchy',
    pleural_line: 'irregular',
    right_ventricle: 'abnormal',
  });

  test('ranks ARDS before embolism', () => {
    expect(listProfileIds(result.likely)).toEqual(['ards', 'pulmonary_embolism']);
  });

  test('withholds lysis until embolism is confirmed', () => {
    expect(readManagement(result, 'pulmonary_embolism').shown).not.toMatch('reperfuse');
  });

  test('withholds higher PEEP but not protective ventilation', () => {
    const { shown } = readManagement(result, 'ards');
    expect(shown).not.toMatch('higher PEEP');
    expect(shown).toMatch('tidal volume');
  });
});

test('patchy B-lines keep viral pneumonia possible without a consolidation', () => {
  const result = evaluateDyspneaScan({ lung_pattern: 'patchy', pleural_line: 'irregular' });
  expect(listProfileIds(result.possible)).toContain('pneumonia');
});

test('a static bronchogram leaves pneumonia possible', () => {
  const result = evaluateDyspneaScan({ consolidation: 'present', consolidation_type: 'static' });
  expect(listProfileIds(result.possible)).toContain('pneumonia');
});

test('pneumonia does not hide a tamponade found later in the scan', () => {
  const result = evaluateDyspneaScan({
    lung_pattern: 'focal',
    consolidation: 'present',
    consolidation_type: 'dynamic',
    pericardium: 'collapse',
  });
  expect(listProfileIds(result.likely)).toEqual(['pneumonia', 'tamponade']);
  expect(result.alerts[0]).toMatchObject({ id: 'chamber_collapse', severity: 'critical' });
});

test('a consolidation supports embolism once the RV suggests it, since it may be an infarct', () => {
  const result = evaluateDyspneaScan({ consolidation: 'present', right_ventricle: 'abnormal' });
  expect(result.likely[0].findingsFor.map(({ tag }) => tag)).toContain('consolidation');
});
