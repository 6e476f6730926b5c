import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const DEBOUNCE_DELAY_MS = 150;

export function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

/** Types `query` and waits until the list has followed. */
export async function enterQuery(query: string) {
  typeQuery(query);
  await advanceTime(DEBOUNCE_DELAY_MS);
}
