import { pairs, pick, sort, swing } from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const swinging = {
  prompt: 'Schwinge. Tippe zwischen die Silben.',
  spoken: true,
};
const arcs = swing({
  ...swinging,
  hint: 'Sprich langsam und schwinge mit dem Arm. Wo beginnt ein neuer Bogen?',
});
const arcsAtConsonants = swing({
  ...swinging,
  hint: 'Schwinge langsam: Wie endet eine Silbe, und wie beginnt die nächste?',
});
const arcsByKings = swing({
  ...swinging,
  hint: 'Jede Silbe hat einen König. Auch ein König allein kann eine Silbe sein.',
});

const counting = {
  hint: 'Sprich langsam und schwinge mit dem Arm. Zähle die Bögen.',
  spoken: true,
};
const howMany = pick({ ...counting, prompt: 'Wie viele Silben hat das Wort?' });
const most = pick({
  ...counting,
  prompt: 'Welches Wort hat die meisten Silben?',
});
const group = sort({
  ...counting,
  prompt: 'Sortiere: Wie viele Silben sind es?',
});
const join = pairs({
  ...counting,
  prompt: 'Verbinde: Wie viele Silben sind es?',
});

const numbers = ['eine', 'zwei', 'drei', 'vier'];

function count(text: string) {
  const { syllables, picture } = wordOf(text);
  const answer = numbers[syllables.length - 1];
  return howMany(
    answer,
    numbers.filter(number => number !== answer),
    {
      clue: text,
      picture,
      words: [text],
      summary: `${text}: ${answer} ${
        syllables.length > 1 ? 'Silben' : 'Silbe'
      }`,
    },
  );
}

export default (): SetDraft[] => [
  {
    title: 'Zwei Silben',
    rounds: [
      [
        arcs('Hose'),
        arcs('Löwe'),
        arcs('Blume'),
        arcs('Auto'),
        arcs('Schule'),
        arcs('Wolke'),
        arcs('Ente'),
        arcs('Pflanze'),
      ],
    ],
  },
  {
    title: 'Silben zählen',
    rounds: [
      [
        count('Schere'),
        count('Rakete'),
        count('Frosch'),
        count('Schokolade'),
        group({ '1 Silbe': ['Buch', 'Salz'], '2 Silben': ['Rabe', 'Ende'] }),
        group({ '1 Silbe': ['Pferd'], '2 Silben': ['Tage', 'Wege', 'Augen'] }),
        group({
          '2 Silben': ['Stunde', 'Kleider', 'Bilder'],
          '3 Silben': ['Gemüse'],
        }),
        group({
          '1 Silbe': ['Schwein'],
          '2 Silben': ['Partner', 'Name'],
          '3 Silben': ['Tomate'],
        }),
      ],
    ],
  },
  {
    title: 'Lange Wörter',
    rounds: [
      [
        arcs('Banane'),
        arcs('Telefon'),
        arcs('Aufgabe'),
        arcs('Krokodil'),
        arcs('Regenbogen'),
        join({
          Schwan: 'eine Silbe',
          Hunde: 'zwei Silben',
          Papagei: 'drei Silben',
        }),
        join({
          Zwiebel: 'zwei Silben',
          Melone: 'drei Silben',
          Limonade: 'vier Silben',
        }),
        join({
          Schrank: 'eine Silbe',
          Sofa: 'zwei Silben',
          Computer: 'drei Silben',
          Badewanne: 'vier Silben',
        }),
      ],
    ],
  },
  {
    title: 'Mitlaute in der Mitte',
    rounds: [
      [
        arcsAtConsonants('Sonne'),
        arcsAtConsonants('Affe'),
        arcsAtConsonants('Klasse'),
        arcsAtConsonants('Katze'),
        arcsAtConsonants('Apfel'),
        arcsAtConsonants('Schnecke'),
        arcsAtConsonants('Fenster'),
        arcsAtConsonants('Kartoffel'),
      ],
    ],
  },
  {
    title: 'Knifflige Wörter',
    rounds: [
      [
        arcsByKings('Esel'),
        arcsByKings('Feuer'),
        arcs('Kuchen'),
        arcs('Schuhe'),
        arcsByKings('Ameise'),
        most('Opa', ['Quatsch', 'Strumpf'], { summary: 'Opa: zwei Silben' }),
        most('Schmetterling', ['Frühling', 'Igel'], {
          summary: 'Schmetterling: drei Silben',
        }),
        most('Elefant', ['Schwester', 'Eier'], {
          summary: 'Elefant: drei Silben',
        }),
      ],
    ],
  },
];
