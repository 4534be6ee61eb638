import { dictation, gap, pairs, pick, sort, typedGap } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';

const askHow =
  'Adjektive sagen, wie etwas ist. Frage bei jedem Wort: Kann etwas so sein?';
const extend =
  'Hänge ein e an das Adjektiv und schwinge es. Dann hörst du den Buchstaben.';

const pickAdjective = pick({
  prompt: 'Wie ist es? Tippe das Adjektiv an.',
  hint: askHow,
});
const opposites = pairs({
  prompt: 'Verbinde die Gegenteile.',
  hint: 'Sprich so: Es ist nicht nass, sondern trocken.',
});
const adjectiveOrNot = sort({
  prompt: 'Sortiere: Adjektiv oder nicht?',
  hint: askHow,
});
const fillWithHelp = gap({
  prompt: 'Welcher Buchstabe fehlt?',
  hint: 'Schwinge das lange Adjektiv. Womit beginnt die letzte Silbe?',
});
const fillAlone = gap({ prompt: 'Schwinge weiter. Was fehlt?', hint: extend });
const typeLetter = typedGap({
  prompt: 'Schreibe den Buchstaben, der fehlt.',
  hint: extend,
});
const dictate = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge das Adjektiv erst mit einem e am Ende. Schreibe es dann ohne das e.',
});

const proof = (text: string) => {
  const { word } = readLine(text);
  return { summary: `${word}e – ${word}` };
};
const findAdjective = (clue: string, adjective: string, wrong: string[]) =>
  pickAdjective(adjective, wrong, { clue, summary: `Adjektiv: ${adjective}` });
const guided = (clue: string, text: string, wrong: string, picture: string) =>
  fillWithHelp(text, [wrong], { clue, picture, ...proof(text) });
const fill = (text: string, wrong: string, picture?: string) =>
  fillAlone(text, [wrong], { picture, ...proof(text) });
const complete = (text: string) => typeLetter(text, proof(text));
const write = (text: string) => dictate(text, proof(text));

export default (): SetDraft[] => [
  {
    title: 'Wie ist es?',
    rounds: [
      [
        findAdjective('Das Kissen ist weich.', 'weich', ['Kissen', 'ist']),
        findAdjective('Der kleine Hase hüpft.', 'kleine', ['Hase', 'hüpft']),
        findAdjective('Mia trägt eine blaue Hose.', 'blaue', ['trägt', 'eine']),
        findAdjective('Wie schön die Blume ist!', 'schön', [
          'die',
          'Blume',
          'ist',
        ]),
        opposites({ groß: 'klein', warm: 'kalt', laut: 'leise' }),
        opposites({ hell: 'dunkel', alt: 'neu', dick: 'dünn' }),
        opposites({ gesund: 'krank', lieb: 'böse', schwarz: 'weiß' }),
        opposites({
          leicht: 'schwer',
          eng: 'weit',
          rund: 'eckig',
          voll: 'leer',
        }),
      ],
    ],
  },
  {
    title: 'Adjektive werden länger',
    rounds: [
      [
        adjectiveOrNot({
          Adjektiv: ['blau', 'schnell'],
          'kein Adjektiv': ['und', 'malen'],
        }),
        adjectiveOrNot({
          Adjektiv: ['frisch', 'fein', 'süß'],
          'kein Adjektiv': ['oder'],
        }),
        adjectiveOrNot({
          Adjektiv: ['sauber'],
          'kein Adjektiv': ['aber', 'holen', 'mit'],
        }),
        guided('die gelbe Banane', 'Die Banane ist gel[b].', 'p', 'banana'),
        guided('die rote Tomate', 'Die Tomate ist ro[t].', 'd', 'tomato'),
        guided('der runde Ball', 'Der Ball ist run[d].', 't', 'soccer-ball'),
        guided('der starke Bär', 'Der Bär ist star[k].', 'g', 'bear'),
        guided(
          'der gesunde Salat',
          'Der Salat ist gesun[d].',
          't',
          'green-salad',
        ),
      ],
    ],
  },
  {
    title: 'd oder t?',
    rounds: [
      [
        fill('Das Eis ist kal[t].', 'd', 'soft-ice-cream'),
        fill('Der Tiger ist wil[d].', 't', 'tiger'),
        fill('Der Papagei ist bun[t].', 'd', 'parrot'),
        fill('Die Trommel ist lau[t].', 'd', 'drum'),
        fill('Emils Haare sind blon[d].', 't'),
        fill('Der Stein ist har[t].', 'd', 'rock'),
        fill('Der Maulwurf ist fast blin[d].', 't'),
        fill('Das Buch ist spannen[d].', 't', 'closed-book'),
      ],
    ],
  },
  {
    title: 'g oder k, b oder p?',
    rounds: [
      [
        fill('Der Fuchs ist klu[g].', 'k', 'fox'),
        fill('Ben hustet. Er ist kran[k].', 'g'),
        fill('Unser Hund ist lie[b].', 'p', 'dog'),
        fill('Die Maus ist flin[k].', 'g', 'mouse'),
        fill('Der Kater hört nichts. Er ist tau[b].', 'p'),
        fill('Der Clown ist lusti[g].', 'k', 'clown-face'),
        fill('Die Giraffe ist groß und schlan[k].', 'g', 'giraffe'),
        fill('Ich bin müde und schla[pp].', 'bb'),
      ],
    ],
  },
  {
    title: 'Adjektive schreiben',
    rounds: [
      [
        complete('Die Straße ist sehr brei[t].'),
        complete('Ich bin in dieser Stadt frem[d].'),
        complete('Das Bild hängt schrä[g].'),
        write('Meine Oma ist schon [alt].'),
        write('Die Zitrone ist [gelb].'),
        write('Die Suppe schmeckt [gut].'),
        write('Der Teller ist [rund].'),
        write('Obst und Gemüse sind [gesund].'),
      ],
    ],
  },
];
