import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { standInDevice } from '../standIns/device';
import { MemoryStore } from '../standIns/MemoryStore';

/** Lets time pass, and with it every pending write and render. */
export async function wait(milliseconds = 600) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app on the picker. Timers are fake. */
export async function renderApp({
  store = new MemoryStore(),
  device = standInDevice(),
} = {}) {
  render(<App services={{ store, device }} />);
  await wait();
  return { store, device };
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}
