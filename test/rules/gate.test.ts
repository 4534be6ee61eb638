import {
  afterStrike,
  clearGate,
  judgeAnswer,
  newSum,
  secondsLocked,
} from '../../src/rules/gate';

test('every sum has two-digit terms, carries, exceeds 100 and has a new result', () => {
  let previous = newSum();
  for (let count = 0; count < 2000; count++) {
    const [a, b] = newSum(previous);
    expect(`${a} + ${b}`).toMatch(/^\d\d \+ \d\d$/);
    expect((a % 10) + (b % 10)).toBeGreaterThanOrEqual(10);
    expect(a + b).toBeGreaterThan(100);
    expect(a + b).not.toBe(previous[0] + previous[1]);
    previous = [a, b];
  }
});

test.each([
  ['125', 'right'],
  [' 1 25 ', 'right'],
  ['１２５', 'right'],
  ['124', 'wrong'],
  ['', 'notANumber'],
  ['0x7d', 'notANumber'],
  ['67+58', 'notANumber'],
])('%j for 67 + 58 is %s', (typed, verdict) => {
  expect(judgeAnswer([67, 58], typed)).toBe(verdict);
});

describe('three strikes', () => {
  const now = Date.UTC(2026, 2, 2);
  const twice = afterStrike(afterStrike(clearGate, now), now);
  const locked = afterStrike(twice, now);

  test('lock for 60 seconds', () => {
    expect(twice.lockedAt).toBeNull();
    expect(
      [0, 59_001, 60_000].map(ms => secondsLocked(locked.lockedAt, now + ms)),
    ).toEqual([60, 1, 0]);
  });

  test('lock no longer when the clock is set back', () => {
    expect(secondsLocked(locked.lockedAt, now - 86_400_000)).toBe(60);
  });

  test('are followed by three new tries', () => {
    expect(afterStrike(locked, now + 61_000)).toEqual({
      strikes: 1,
      lockedAt: null,
    });
  });
});
