import { blockTiles, choose, dictation, gap, pick } from '../builders';
import { PAUSE } from '../speech';
import type { Draft, Reason } from '../types';
import { wordOf } from '../words';
import {
  anyWrongOrder,
  explainedCut,
  explainedSort,
  sameReason,
} from './explained';

const onlyOneNoun: Reason = {
  kind: 'boundary',
  tip: 'Nicht in jedem langen Wort stecken zwei Nomen. Findest du wirklich zwei?',
};
const nounOverlooked: Reason = {
  kind: 'boundary',
  tip: 'In einem Wort verstecken sich noch zwei Nomen. Sprich langsam.',
};
export const noPapa: Reason = {
  kind: 'boundary',
  tip: 'Hat ein Papagei wirklich etwas mit Papa zu tun?',
};
export const noSand: Reason = {
  kind: 'boundary',
  tip: 'Ist eine Sandale wirklich aus Sand?',
};
export const firstNoun: Reason = {
  kind: 'meaning',
  tip: 'Das letzte Nomen stimmt schon. Prüfe jetzt das erste.',
};
export const lastNoun: Reason = {
  kind: 'meaning',
  tip: 'Das erste Nomen stimmt schon. Prüfe jetzt das letzte.',
};
const notInClue: Reason = {
  kind: 'meaning',
  tip: 'Ein Nomen passt nicht. Hör noch einmal zu: Welche zwei kommen vor?',
};
const articleOfFirstNoun: Reason = {
  kind: 'article',
  tip: 'Das letzte Nomen bestimmt den Artikel.',
};
const articleOfNeitherNoun: Reason = {
  kind: 'article',
  tip: 'Sprich das letzte Nomen allein. Welcher Artikel gehört dazu?',
};
const otherLink: Reason = {
  kind: 'joint',
  tip: 'Sprich das Wort langsam nach: Was steckt zwischen den Nomen?',
};
const firstNounNotExtended: Reason = {
  kind: 'extend',
  tip: 'Nimm das erste Nomen allein und schwinge es weiter.',
};

/** For two nouns laid the wrong way round: `whichIsIt('ein Apfel oder ein Saft')`. */
export const whichIsIt = (choice: string): Reason => ({
  kind: 'order',
  tip: `Ist es ${choice}? Dieses Wort kommt nach hinten.`,
});

export const countNouns = explainedSort(
  {
    prompt: 'Sortiere: ein Nomen oder zwei?',
    hint: 'Sprich jedes Wort langsam. Stecken zwei Nomen darin, die du kennst?',
    example: [
      ['Sprich das Wort langsam.', 'Haus+schuh'],
      ['Darin stecken zwei Nomen: das Haus und der Schuh.', 'Haus Schuh'],
      ['Pinguin ist auch lang, aber nur ein Nomen.', 'Pinguin'],
    ],
  },
  basket => (basket === 'ein Nomen' ? onlyOneNoun : nounOverlooked),
  { pictures: true },
);

export const name = choose({
  prompt: 'Tippe auf das passende Nomen.',
  hint: 'Im Satz stehen zwei Nomen. Suche das Wort, in dem beide stecken.',
  example: [
    ['Ein Tisch aus Holz: Das sind zwei Nomen.', 'Tisch Holz'],
    ['Beide stecken im neuen Nomen: Holztisch.', 'Holz+tisch'],
  ],
});

const layNouns = blockTiles(
  {
    prompt: 'Baue das passende Nomen.',
    hint: 'Suche die zwei Nomen. Welches sagt, was es ist? Das kommt nach hinten.',
    example: [
      ['Eine Jacke für den Regen: Das sind zwei Nomen.', 'Jacke Regen'],
      [
        'Was ist es? Eine Jacke. Dieses Nomen kommt nach hinten.',
        'Regen Jacke',
      ],
      ['Regenjacke: Nur der erste Buchstabe bleibt groß.', 'Regen+jacke'],
    ],
  },
  { nouns: true },
);

export const build = (
  word: string,
  clue: string,
  spare: string,
  reasons?: Record<string, Reason>,
) => layNouns(word, { [spare]: notInClue }, { clue, reasons });

export const split = explainedCut(
  {
    prompt: 'Schneide zwischen den zwei Nomen.',
    hint: 'Sprich das Wort langsam. Wo ist das erste Nomen zu Ende?',
    example: [
      ['Sprich langsam: Kopfkissen. Vorn steht das Nomen Kopf.', 'Kopf'],
      ['Auch der Rest ist ein ganzes Nomen: Kissen.', 'Kissen'],
      ['Genau dazwischen schneidest du.', 'Kopf+kissen'],
    ],
  },
  'joint',
  'Links und rechts muss ein ganzes Wort stehen.',
);

const chooseArticle = choose({
  prompt: 'Welcher Artikel passt?',
  hint: 'Schau auf das letzte Nomen. Es gibt seinen Artikel weiter.',
  example: [
    ['Es heißt „der Apfel“, aber „die Torte“.', 'Apfel Torte'],
    ['Das letzte Nomen bestimmt den Artikel.', 'Torte'],
    ['Darum heißt es „die Apfeltorte“.', 'Apfel+torte'],
  ],
});

/** The article of the compound of two nouns: `article('Haus', 'Tür')`. */
export function article(...nouns: [string, string]) {
  const [first, last] = nouns.map(wordOf);
  const word = wordOf(first.text + last.text.toLowerCase());
  const wrong = ['der', 'die', 'das'].filter(text => text !== word.article);
  return chooseArticle(
    `[${word.article}] ${word.text}`,
    {
      ...sameReason(wrong, articleOfNeitherNoun),
      [first.article!]: articleOfFirstNoun,
    },
    {
      clue: `${first.article} ${first.text} und ${last.article} ${last.text}`,
      picture: word.picture,
      words: [word.text],
    },
  );
}

const pickByLastNoun = pick({
  prompt: 'Tippe auf das passende Nomen.',
  hint: 'Schau auf das letzte Nomen. Es sagt, was es ist.',
  example: [
    ['Ein Ballspiel ist ein Spiel.', 'Ball+spiel'],
    ['Ein Spielball ist ein Ball.', 'Spiel+ball'],
    ['Das letzte Nomen sagt, was es ist.', 'Spiel Ball'],
  ],
});

export const riddle = (
  clue: string,
  answer: string,
  reversed: string,
  wanted: string,
) =>
  pickByLastNoun(
    answer,
    {
      [reversed]: {
        kind: 'order',
        tip: `Dein Wort gibt es auch, aber wir suchen ${wanted}.`,
      },
    },
    { clue, words: answer.split(' ').slice(1) },
  );

const layWithLink = blockTiles(
  {
    prompt: 'Hör zu und baue das Nomen mit Fuge.',
    hint: 'Sprich das Wort langsam nach. Die Fuge kommt zwischen die zwei Nomen.',
    example: [
      ['Ein Korb für die Katze: Das sind zwei Nomen.', 'Katze Korb'],
      ['Sprich langsam: Katzenkorb. Dazwischen hörst du ein n.', '~n'],
      ['Das ist die Fuge. Sie hält die Nomen zusammen.', 'Katze~n+korb'],
    ],
  },
  { nouns: true },
);

export const link = (word: string, clue: string, spare: string): Draft => ({
  ...layWithLink(
    word,
    { [spare]: otherLink },
    { clue, reasons: anyWrongOrder },
  ),
  // No rule tells which link a word takes, so the child hears the word.
  speech: [clue, word].join(PAUSE),
});

const fillJoint = gap({
  prompt: 'Welcher Buchstabe fehlt?',
  hint: 'Zerlege das Wort. Bilde dann die Mehrzahl vom ersten Nomen.',
  example: [
    ['Mondlicht: mit d oder t? Zerlege das Wort.', 'Mond Licht'],
    ['Schwinge das erste Nomen weiter: Monde. Du hörst ein d.', 'Mond|e'],
    ['Das d bleibt auch im langen Nomen.', 'Mond+licht'],
  ],
});

export const fill = (text: string, wrong: string, summary: string) =>
  fillJoint(text, { [wrong]: firstNounNotExtended }, { summary });

export const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Zerlege das Wort. Schreibe erst das eine Nomen und hänge das andere an.',
  example: [
    ['Du hörst Abendbrot. Zerlege das Wort.', 'Abend Brot'],
    ['Schwinge beide Nomen weiter: Abende, Brote.', 'Abend|e Brot|e'],
    ['Schreibe ein Wort. Nur der erste Buchstabe bleibt groß.', 'Abend+brot'],
  ],
});
