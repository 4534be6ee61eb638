import { cleanName, profileRefusal } from '../../src/rules/profiles';
import { aProfile } from '../standIns/records';

const profiles = ['Mia', 'Jörg', 'Anna Lena', 'Thieß', 'Оля'].map(name =>
  aProfile(name),
);

test.each([
  ['', 'nameEmpty'],
  [' \t\u00a0', 'nameEmpty'],
  ['\u200b\u00ad', 'nameEmpty'],
  ['a'.repeat(21), 'nameTooLong'],
  ['Mia', 'nameTaken'],
  [' MIA ', 'nameTaken'],
  ['Mi\u200ba', 'nameTaken'],
  ['jo\u0308rg', 'nameTaken'],
  ['Anna   Lena', 'nameTaken'],
  ['THIESS', 'nameTaken'],
  ['оля', 'nameTaken'],
])('%j is refused as %s', (name, refusal) => {
  expect(profileRefusal({ id: 'new', name }, profiles)).toBe(refusal);
});

test.each([
  'M',
  'Jorg',
  'Mia B.',
  'ليلى',
  '美咲',
  '{{x}}',
  'a\u0308'.repeat(20),
  '𠮷'.repeat(20),
  ` ${'a'.repeat(20)} `,
])('%j is a name', name => {
  expect(profileRefusal({ id: 'new', name }, profiles)).toBeUndefined();
});

test('a name is trimmed and composed', () => {
  expect(cleanName('  Zoe\u0308 \n Marie ')).toBe('Zoë Marie');
});

test('with eight children one can be renamed but none added', () => {
  const eight = [...'ABCDEFGH'].map(name => aProfile(name));
  expect(profileRefusal({ id: eight[0].id, name: 'a' }, eight)).toBeUndefined();
  expect(profileRefusal({ id: 'new', name: 'I' }, eight)).toBe(
    'tooManyProfiles',
  );
});
