import { screen } from '@testing-library/react-native';
import { enterValues, getResult, toggleItems } from '../support/calculatorActions';
import { CALCULATOR_EXAMPLES } from '../support/calculatorExamples';
import { CARDIAC_OUTPUT_ROWS } from '../support/cardiacOutputRows';
import { enterQuery, typeQuery } from '../support/referenceActions';
import { advanceTime, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from '../support/runActions';
import { content } from '../support/shippedContent';
import { createTestServices } from '../support/testServices';

const TAPSE_DEFINITION = /^How far the lateral tricuspid annulus moves/;

async function launchTab(tabName, settings?) {
  await renderApp(createTestServices(settings));
  await openTab(tabName);
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('glossary', () => {
  beforeEach(() => launchTab('Reference'));

  test('acceptance check 11: a search for TAPSE shows its definition', async () => {
    await enterQuery('TAPSE');
    expect(screen.getByText(TAPSE_DEFINITION)).toBeVisible();
  });

  test('the list waits for a pause in typing', async () => {
    typeQuery('TAPS');
    await advanceTime(100);
    typeQuery('TAPSE');
    await advanceTime(100);
    expect(screen.queryByText(TAPSE_DEFINITION)).toBeNull();
  });

  test('a query without a match shows the no-match state', async () => {
    await enterQuery('(*\\');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeVisible();
  });

  test('the clear button restores the alphabetical list at once', async () => {
    await enterQuery('TAPSE');
    await pressButton('Clear search');
    expect(listHeadings().slice(0, 3)).toEqual(['Reference', 'Glossary', 'A']);
  });

  test('a term shows its normal range', async () => {
    await enterQuery('TAPSE');
    await pressButton(/^Tricuspid annular plane/);
    expect(screen.getByText('> 17 mm')).toBeOnTheScreen();
  });

  test('a term opens its calculator', async () => {
    await enterQuery('VTI');
    await pressButton(/^Velocity-time integral/);
    await pressButton('Open calculator: VTI variation');
    expect(screen.getByLabelText('Baseline VTI')).toBeVisible();
  });
});

describe('normal values', () => {
  async function openTable(tableName, settings?) {
    await launchTab('Reference', settings);
    await pressButton(/^Normal values/);
    await pressControl('radio', tableName);
  }

  test('acceptance check 12: the cardiac output table gives each unit and range', async () => {
    await openTable('Cardiac output');
    const rows = screen.getAllByTestId('normal-value');
    expect(rows).toHaveLength(CARDIAC_OUTPUT_ROWS.length);
    rows.forEach((row, rowIndex) => expect(row).toHaveTextContent(CARDIAC_OUTPUT_ROWS[rowIndex]));
  });

  test('a range by sex names each sex', async () => {
    await openTable('LV systolic');
    expect(screen.getAllByTestId('normal-value')[0]).toHaveTextContent(/Men52–72%Women54–74%/);
  });

  test('a diameter follows the unit setting', async () => {
    await openTable('IVC', { diameterUnit: 'cm' });
    expect(screen.getByText('≤ 2.1 cm')).toBeVisible();
  });

  test('a source name opens its citation', async () => {
    await openTable('LV systolic');
    await pressButton('Source: McKaigney 2014');
    expect(screen.getByText(/E-point septal separation.*Am J Emerg Med/)).toBeOnTheScreen();
  });
});

test('Sources says that the algorithms are not validated', async () => {
  await launchTab('Reference');
  await pressButton(/^Sources/);
  expect(screen.getByText(content.manifest.disclaimer.validation.text)).toBeVisible();
});

describe('profiles', () => {
  beforeEach(() => launchTab('Profiles'));

  test('a British spelling finds a profile', async () => {
    await enterQuery('oedema');
    expect(screen.getAllByRole('button', { name: /B-lines/ })[0]).toHaveTextContent(
      /^Cardiogenic edema/,
    );
  });

  test('a profile opened from the list shows all its management', async () => {
    await pressButton(/^Cardiogenic shock/);
    expect(screen.getByText(/add an inotrope/)).toBeVisible();
  });

  test('a comparison row names each finding and opens its profile', async () => {
    await pressButton('Compare shock profiles');
    await pressButton(/^Tamponade\. IVC: Full, key finding\. LV: Small\./);
    expect(screen.getByRole('heading', { name: 'Tamponade' })).toBeVisible();
  });
});

describe('during a run', () => {
  beforeEach(async () => {
    await renderApp();
    await startRun('Shock');
  });

  async function openLvotObstructionProfile() {
    await jumpToBlock('Obstruction');
    await answerSteps('None or small', 'Sliding, dry lungs', 'Yes');
    await dismissAlert();
    await pressButton('Result');
    await pressButton('Management of LVOT obstruction');
  }

  test('a term opens over the step without a link to its calculator', async () => {
    await pressButton('How to scan');
    await pressButton('Define IVC');
    expect(screen.getByText(/^The vein that runs behind the liver/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Open calculator/ })).toBeNull();
  });

  test('a profile opened from the result leads with management', async () => {
    await openLvotObstructionProfile();
    expect(listHeadings().slice(0, 2)).toEqual(['LVOT obstruction', 'Suggested management']);
  });

  test('a differential profile withholds advice that the findings make unsafe', async () => {
    await openLvotObstructionProfile();
    await pressButton(/^Cardiogenic shock/);
    expect(screen.queryByText(/add an inotrope/)).toBeNull();
    expect(screen.getByText(/^LVOT obstruction: inotropes, nitrates/)).toBeVisible();
  });

  test('the tamponade score opened from a profile keeps the shock override', async () => {
    await jumpToBlock('Obstruction');
    await answerSteps('With chamber collapse');
    await dismissAlert();
    await pressButton('Result');
    await pressButton('Management of Tamponade');
    await pressButton('Tamponade score');
    expect(screen.getByRole('checkbox', { name: /shock/i })).toBeChecked();
  });
});

describe('without a network', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalApis = Object.fromEntries(NETWORK_APIS.map((name) => [name, globalThis[name]]));
  const callNetworkApi = jest.fn(() => {
    throw new Error('Unexpected network call');
  });

  beforeEach(() => {
    for (const name of NETWORK_APIS) globalThis[name] = callNetworkApi;
  });
  afterEach(() => {
    Object.assign(globalThis, originalApis);
  });

  test('acceptance check 10: every tab and search works, and calls no network API', async () => {
    await renderApp();
    await openTab('Profiles');
    await enterQuery('PE');
    expect(screen.getByRole('button', { name: /^Pulmonary embolism/ })).toBeVisible();

    await openTab('Reference');
    await enterQuery('TAPSE');
    expect(screen.getByText(TAPSE_DEFINITION)).toBeVisible();

    await openTab('History');
    expect(screen.getByText('No saved assessments yet')).toBeVisible();

    await openTab('Algorithms');
    await startRun('Dyspnea');
    await answerSteps(...Array(8).fill('Indeterminate'));
    expect(screen.getByRole('heading', { name: 'No clear pattern' })).toBeVisible();
    expect(callNetworkApi).not.toHaveBeenCalled();
  });

  test.each(CALCULATOR_EXAMPLES)(
    'acceptance check 10: $name works, and calls no network API',
    async ({ name, values, checkedLabels, expectedResult }) => {
      await launchTab('Calculators');
      await pressButton(new RegExp(`^${name}`));
      await enterValues(values);
      await toggleItems(checkedLabels);
      expect(getResult()).toHaveTextContent(expectedResult);
      expect(callNetworkApi).not.toHaveBeenCalled();
    },
  );
});
