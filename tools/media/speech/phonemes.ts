/** IPA to the engine's X-SAMPA. Two signs are one sound unless a dot parts them. */
const signs: Record<string, string> = {
  aɪ: 'a_I',
  aʊ: 'a_U',
  ɔʏ: 'O_Y',
  pf: 'p_f',
  ts: 't_s',
  tʃ: 't_S',
  ɐ̯: '6_^',
  i̯: 'i_^',
  ɐ: '6',
  ə: '@',
  ɛ: 'E',
  ɪ: 'I',
  ɔ: 'O',
  ʊ: 'U',
  ʏ: 'Y',
  ø: '2',
  œ: '9',
  ç: 'C',
  ʃ: 'S',
  ʒ: 'Z',
  ŋ: 'N',
  r: 'R',
  ʔ: '?',
  ː: ':',
  ˈ: '\\"',
  ˌ: '%',
  ...Object.fromEntries([...'.abdefghijklmnopstuvxyz'].map(it => [it, it])),
};

const anySign = new RegExp(
  `${Object.keys(signs)
    .filter(sign => sign.length > 1)
    .join('|')}|.`,
  'g',
);

function toSampa(word: string): string {
  return word
    .replace(/(?<=^|[ˈˌ])(?=[aeiouyøœɛɪɔʊʏ])/g, 'ʔ')
    .replace(/(?<=.)[ˈˌ]/g, '.$&')
    .replace(anySign, sign => {
      // The engine would skip the whole word without a complaint.
      if (!(sign in signs)) {
        throw new Error(`The voice has no sound "${sign}", used in "${word}".`);
      }
      return signs[sign];
    });
}

/** Markup for words in IPA. A first or stressed vowel gets its glottal stop. */
export function sayIpa(ipa: string): string {
  return ipa.replace(/\S+/g, word => `<phoneme ph="${toSampa(word)}"/>`);
}
