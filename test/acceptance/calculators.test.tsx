import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CheckboxRow } from '../../components';
import {
  enterDiameters,
  enterValues,
  getResult,
  launchCalculator,
  saveResult,
  toggleItems,
} from '../support/calculatorActions';
import { getMeasurementCalculator } from '../support/calculatorForms';
import { advanceTime, pressButton, pressControl } from '../support/renderApp';
import { editContent } from '../support/shippedContent';
import { createTestServices, type TestServices } from '../support/testServices';

const RESPONSIVE_VTI = { 'Baseline VTI': '18', 'Post-challenge VTI': '20.5' };
const URGENT_CRITERIA = ['Malignant disease', 'Orthopnea', 'Dyspnea'];

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save result' });
}

describe('VTI variation', () => {
  beforeEach(() => launchCalculator('VTI variation'));

  test('acceptance check 3: 18 to 20.5 is 13.9%, likely fluid responsive', async () => {
    await enterValues(RESPONSIVE_VTI);
    expect(getResult()).toHaveTextContent(/\+13\.9%Likely fluid responsive/);
  });

  test('a half-typed number gets no error', async () => {
    fireEvent.changeText(screen.getByLabelText('Baseline VTI'), '0');
    await advanceTime(399);
    expect(screen.queryByText(/1–60 cm/)).toBeNull();
  });

  test('leaving a field evaluates it at once', () => {
    fireEvent.changeText(screen.getByLabelText('Baseline VTI'), '0');
    fireEvent(screen.getByLabelText('Baseline VTI'), 'blur');
    expect(screen.getByText('Baseline VTI: Enter 1–60 cm.')).toBeVisible();
  });

  test('an error stays while another field is typed in', async () => {
    await enterValues({ 'Baseline VTI': '0' });
    fireEvent.changeText(screen.getByLabelText('Post-challenge VTI'), '2');
    expect(screen.getByText(/1–60 cm/)).toBeVisible();
  });

  test('a keystroke removes the previous result and disables Save', async () => {
    await enterValues(RESPONSIVE_VTI);
    fireEvent.changeText(screen.getByLabelText('Post-challenge VTI'), '2');
    expect(getResult()).not.toHaveTextContent(/13\.9|responsive/);
    expect(getSaveButton()).toBeDisabled();
  });

  test('emptying a field removes the result and disables Save', async () => {
    await enterValues(RESPONSIVE_VTI);
    await enterValues({ 'Baseline VTI': '' });
    expect(getResult()).toHaveTextContent(/Enter both VTI values/);
    expect(getSaveButton()).toBeDisabled();
  });

  test.each([
    ['a result', RESPONSIVE_VTI, 'VTI change +13.9%. Likely fluid responsive.'],
    ['an error', { 'Baseline VTI': '205' }, 'Baseline VTI: Enter 1–60 cm.'],
  ])('%s is announced', async (_, textsByLabel, expectedText) => {
    await enterValues(textsByLabel);
    await advanceTime(600);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedText),
    );
  });

  test('added beats are averaged', async () => {
    await pressButton('Add beat');
    await enterValues({ ...RESPONSIVE_VTI, 'Baseline beat 2': '20', 'Post beat 2': '21.5' });
    expect(getResult()).toHaveTextContent(/\+10\.5%.*\(21 cm − 19 cm\)/);
  });

  test('no sixth beat can be added', async () => {
    for (let beatCount = 1; beatCount < 5; beatCount++) await pressButton('Add beat');
    expect(screen.queryByRole('button', { name: 'Add beat' })).toBeNull();
  });
});

test('a threshold changed in content changes the verdict and its text', async () => {
  const rawContent = editContent((copy) => {
    const bands = getMeasurementCalculator('vti', copy).methods.flatMap((method) => method.bands);
    for (const condition of bands.flatMap((band) => band.conditions)) condition.threshold = 15;
  });
  await launchCalculator('VTI variation', { ...createTestServices(), rawContent });
  await enterValues(RESPONSIVE_VTI);
  expect(getResult()).toHaveTextContent(/Unlikely to be fluid responsive/);
  expect(screen.getByText('VTI change below 15%')).toBeVisible();
});

test('with the keyboard open, the pinned footer shows the result', async () => {
  const keyboardState = jest.mocked(useKeyboardState);
  await keyboardState.withImplementation(
    () => true,
    async () => {
      await launchCalculator('VTI variation');
      await enterValues(RESPONSIVE_VTI);
      expect(screen.getByTestId('calculator-compact-result')).toHaveTextContent(
        '+13.9%Likely fluid responsive',
      );
    },
  );
});

describe('IVC collapsibility', () => {
  let services: TestServices;
  beforeEach(async () => {
    services = await launchCalculator('IVC collapsibility');
  });

  test('acceptance check 4: 22 and 8 is 63.6%', async () => {
    await enterDiameters('22', '8');
    expect(getResult()).toHaveTextContent(/63\.6%Suggests low right atrial pressure/);
  });

  test('acceptance check 5: a minimum above the maximum gives an error and no result', async () => {
    await enterDiameters('10', '15');
    expect(screen.getByText(/Cannot be larger than the maximum diameter/)).toBeVisible();
    expect(getResult()).not.toHaveTextContent(/\d\.\d%|Suggests/);
  });

  test('equal diameters are shown and saved as 0%', async () => {
    await enterDiameters('20', '20');
    expect(getResult()).toHaveTextContent(/Collapsibility0\.0%/);
    expect(await saveResult(services)).toContain('"result":{"value":0,');
  });

  test('a saved result cannot be saved twice', async () => {
    await enterDiameters('22', '8');
    await saveResult(services);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('switching to mechanical ventilation gives distensibility', async () => {
    await enterDiameters('20', '16.8');
    await pressControl('radio', 'Mechanical');
    expect(getResult()).toHaveTextContent(/Distensibility19\.0%/);
  });

  test('Clear empties the fields and keeps the ventilation mode', async () => {
    await pressControl('radio', 'Mechanical');
    await enterDiameters('22', '8');
    await pressButton('Clear');
    expect(screen.getByLabelText('Maximum diameter')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Mechanical' })).toBeChecked();
  });

  test('2.5 and 2.3 mm get no interpretation before the unit is confirmed', async () => {
    await enterDiameters('2.5', '2.3');
    expect(getResult()).not.toHaveTextContent(/8\.0%|Suggests/);
    expect(screen.queryByRole('button', { name: 'Save result' })).toBeNull();
  });

  test.each([
    ['Use 25 and 23 mm', /high right atrial/],
    ['Keep 2.5 and 2.3 mm', /intermediate right atrial/],
  ])('"%s" answers the unit question', async (buttonName, expectedText) => {
    await enterDiameters('2.5', '2.3');
    await pressButton(buttonName);
    expect(getResult()).toHaveTextContent(expectedText);
  });
});

describe('with diameters in cm', () => {
  test.each(['IVC collapsibility', 'Tamponade score', 'Cardiac output', 'Pleural effusion volume'])(
    '%s shows no length in mm',
    async (name) => {
      await launchCalculator(name, createTestServices({ diameterUnit: 'cm' }));
      await pressButton('When this misleads');
      expect(screen.queryAllByText(/\bmm\b(?!³)/, { includeHiddenElements: true })).toEqual([]);
    },
  );

  test('the saved diameters are in mm', async () => {
    const services = createTestServices({ diameterUnit: 'cm' });
    await launchCalculator('IVC collapsibility', services);
    await enterDiameters('2,2', '0,8');
    expect(await saveResult(services)).toContain('{"value":22,"unit":"mm","isDiameter":true}');
  });
});

describe('tamponade score', () => {
  let services: TestServices;
  beforeEach(async () => {
    services = await launchCalculator('Tamponade score');
  });

  test('acceptance check 6: 6 is urgent, and one point less is deferred', async () => {
    await toggleItems(URGENT_CRITERIA);
    expect(getResult()).toHaveTextContent(/^6Urgent drainage suggested/);
    await toggleItems(['Dyspnea']);
    expect(getResult()).toHaveTextContent(/^5Drainage may be deferred; reassess/);
  });

  test('nothing checked shows 0 with both bands as a legend, and cannot be saved', () => {
    expect(getResult()).toHaveTextContent(/^0If at least 6: urgent.*If below 6: drainage may be/);
    expect(getSaveButton()).toBeDisabled();
  });

  test('with an override, deferral is mentioned neither on screen nor in the record', async () => {
    await toggleItems(['Moderate effusion', 'In shock']);
    await pressButton('When this misleads');
    expect(screen.queryAllByText(/defer/i)).toEqual([]);
    const savedJson = await saveResult(services);
    expect(savedJson).toContain('Drain now');
    expect(savedJson).not.toMatch(/defer/i);
  });

  test('a toggle renders only the rows that change', async () => {
    await toggleItems(['Small effusion']);
    const listRowProps = () => screen.UNSAFE_getAllByType(CheckboxRow).map((row) => row.props);
    const propsBeforeToggle = listRowProps();
    await toggleItems(['Moderate effusion']);
    // A row that rendered has a new props object.
    const renderedRows = listRowProps().filter((props) => !propsBeforeToggle.includes(props));
    expect(renderedRows.map(({ label }) => label)).toEqual(['Moderate effusion', 'Small effusion']);
  });
});
