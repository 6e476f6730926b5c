import {
  evaluateAnswers,
  evaluateShockScan,
  listAlertIds,
  listProfileIds,
  readManagement,
} from './answers';

describe('Takotsubo syndrome with LVOT obstruction', () => {
  const result = evaluateShockScan({
    lvot_vti: 'low',
    left_ventricle: 'reduced',
    valves: 'present',
    lung_sliding: 'b_lines',
    lvot: 'obstructed',
  });

  test('ranks the obstruction before the weak LV', () => {
    expect(listProfileIds(result.likely)).toEqual(['lvot_obstruction', 'cardiogenic']);
  });

  test('replaces the inotrope, diuretic and mechanical support with one reason', () => {
    const { shown, withheld } = readManagement(result, 'cardiogenic');
    expect(shown).not.toMatch(/dobutamine|diuretic|mechanical circulatory/);
    expect(withheld.match(/balloon pump make it worse/g)).toHaveLength(1);
  });

  test('still advises filling despite the B-lines', () => {
    expect(readManagement(result, 'lvot_obstruction').shown).toMatch('Fill the LV');
  });
});

test('a weak LV with the LVOT unassessed gets an inotrope only on condition of a clear LVOT', () => {
  const result = evaluateShockScan({ left_ventricle: 'reduced', lvot: 'indeterminate' });
  expect(listProfileIds(result.notExcluded)).toEqual(['lvot_obstruction']);
  expect(readManagement(result, 'cardiogenic').shown).toMatch(/LVOT seen to be clear: add an ino/);
});

test('anaphylaxis with LVOT obstruction keeps epinephrine as first-line, with a warning', () => {
  const result = evaluateShockScan({ lvot: 'obstructed', vasodilation: 'suspected' });
  expect(readManagement(result, 'vasoplegia').withheld).toMatch('first-line in anaphylaxis');
});

test('bleeding with LVOT obstruction withholds the beta-blocker', () => {
  const result = evaluateShockScan({ lvot: 'obstructed', free_fluid: 'present' });
  expect(readManagement(result, 'lvot_obstruction').shown).not.toMatch('beta-blocker');
});

test('acute mitral regurgitation with a vigorous LV is cardiogenic, not hypovolemic', () => {
  const result = evaluateShockScan({
    lvot_vti: 'low',
    left_ventricle: 'underfilled',
    valves: 'present',
    lung_sliding: 'b_lines',
  });
  expect(listProfileIds(result.likely)).toEqual(['cardiogenic']);
  expect(listProfileIds(result.possible)).not.toContain('hypovolemia');
});

test('a VTI inflated by severe aortic regurgitation is not vasoplegia', () => {
  const result = evaluateShockScan({ lvot_vti: 'preserved', valves: 'present' });
  expect(listProfileIds(result.likely)).toEqual(['cardiogenic']);
});

describe('bleeding with tamponade', () => {
  const result = evaluateShockScan({
    ivc: 'collapsing',
    lvot_vti: 'low',
    leg_raise: 'responsive',
    free_fluid: 'present',
    left_ventricle: 'underfilled',
    pericardium: 'collapse',
  });

  test('reports both causes, each with its alert', () => {
    expect(listProfileIds(result.likely).sort()).toEqual(['hypovolemia', 'tamponade']);
    expect(listAlertIds(result)).toEqual(['chamber_collapse', 'hemorrhage_suspected']);
  });

  test('points to surgery in place of a needle', () => {
    const { shown, withheld } = readManagement(result, 'tamponade');
    expect(shown).not.toMatch('pericardiocentesis');
    expect(withheld).toMatch('need surgery');
  });

  test('does not offer the score, which would answer "Drain now"', () => {
    expect(result.likely.filter((profile) => profile.calculator)).toEqual([]);
  });

  test('still advises blood', () => {
    expect(readManagement(result, 'hypovolemia').shown).toMatch('transfuse');
  });
});

test('tamponade with aortic regurgitation points to dissection in the alert itself', () => {
  const [alert] = evaluateShockScan({ pericardium: 'collapse', valves: 'present' }).alerts;
  expect(alert.actions).toContainEqual({
    text: expect.stringMatching('think of dissection'),
    isWithheld: true,
  });
});

describe('tamponade in pulmonary hypertension, without chamber collapse', () => {
  const result = evaluateShockScan({
    ivc: 'plethoric',
    lvot_vti: 'low',
    right_ventricle: 'abnormal',
    pericardium: 'effusion',
  });

  test('ranks tamponade first', () => {
    expect(listProfileIds(result.likely)).toEqual(['tamponade', 'rv_failure']);
  });

  test('withholds reperfusion for the dilated RV', () => {
    expect(readManagement(result, 'rv_failure').shown).not.toMatch('reperfuse');
  });
});

test('an effusion on a ventilator, where the IVC proves nothing, keeps tamponade on top', () => {
  const result = evaluateShockScan({ pericardium: 'effusion' });
  expect(result.possible[0].profileId).toBe('tamponade');
  expect(listAlertIds(result)).toEqual(['effusion_without_collapse']);
});

test('low-pressure tamponade is likely despite a collapsing IVC', () => {
  const result = evaluateShockScan({ ivc: 'collapsing', pericardium: 'collapse' });
  expect(listProfileIds(result.likely)).toEqual(['tamponade']);
});

test('an incidental effusion in hypovolemia leaves tamponade only possible', () => {
  const result = evaluateShockScan({
    ivc: 'collapsing',
    left_ventricle: 'underfilled',
    pericardium: 'effusion',
  });
  expect(listProfileIds(result.likely)).toEqual(['hypovolemia']);
  expect(listProfileIds(result.possible)).toContain('tamponade');
});

describe('septic cardiomyopathy', () => {
  const result = evaluateShockScan({ left_ventricle: 'reduced', vasodilation: 'suspected' });

  test('is reported as mixed shock', () => {
    expect(listProfileIds(result.likely)).toEqual(['cardiogenic', 'vasoplegia']);
    expect(result.summary?.title).toBe('More than one cause is possible');
  });

  test('withholds the fixed fluid volume but not the antimicrobials', () => {
    const { shown } = readManagement(result, 'vasoplegia');
    expect(shown).not.toMatch('30 mL/kg');
    expect(shown).toMatch('antimicrobials');
  });
});

test('a small vigorous LV with a preserved VTI and nothing else is vasoplegia', () => {
  const result = evaluateShockScan({ lvot_vti: 'preserved', left_ventricle: 'underfilled' });
  expect(listProfileIds(result.likely)).toEqual(['vasoplegia']);
});

test('bleeding with a preserved VTI is hypovolemia, not vasoplegia', () => {
  const result = evaluateShockScan({ lvot_vti: 'preserved', free_fluid: 'present' });
  expect(listProfileIds(result.likely)).toEqual(['hypovolemia']);
});

test('bleeding with RV failure gets blood but neither crystalloid nor lysis', () => {
  const result = evaluateShockScan({ free_fluid: 'present', right_ventricle: 'abnormal' });
  const shown = ['hypovolemia', 'rv_failure'].map((id) => readManagement(result, id).shown).join();
  expect(shown).toMatch('transfuse');
  expect(shown).not.toMatch(/give crystalloid|reperfuse/);
});

test('congestion with a preserved LVEF on a ventilator is cardiogenic', () => {
  const result = evaluateShockScan({ lvot_vti: 'low', lung_sliding: 'b_lines' });
  expect(listProfileIds(result.likely)).toEqual(['cardiogenic']);
});

test('congestion with a preserved LVEF and VTI is not vasoplegia by exclusion', () => {
  const result = evaluateShockScan({ lvot_vti: 'preserved', lung_sliding: 'b_lines' });
  expect(result.likely).toEqual([]);
});

test('a small LV alone leaves every obstructive cause not excluded', () => {
  const result = evaluateAnswers('shock', { left_ventricle: 'underfilled' });
  expect(listProfileIds(result.notExcluded)).toEqual(
    expect.arrayContaining(['tension_pneumothorax', 'tamponade', 'lvot_obstruction', 'rv_failure']),
  );
});

test('mainstem intubation prompts a tube check, not decompression', () => {
  const result = evaluateShockScan({ lung_sliding: 'absent', absent_sliding: 'lung_pulse' });
  expect(listAlertIds(result)).toEqual(['lung_pulse']);
  expect(listProfileIds([...result.likely, ...result.possible])).not.toContain(
    'tension_pneumothorax',
  );
});

test('absent sliding raises a time-critical alert before its follow-up is answered', () => {
  const { alerts } = evaluateAnswers('shock', { lung_sliding: 'absent' });
  expect(alerts).toMatchObject([{ id: 'sliding_absent_in_shock', severity: 'critical' }]);
});

test('a variable IVC does not bring back the fluid bolus in RV failure', () => {
  const result = evaluateShockScan({ ivc: 'collapsing', right_ventricle: 'abnormal' });
  expect(readManagement(result, 'rv_failure').shown).not.toMatch('500 mL');
});

test.each([
  ['effusion', false],
  ['collapse', true],
])(
  'with an abnormal RV and pericardium "%s", pericardiocentesis is advised: %s',
  (pericardium, isAdvised) => {
    const result = evaluateShockScan({
      ivc: 'plethoric',
      right_ventricle: 'abnormal',
      pericardium,
    });
    expect(readManagement(result, 'tamponade').shown.includes('pericardiocentesis')).toBe(
      isAdvised,
    );
  },
);

test.each([
  { valves: 'present' },
  { left_ventricle: 'reduced' },
  { lung_sliding: 'absent', absent_sliding: 'lung_point' },
])('lysis is withheld when %j can explain an abnormal RV', (answers) => {
  const result = evaluateShockScan({ right_ventricle: 'abnormal', ...answers });
  expect(readManagement(result, 'rv_failure').shown).not.toMatch('reperfuse');
});

test('tamponade with a valve lesion still allows drainage once surgical causes are implausible', () => {
  const result = evaluateShockScan({ valves: 'present', pericardium: 'collapse' });
  expect(readManagement(result, 'tamponade').withheld).toMatch('do not delay draining');
});

test('vasoplegia by exclusion warns of bradycardia', () => {
  expect(evaluateShockScan({ lvot_vti: 'preserved' }).notes.join()).toMatch(/brady|slow/i);
});
