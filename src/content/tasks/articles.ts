import { capitals, choose, pairs, pick, sort } from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const tryAll =
  'Sprich das Nomen mit „der“, „die“ und „das“. Was klingt richtig?';
const fromDefinite =
  'Passt „der“ oder „das“, heißt es „ein“. Passt „die“, heißt es „eine“.';

const chooseDefinite = choose({
  prompt: 'Welcher Artikel gehört zum Nomen?',
  hint: tryAll,
});
const join = pairs(
  { prompt: 'Verbinde Artikel und Nomen.', hint: tryAll },
  { pictures: true },
);
const byDefinite = sort({ prompt: 'Sortiere nach dem Artikel.', hint: tryAll });
const indefinite = choose({
  prompt: 'Heißt es „ein“ oder „eine“?',
  hint: fromDefinite,
});
const byIndefinite = sort({
  prompt: 'Sortiere nach dem Artikel.',
  hint: fromDefinite,
});
const inSentence = choose({
  prompt: 'Welcher Artikel passt in den Satz?',
  hint: 'Lies den Satz mit jedem Artikel. Welcher passt zum Nomen hinter der Lücke?',
});
const pickArticle = pick({
  prompt: 'Welches Wort ist ein Artikel?',
  hint: 'Suche zuerst das Nomen. Welches kleine Wort begleitet es?',
});
const pickNoun = pick({
  prompt: 'Zu welchem Nomen gehört der Artikel?',
  hint: 'Suche den Artikel. Lies weiter, bis ein Wort für ein Tier oder ein Ding kommt.',
});
const mark = capitals({
  prompt: 'Tippe Satzanfang und Nomen an.',
  hint: 'Tippe das erste Wort an. Suche dann zu jedem Artikel sein Nomen.',
});

const definite = (noun: string) => {
  const { article, picture } = wordOf(noun);
  const others = ['der', 'die', 'das'].filter(other => other !== article);
  return chooseDefinite(`[${article}] ${noun}`, others, { picture });
};
const findArticle = (sentence: string, phrase: string, wrong: string[]) =>
  pickArticle(phrase.split(' ')[0], wrong, { clue: sentence, summary: phrase });
const findNoun = (sentence: string, noun: string, wrong: string[]) =>
  pickNoun(noun, wrong, { clue: sentence.toUpperCase(), summary: sentence });

export default (): SetDraft[] => [
  {
    title: 'der, die oder das?',
    rounds: [
      [
        definite('Ball'),
        definite('Sonne'),
        definite('Haus'),
        definite('Banane'),
        definite('Buch'),
        definite('Löwe'),
        definite('Feder'),
        definite('Quadrat'),
      ],
    ],
  },
  {
    title: 'Artikel zuordnen',
    rounds: [
      [
        join({ der: 'Mond', die: 'Birne', das: 'Auto' }),
        join({ der: 'Fisch', die: 'Maus', das: 'Schaf' }),
        join({ der: 'Fuß', die: 'Hand', das: 'Auge' }),
        join({ der: 'Apfel', die: 'Zwiebel', das: 'Brot' }),
        byDefinite({ der: ['Tisch', 'Stuhl'], die: ['Lampe', 'Tür'] }),
        byDefinite({ die: ['Wurzel'], das: ['Gras', 'Blatt', 'Holz'] }),
        byDefinite({ der: ['Schnee', 'Wind'], die: ['Wolke'], das: ['Licht'] }),
        byDefinite({ der: ['Satz'], die: ['Zahl', 'Klasse'], das: ['Wort'] }),
      ],
    ],
  },
  {
    title: 'ein oder eine?',
    rounds: [
      [
        indefinite('der Baum – [ein] Baum', ['eine'], {
          picture: 'deciduous-tree',
        }),
        indefinite('die Blume – [eine] Blume', ['ein'], { picture: 'blossom' }),
        indefinite('die Nadel – [eine] Nadel', ['ein'], {
          picture: 'sewing-needle',
        }),
        indefinite('das Baby – [ein] Baby', ['eine'], { picture: 'baby' }),
        byIndefinite({ ein: ['Hund', 'Pferd'], eine: ['Katze', 'Kuh'] }),
        byIndefinite({ ein: ['Clown'], eine: ['Hexe', 'Frau', 'Tante'] }),
        byIndefinite({ ein: ['Euro', 'Cent', 'Ring'], eine: ['Kette'] }),
        byIndefinite({ ein: ['Hase', 'Name'], eine: ['Quelle', 'Gabel'] }),
      ],
    ],
  },
  {
    title: 'Artikel im Satz',
    rounds: [
      [
        findArticle('Nun ist die Schule aus.', 'die Schule', ['Nun', 'aus']),
        findArticle('Da ist das Nest.', 'das Nest', ['Da', 'ist']),
        findArticle('Bei uns wohnt ein Igel.', 'ein Igel', ['Bei', 'uns']),
        inSentence('Im Mai blüht [die] Wiese.', ['der', 'das']),
        inSentence('Bald kommt [der] Sommer.', ['die', 'das']),
        inSentence('Ist [das] Fenster noch offen?', ['der', 'die']),
        inSentence('Über den Weg kriecht [eine] Raupe.', ['ein']),
        inSentence('In der Klasse steht [ein] Computer.', ['eine']),
      ],
    ],
  },
  {
    title: 'Der Artikel verrät das Nomen',
    rounds: [
      [
        findNoun('Der kleine Hund bellt.', 'HUND', ['KLEINE', 'BELLT']),
        findNoun('Die Ente taucht gern.', 'ENTE', ['TAUCHT', 'GERN']),
        findNoun('Dort steht ein rotes Auto.', 'AUTO', ['STEHT', 'ROTES']),
        findNoun('Ist die gelbe Kiste leer?', 'KISTE', ['GELBE', 'LEER']),
        mark('Der Esel frisst das Heu.'),
        mark('Das neue Kleid passt gut.'),
        mark('Ein bunter Vogel baut ein Nest.'),
        mark('Die schwarze Katze jagt eine kleine Maus.'),
      ],
    ],
  },
];
