import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { standInDevice } from '../standIns/device';
import {
  answerGate,
  expectNowhere,
  expectShown,
  expectText,
  shownSum,
  startAsAdult,
  SUM,
  type,
} from './adult';
import { press, renderApp, wait } from './renderApp';

const HOUR = 3_600_000;
const LOCKED = 'Kurz gesperrt';
const ADULT_AREA = 'Einstellungen';

async function openGate(services) {
  const started = await renderApp(services);
  await press('Für Erwachsene');
  return started;
}

function openGateWithLock(isAvailable, authenticate) {
  return openGate({
    device: standInDevice({ lock: { isAvailable, authenticate } }),
  });
}

function restart(services) {
  screen.unmount();
  return openGate(services);
}

async function miss(times) {
  for (let count = 0; count < times; count++) {
    await answerGate(shownSum() + 1);
  }
}

async function setAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
  await wait();
}

const yes = async () => true;
const no = async () => false;
const broken = () => Promise.reject(new Error('no activity'));

beforeEach(() => AppState.addEventListener.mockClear());

describe("the device's lock", () => {
  test('passed opens the adult area without a sum', async () => {
    await openGateWithLock(yes, yes);
    expectShown('tab', ADULT_AREA);
    expectNowhere(SUM);
  });

  test.each([
    ['missing', no, yes],
    ['refused', yes, no],
    ['broken', yes, broken],
  ])('%s leads to the sum', async (_name, isAvailable, authenticate) => {
    await openGateWithLock(isAvailable, authenticate);
    expectNowhere(ADULT_AREA);
    await answerGate(` ${shownSum()} `);
    expectShown('tab', ADULT_AREA);
  });

  test('passed after the gate was left opens nothing', async () => {
    let answer;
    await openGateWithLock(
      yes,
      () => new Promise(resolve => (answer = resolve)),
    );
    expectNowhere(SUM);
    await press('Zurück');
    answer(true);
    await wait();
    expectNowhere(ADULT_AREA);
  });
});

describe('the sum', () => {
  test('is new after a miss, and no answer is no miss', async () => {
    await openGate();
    const first = shownSum();
    await answerGate('');
    expectShown('alert', 'Bitte geben Sie das Ergebnis als Zahl ein.');
    await miss(1);
    expectShown('alert', 'Das war falsch. Noch 2 Versuche.');
    await answerGate(first);
    expectShown('alert', 'Das war falsch. Noch ein Versuch.');
  });

  test('missed three times locks the gate for 60 seconds', async () => {
    await openGate();
    await miss(3);
    expectText(/noch 60 Sekunden/);
    await wait(58_500);
    expectText(/noch 1 Sekunde\./);
    expectNowhere(SUM);
    await wait(1000);
    await wait();
    await answerGate(shownSum());
    expectShown('tab', ADULT_AREA);
  });

  test('keeps its strikes and its lock across a restart', async () => {
    const services = await openGate();
    await miss(2);
    await restart(services);
    await miss(1);
    await wait(20_000);
    await restart(services);
    expectText(/noch 3\d Sekunden/);
  });

  test('counts strikes that cannot be written', async () => {
    const { store } = await openGate();
    for (let count = 0; count < 3; count++) {
      store.failNextWrite();
      await miss(1);
      await press('Zurück');
      await press('Für Erwachsene');
    }
    expectShown('heading', LOCKED);
  });

  test('solved forgives earlier strikes', async () => {
    await openGate();
    await miss(2);
    await answerGate(shownSum());
    await press('Fertig');
    await press('Für Erwachsene');
    await miss(1);
    expectShown('alert', /Noch 2 Versuche/);
  });

  test('is locked no longer when the clock is set back meanwhile', async () => {
    await openGate();
    await miss(3);
    await wait(30_000);
    jest.setSystemTime(Date.now() - HOUR);
    await wait(29_500);
    await wait();
    expectText(SUM);
  });

  test('is locked no longer when the clock is set back between starts', async () => {
    const services = await openGate();
    await miss(3);
    jest.setSystemTime(Date.now() - HOUR);
    await restart(services);
    expectShown('heading', LOCKED);
    jest.setSystemTime(Date.now() + 60_000);
    await restart(services);
    await wait();
    expectText(SUM);
  });

  test('is not asked while its strikes cannot be read', async () => {
    const { store } = await renderApp();
    store.failReads = true;
    await press('Für Erwachsene');
    expectNowhere(SUM);
    store.failReads = false;
    await press('Wiederholen');
    expectText(SUM);
  });
});

describe('the adult area locks again', () => {
  async function expectLocked() {
    expectText('Wer übt heute?');
    await press('Für Erwachsene');
    expectText(SUM);
    expectNowhere(ADULT_AREA);
  }

  test('on "Fertig"', async () => {
    await startAsAdult('Auswertung');
    await press('Fertig');
    await expectLocked();
  });

  test('on a restart', async () => {
    const store = await startAsAdult('Profile');
    screen.unmount();
    await renderApp({ store });
    await expectLocked();
  });

  test('in the background, even from a half-filled form, but not under a system prompt', async () => {
    await startAsAdult('Profile');
    await press('Hinzufügen');
    type('Name', 'Mi');
    await setAppState('inactive');
    expectShown('button', 'Speichern');
    await setAppState('background');
    await setAppState('active');
    await expectLocked();
  });
});
