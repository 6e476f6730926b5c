import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

async function openFontLicense() {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Licenses');
  await pressButton(/^SIL Open Font License/);
}

test('a license shows the copyright of its components', async () => {
  await openFontLicense();
  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});

test('a license shows its terms', async () => {
  await openFontLicense();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
