import { parseBlocks, textOf } from '../../src/content/blocks';
import { kingOf } from '../../src/content/kings';
import { allWords } from '../../src/content/words';
import { verb } from '../../src/content/words/entries';

const words = allWords();
const breaking = isBroken => words.filter(isBroken).map(word => word.text);

test('each word is written once', () => {
  const texts = words.map(word => word.text);
  expect(breaking((word, index) => texts.indexOf(word.text) !== index)).toEqual(
    [],
  );
});

test('blocks spell the word', () => {
  expect(breaking(word => textOf(word.blocks) !== word.text)).toEqual([]);
});

test('each syllable has one king', () => {
  const kingsIn = syllable =>
    syllable
      .replace(/qu/i, 'q')
      .match(/ei|au|eu|äu|ie|ai|aa|ee|oo|[aeiouäöüy]/gi)?.length;
  expect(
    breaking(word => word.syllables.some(syllable => kingsIn(syllable) !== 1)),
  ).toEqual([]);
});

test.each([
  ['Qual', 'a'],
  ['Bäu', 'äu'],
  ['Knie', 'ie'],
  ['Zahn', 'a'],
  ['ter', 'e'],
  ['Ei', 'Ei'],
])('the king of %s is %s', (syllable, king) => {
  expect(syllable.slice(...kingOf(syllable))).toBe(king);
});

test.each([
  ['ma-len', 'ma-len ma-le malst malt'],
  ['ba-den', 'ba-den ba-de ba-dest ba-det'],
  ['rech-nen', 'rech-nen rech-ne rech-nest rech-net'],
  ['woh-nen', 'woh-nen woh-ne wohnst wohnt'],
  ['tan-zen', 'tan-zen tan-ze tanzt'],
  ['wi-schen', 'wi-schen wi-sche wischst wischt'],
])('%s has the forms %s', (infinitive, forms) => {
  expect(
    verb(infinitive)
      .map(form => form.syllables.join('-'))
      .join(' '),
  ).toBe(forms);
});

test('block notation names every role', () => {
  expect(
    parseBlocks('Ver<kauf~s+tag>chen|s').map(
      ({ text, role }) => `${text}:${role}`,
    ),
  ).toEqual([
    'Ver:prefix',
    'kauf:stem',
    's:link',
    'tag:stem',
    'chen:suffix',
    's:ending',
  ]);
});
