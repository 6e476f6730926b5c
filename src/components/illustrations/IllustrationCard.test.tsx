import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';
import { ThemeProvider } from '../../../components';
import { content } from '../../../test/support/shippedContent';
import { AppStateContext } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import { IllustrationCard } from './IllustrationCard';

const HIDDEN = { includeHiddenElements: true };
const tamponade = getById(content.illustrations, 'apical_tamponade');

async function renderCard(props = {}, width = 340) {
  const onRender = jest.fn();
  render(
    <ThemeProvider colorScheme="light" textScale={1}>
      <AppStateContext value={{ content }}>
        <Profiler id="card" onRender={onRender}>
          <IllustrationCard illustrationId={tamponade.id} {...props} />
        </Profiler>
      </AppStateContext>
    </ThemeProvider>,
  );
  await act(async () => {
    fireEvent(screen.getByRole('img'), 'layout', {
      nativeEvent: { layout: { width, height: width } },
    });
  });
  return onRender;
}

function listPaths() {
  return screen.root.findAll(({ type }) => type === 'RNSVGPath');
}

function getAnimatedPathData() {
  return screen
    .UNSAFE_getAllByType(Path)
    .flatMap(({ props }) => props.jestAnimatedProps?.value.d ?? [])
    .join();
}

test('screen readers get the description', async () => {
  await renderCard();
  expect(screen.getByRole('img')).toHaveAccessibleName(`Illustration. ${tamponade.description}`);
});

test('a concealed card has no caption, label or description that names the finding', async () => {
  await renderCard({ isConcealed: true });
  expect(screen.getByRole('img')).toHaveAccessibleName(
    `Illustration. ${tamponade.concealedDescription}`,
  );
  expect(screen.getAllByText(/./, HIDDEN).map(({ props }) => props.children)).toEqual([
    'Illustration',
  ]);
});

test('a concealed card shows the labels that it is given', async () => {
  await renderCard({ isConcealed: true, labels: { leftVentricle: 'LV' } });
  expect(screen.getByText('LV', HIDDEN)).toBeOnTheScreen();
});

test('the smallest labels are 10 points', async () => {
  await renderCard({}, 200);
  expect(screen.getByText('LV', HIDDEN)).toHaveStyle({ fontSize: 10 });
});

test('a scene too small for legible labels has none', async () => {
  await renderCard({}, 160);
  expect(screen.queryByText('LV', HIDDEN)).toBeNull();
});

test('the scene moves without a React render', async () => {
  const onRender = await renderCard();
  const initialPathData = getAnimatedPathData();
  onRender.mockClear();
  await act(async () => jest.advanceTimersByTime(300));
  expect(getAnimatedPathData()).not.toBe(initialPathData);
  expect(onRender).not.toHaveBeenCalled();
});

test('pausing shows the still form with its legend', async () => {
  await renderCard();
  fireEvent.press(screen.getByRole('button', { name: 'Pause illustration' }));
  expect(getAnimatedPathData()).toBe('');
  expect(
    screen.getByText(`Illustration · ${tamponade.caption} · ${tamponade.stillLegend}`),
  ).toBeOnTheScreen();
});

test('Reduce Motion starts the card paused', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  await renderCard();
  expect(screen.getByRole('button', { name: 'Play illustration' })).toBeOnTheScreen();
});

const idsBySceneType = new Map(content.illustrations.map(({ id, scene }) => [scene.type, id]));

test.each([...idsBySceneType.values()])(
  '%s gives every native path its data',
  async (illustrationId) => {
    await renderCard({ illustrationId });
    const commands = listPaths().map(({ props }) => props.d[0]);
    expect(new Set(commands)).toEqual(new Set(['M']));
  },
);
