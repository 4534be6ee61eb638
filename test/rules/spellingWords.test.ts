import fc from 'fast-check';
import { spellingTips } from '../../src/content/spellingTips';
import { allWords } from '../../src/content/words';
import { diagnoseSpelling } from '../../src/rules/spelling';

const words = allWords();
const anyWord = fc.nat(words.length - 1).map(index => words[index]);
const letters = size =>
  fc.string({
    unit: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzäöüß'),
    ...size,
  });
const runs = { numRuns: 3000, seed: 1 };

test('no word of the app gets a tip when it is right', () => {
  expect(
    words.filter(({ blocks, text }) => diagnoseSpelling(blocks, text)),
  ).toEqual([]);
});

test('every noun of the app in small letters is told just that', () => {
  const missed = words.filter(
    ({ blocks, text }) =>
      text !== text.toLowerCase() &&
      diagnoseSpelling(blocks, text.toLowerCase()) !==
        spellingTips.onlyCapitalMissing,
  );
  expect(missed).toEqual([]);
});

test('a word with a wrong letter is never told that all letters are right', () => {
  fc.assert(
    fc.property(
      anyWord,
      fc.nat(),
      letters({ maxLength: 2 }),
      ({ blocks, text }, place, replacement) => {
        const small = text.toLowerCase();
        const at = place % small.length;
        const written = small.slice(0, at) + replacement + small.slice(at + 1);
        fc.pre(written !== small);
        expect(diagnoseSpelling(blocks, written)).not.toBe(
          spellingTips.onlyCapitalMissing,
        );
      },
    ),
    runs,
  );
});

test('gibberish gets no tip', () => {
  fc.assert(
    fc.property(
      anyWord,
      letters({ minLength: 5, maxLength: 12 }),
      ({ blocks }, written) => {
        expect(diagnoseSpelling(blocks, written)).toBeNull();
      },
    ),
    runs,
  );
});
