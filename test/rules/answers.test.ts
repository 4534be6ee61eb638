import { dictation } from '../../src/content/builders';
import { allTasks } from '../../src/content/catalogue';
import { rulesOf } from '../../src/rules/answers';
import { MAX_TYPED_LENGTH, typed } from '../../src/rules/typing';

const createDictation = dictation({ prompt: 'Schreibe.', hint: 'Schwinge.' });

function findTask(type, word) {
  return allTasks().find(
    task => task.type === type && task.words[0]?.text === word,
  );
}

test.each([
  [' Hund ', 'Hund', true],
  ['Ba\u0308ume', 'Bäume', true],
  ['hund', 'Hund', false],
  ['Baeume', 'Bäume', false],
  ['Fuss', 'Fuß', false],
])(
  'isRight for the input "%s" and the word %s is %s',
  (input, word, expected) => {
    const task = createDictation(`Schreibe [${word}].`);
    expect(rulesOf(task).isRight(task, input)).toBe(expected);
  },
);

test('two tiles with the same text are interchangeable', () => {
  const task = findTask('buildWord', 'Regenbogen');
  expect(rulesOf(task).isRight(task, [0, 1, 2, 3])).toBe(true);
  expect(rulesOf(task).isRight(task, [0, 3, 2, 1])).toBe(true);
});

test.each([
  ['Schne-cke', [5], true],
  ['Schnec-ke', [6], true],
  ['Schneck-e', [7], false],
])('isRight for the split %s at %j is %s', (_, cuts, expected) => {
  const task = findTask('swingSyllables', 'Schnecke');
  expect(rulesOf(task).isRight(task, cuts)).toBe(expected);
});

test('Backspace removes a letter together with its combining diaeresis', () => {
  expect(['B', 'a', '\u0308', 'Backspace'].reduce(typed, '')).toBe('B');
});

test('a key beyond MAX_TYPED_LENGTH is ignored', () => {
  const fullText = 'a'.repeat(MAX_TYPED_LENGTH);
  expect(typed(fullText, 'b')).toBe(fullText);
});
