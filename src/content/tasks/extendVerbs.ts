import { dictation, gap, related, sort, typedGap } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const extend =
  'Bilde die Wir-Form und schwinge sie. Dann hörst du den Buchstaben.';

const helper = related({
  prompt: 'Welche Wir-Form hilft dir?',
  hint: 'Sprich das Verb mit „wir“. Es muss dasselbe Verb bleiben.',
});
const fillWithHelp = gap({
  prompt: 'Welcher Buchstabe fehlt?',
  hint: 'Schwinge die Wir-Form. Womit beginnt die letzte Silbe?',
});
const fillAlone = gap({ prompt: 'Schwinge weiter. Was fehlt?', hint: extend });
const sortVerbs = sort({
  prompt: 'Sortiere: Welcher Buchstabe fehlt?',
  hint: extend,
});
const typeLetter = typedGap({
  prompt: 'Schreibe den Buchstaben, der fehlt.',
  hint: extend,
});
const dictate = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge erst die Wir-Form. Schreibe dann die Form aus dem Satz.',
});

// The word list refuses a wrong form, as a verb whose stem changes would give.
const weForm = (text: string) =>
  `wir ${wordOf(readLine(text).word.replace(/s?t$/, 'en')).text}`;
const proof = (...texts: string[]) => ({
  summary: texts
    .map(text => `${weForm(text)} – ${readLine(text).word}`)
    .join('\n'),
});
const guided = (text: string, wrong: string) =>
  fillWithHelp(text, [wrong], { clue: weForm(text), ...proof(text) });
const fill = (text: string, wrong: string) =>
  fillAlone(text, [wrong], proof(text));
const byLetter = (baskets: Record<string, string[]>) =>
  sortVerbs(baskets, proof(...Object.values(baskets).flat()));
const complete = (text: string) => typeLetter(text, proof(text));
const write = (text: string) => dictate(text, proof(text));

export default (): SetDraft[] => [
  {
    title: 'Die Wir-Form hilft',
    rounds: [
      [
        helper('er fra[g]t', 'wir fragen', ['wir tragen', 'wir frieren']),
        helper('er trin[k]t', 'wir trinken', ['wir bringen', 'wir trennen']),
        helper('er kle[b]t', 'wir kleben', ['wir leben', 'wir graben']),
        helper('er hu[p]t', 'wir hupen', ['wir heben', 'wir holen']),
        guided('er sa[g]t', 'k'),
        guided('er den[k]t', 'g'),
        guided('er schrei[b]t', 'p'),
        guided('er pum[p]t', 'b'),
      ],
    ],
  },
  {
    title: 'g oder k?',
    rounds: [
      [
        fill('Der Vogel flie[g]t zum Nest.', 'k'),
        fill('Oma win[k]t zum Abschied.', 'g'),
        fill('Mama par[k]t das Auto.', 'g'),
        fill('Das Huhn le[g]t ein Ei.', 'k'),
        fill('Ali schen[k]t mir ein Bild.', 'g'),
        fill('Du zei[g]st mir den Weg.', 'k'),
        fill('Die Katze lie[g]t auf dem Sofa.', 'k'),
        fill('Ida len[k]t den Roller.', 'g'),
      ],
    ],
  },
  {
    title: 'b oder p?',
    rounds: [
      [
        fill('Der Hai le[b]t im Meer.', 'p'),
        fill('Das Auto hu[p]t laut.', 'b'),
        fill('Das Küken pie[p]t leise.', 'b'),
        fill('Luka schie[b]t sein Rad.', 'p'),
        fill('Papa pum[p]t den Ball auf.', 'b'),
        fill('Die Lehrerin lo[b]t die Klasse.', 'p'),
        fill('Du he[b]st die Kiste hoch.', 'p'),
        fill('Der Zug sto[pp]t am Bahnhof.', 'bb'),
      ],
    ],
  },
  {
    title: 'Alles gemischt',
    rounds: [
      [
        byLetter({
          g: ['er zei[g]t', 'er stei[g]t'],
          k: ['er dan[k]t', 'er mer[k]t'],
        }),
        byLetter({
          b: ['er ü[b]t', 'er kle[b]t', 'er blei[b]t'],
          p: ['er hu[p]t'],
        }),
        byLetter({
          g: ['du fra[g]st'],
          k: ['du den[k]st', 'du win[k]st', 'du len[k]st'],
        }),
        fill('Der Frosch qua[k]t am Teich.', 'g'),
        fill('Papa fe[g]t die Küche.', 'k'),
        fill('Der alte Käse stin[k]t.', 'g'),
        fillAlone('Ben gi[b]t mir die Hand.', ['p'], {
          summary: 'wir geben – gibt',
        }),
        fillAlone('Samira trä[g]t eine Tasche.', ['k'], {
          summary: 'wir tragen – trägt',
        }),
      ],
    ],
  },
  {
    title: 'Verben schreiben',
    rounds: [
      [
        complete('Ida ü[b]t auf der Flöte.'),
        complete('Der Ballon stei[g]t in den Himmel.'),
        complete('Opa tan[k]t Benzin.'),
        write('Emil [sagt] ein Gedicht auf.'),
        write('Das Baby [trinkt] Milch.'),
        write('Der Hund [bleibt] vor der Tür.'),
        write('Der Bus [hupt] an der Ampel.'),
        write('Lena [schreibt] einen Brief.'),
      ],
    ],
  },
];
