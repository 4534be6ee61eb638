import { gap, kings, pairs, sort } from '../builders';
import type { SetDraft } from '../types';

const marking = { prompt: 'Tippe alle Könige an.', spoken: true };
const crown = kings({
  ...marking,
  hint: 'Könige sind a, e, i, o und u. Suche in jeder Silbe einen.',
});
const crownUmlaut = kings({
  ...marking,
  hint: 'Auch ä, ö und ü sind Könige. Suche in jeder Silbe einen König.',
});
const crownTwoLetters = kings({
  ...marking,
  hint: 'Jede Silbe hat einen König. Manche Könige haben zwei Buchstaben.',
});
const crownAfterQu = kings({
  ...marking,
  hint: 'Das u nach dem Q ist kein König. Suche in jeder Silbe den echten.',
});
const hear = gap({
  prompt: 'Hör zu. Welcher König fehlt?',
  hint: 'Sprich das Wort langsam nach. Was hörst du in der Lücke?',
  spoken: true,
});
const join = pairs(
  {
    prompt: 'Verbinde das Wort mit seinem König.',
    hint: 'Probiere jeden König in der Lücke aus. Was klingt richtig?',
  },
  { pictures: true },
);
const count = sort({
  prompt: 'Sortiere: Wie viele Könige sind es?',
  hint: 'Schwinge das Wort. Es hat so viele Könige wie Silben.',
  spoken: true,
});

export default (): SetDraft[] => [
  {
    title: 'a, e, i, o und u',
    rounds: [
      [
        crown('Hut'),
        crown('Hase'),
        crown('Oma'),
        crown('Blume'),
        crown('Birne'),
        crown('Kamel'),
        crown('Tomate'),
        crown('Telefon'),
      ],
    ],
  },
  {
    title: 'ä, ö und ü',
    rounds: [
      [
        crownUmlaut('Löwe'),
        crownUmlaut('Käse'),
        crownUmlaut('Blüte'),
        crownUmlaut('Gemüse'),
        hear('die Fl[ö]te', ['o', 'ü']),
        hear('der K[ä]fer', ['a', 'ö']),
        hear('die W[u]rzel', ['ü', 'ä']),
        hear('der Schl[ü]ssel', ['u', 'ä']),
      ],
    ],
  },
  {
    title: 'au, ei, eu und ie',
    rounds: [
      [
        crownTwoLetters('Auge'),
        crownTwoLetters('Seife'),
        crownTwoLetters('Eule'),
        crownTwoLetters('Biene'),
        crownTwoLetters('Ameise'),
        hear('die R[au]pe', ['ei', 'eu']),
        hear('das Kl[ei]d', ['au', 'ie']),
        hear('die Zw[ie]bel', ['ei', 'eu']),
      ],
    ],
  },
  {
    title: 'Suchen und zählen',
    rounds: [
      [
        join({ 'Sch[a]f': 'a', 'W[o]lf': 'o', 'P[i]lz': 'i' }),
        join({ 'T[ü]r': 'ü', 'B[ä]r': 'ä', 'L[ö]ffel': 'ö' }),
        join({ 'H[au]s': 'au', 'Schw[ei]n': 'ei', 'Br[ie]f': 'ie' }),
        join({
          'Fr[eu]nd': 'eu',
          'Z[au]n': 'au',
          'Zw[ei]g': 'ei',
          'D[ie]b': 'ie',
        }),
        count({ '1 König': ['Brot', 'Tisch'], '2 Könige': ['Dose', 'Opa'] }),
        count({ '1 König': ['Stern', 'Baum', 'Hai'], '2 Könige': ['Vase'] }),
        count({
          '2 Könige': ['Wiese', 'Auto', 'Schwester'],
          '3 Könige': ['Rakete'],
        }),
        count({
          '1 König': ['Stein'],
          '2 Könige': ['Euro'],
          '3 Könige': ['Aufgabe', 'Melone'],
        }),
      ],
    ],
  },
  {
    title: 'Knifflige Wörter',
    rounds: [
      [
        crownTwoLetters('Mäuse'),
        crownTwoLetters('Kaiser'),
        crownTwoLetters('Boote'),
        crownTwoLetters('Feuer'),
        crownUmlaut('Frühling'),
        crownAfterQu('Quelle'),
        crownAfterQu('Quadrat'),
        crown('Schokolade'),
      ],
    ],
  },
];
