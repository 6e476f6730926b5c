/** One worked example for each calculator, as a user enters it. */
export const CALCULATOR_EXAMPLES = [
  {
    name: 'VTI variation',
    values: { 'Baseline VTI': '18', 'Post-challenge VTI': '20.5' },
    expectedResult: /13\.9/,
  },
  {
    name: 'IVC collapsibility',
    values: { 'Maximum diameter': '22', 'Minimum diameter': '8' },
    expectedResult: /63\.6/,
  },
  {
    name: 'Tamponade score',
    checkedLabels: ['Malignant disease', 'Orthopnea', 'Dyspnea'],
    expectedResult: /Urgent drainage/,
  },
  {
    name: 'Cardiac output',
    values: { 'LVOT diameter': '20', 'LVOT VTI': '20', 'Heart rate': '70' },
    expectedResult: /4\.4/,
  },
  {
    name: 'LV filling pressure',
    values: { 'Mitral E velocity': '90', 'Septal e′': '5' },
    expectedResult: /18\.0/,
  },
  {
    name: 'RV systolic pressure',
    values: { 'TR peak velocity': '2.7', 'Right atrial pressure': '5' },
    expectedResult: /34/,
  },
  {
    name: 'Pleural effusion volume',
    values: { 'Maximal pleural separation': '35' },
    expectedResult: /700/,
  },
].map((example) => ({ values: {}, checkedLabels: [], ...example }));
