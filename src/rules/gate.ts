export const MAX_STRIKES = 3;
const LOCK_SECONDS = 60;

export type GateState = {
  strikes: number;
  /** When the last strike fell, in milliseconds since 1970. */
  lockedAt: number | null;
};

export type Sum = [number, number];

export const clearGate: GateState = { strikes: 0, lockedAt: null };

const total = ([first, second]: Sum) => first + second;

/** Second-graders add up to 100, so every sum carries and goes beyond. */
function isHard(sum: Sum): boolean {
  return total(sum) > 100 && (sum[0] % 10) + (sum[1] % 10) > 10;
}

/** Its result differs from the previous sum's, so repeating a guess fails. */
export function newSum(previous?: Sum): Sum {
  const twoDigits = () => 10 + Math.floor(Math.random() * 90);
  let sum: Sum;
  do {
    sum = [twoDigits(), twoDigits()];
  } while (!isHard(sum) || (previous && total(sum) === total(previous)));
  return sum;
}

export function judgeAnswer(
  sum: Sum,
  typed: string,
): 'right' | 'wrong' | 'notANumber' {
  const digits = typed.normalize('NFKC').replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) {
    return 'notANumber';
  }
  return Number(digits) === total(sum) ? 'right' : 'wrong';
}

export function afterStrike(gate: GateState, now: number): GateState {
  const strikes = gate.strikes + 1;
  return strikes < MAX_STRIKES
    ? { strikes, lockedAt: null }
    : { strikes: 0, lockedAt: now };
}

/** A clock that was set back counts as no time passed, never as less. */
export function secondsLocked(lockedAt: number, now: number): number {
  const passed = Math.max(0, now - lockedAt) / 1000;
  return Math.max(0, Math.ceil(LOCK_SECONDS - passed));
}
