import { related } from '../builders';
import { createExtendBuilders } from '../lessons/extend';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const helper = related({
  prompt: 'Welche Wir-Form hilft dir?',
  hint: 'Sprich das Verb mit „wir“. Es muss dasselbe Verb bleiben.',
});
const { fillGuidedGap, fillGap, sortWords, typeLetter, writeWord } =
  createExtendBuilders({
    hint: 'Bilde die Wir-Form und schwinge sie. Dann hörst du den Buchstaben.',
    guidedHint: 'Schwinge die Wir-Form. Womit beginnt die letzte Silbe?',
    dictationHint:
      'Schwinge erst die Wir-Form. Schreibe dann die Form aus dem Satz.',
    // `wordOf` throws for a verb whose stem changes, since the derived form is invalid.
    getExtendedForm: verb => `wir ${wordOf(verb.replace(/s?t$/, 'en')).text}`,
  });

export default (): SetDraft[] => [
  {
    title: 'Die Wir-Form hilft',
    rounds: [
      [
        helper('er fra[g]t', 'wir fragen', ['wir tragen', 'wir frieren']),
        helper('er trin[k]t', 'wir trinken', ['wir bringen', 'wir trennen']),
        helper('er kle[b]t', 'wir kleben', ['wir leben', 'wir graben']),
        helper('er hu[p]t', 'wir hupen', ['wir heben', 'wir holen']),
        fillGuidedGap('er sa[g]t', 'k'),
        fillGuidedGap('er den[k]t', 'g'),
        fillGuidedGap('er schrei[b]t', 'p'),
        fillGuidedGap('er pum[p]t', 'b'),
      ],
    ],
  },
  {
    title: 'g oder k?',
    rounds: [
      [
        fillGap('Der Vogel flie[g]t zum Nest.', 'k'),
        fillGap('Oma win[k]t zum Abschied.', 'g'),
        fillGap('Mama par[k]t das Auto.', 'g'),
        fillGap('Das Huhn le[g]t ein Ei.', 'k'),
        fillGap('Ali schen[k]t mir ein Bild.', 'g'),
        fillGap('Du zei[g]st mir den Weg.', 'k'),
        fillGap('Die Katze lie[g]t auf dem Sofa.', 'k'),
        fillGap('Ida len[k]t den Roller.', 'g'),
      ],
    ],
  },
  {
    title: 'b oder p?',
    rounds: [
      [
        fillGap('Der Hai le[b]t im Meer.', 'p'),
        fillGap('Das Auto hu[p]t laut.', 'b'),
        fillGap('Das Küken pie[p]t leise.', 'b'),
        fillGap('Luka schie[b]t sein Rad.', 'p'),
        fillGap('Papa pum[p]t den Ball auf.', 'b'),
        fillGap('Die Lehrerin lo[b]t die Klasse.', 'p'),
        fillGap('Du he[b]st die Kiste hoch.', 'p'),
        fillGap('Der Zug sto[pp]t am Bahnhof.', 'bb'),
      ],
    ],
  },
  {
    title: 'Alles gemischt',
    rounds: [
      [
        sortWords({
          g: ['er zei[g]t', 'er stei[g]t'],
          k: ['er dan[k]t', 'er mer[k]t'],
        }),
        sortWords({
          b: ['er ü[b]t', 'er kle[b]t', 'er blei[b]t'],
          p: ['er hu[p]t'],
        }),
        sortWords({
          g: ['du fra[g]st'],
          k: ['du den[k]st', 'du win[k]st', 'du len[k]st'],
        }),
        fillGap('Der Frosch qua[k]t am Teich.', 'g'),
        fillGap('Papa fe[g]t die Küche.', 'k'),
        fillGap('Der alte Käse stin[k]t.', 'g'),
        fillGap('Ben gi[b]t mir die Hand.', 'p', {
          summary: 'wir geben – gibt',
        }),
        fillGap('Samira trä[g]t eine Tasche.', 'k', {
          summary: 'wir tragen – trägt',
        }),
      ],
    ],
  },
  {
    title: 'Verben schreiben',
    rounds: [
      [
        typeLetter('Ida ü[b]t auf der Flöte.'),
        typeLetter('Der Ballon stei[g]t in den Himmel.'),
        typeLetter('Opa tan[k]t Benzin.'),
        writeWord('Emil [sagt] ein Gedicht auf.'),
        writeWord('Das Baby [trinkt] Milch.'),
        writeWord('Der Hund [bleibt] vor der Tür.'),
        writeWord('Der Bus [hupt] an der Ampel.'),
        writeWord('Lena [schreibt] einen Brief.'),
      ],
    ],
  },
];
