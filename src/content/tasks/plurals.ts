import {
  choose,
  dictation,
  gap,
  pairs,
  related,
  sort,
  typedGap,
} from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const sayMany = 'Sprich das Nomen mit „viele“ davor. Wie heißt es dann?';

const joinForms = pairs(
  { prompt: 'Verbinde Einzahl und Mehrzahl.', hint: sayMany },
  { pictures: true },
);
const oneOrMany = sort({
  prompt: 'Sortiere: Einzahl oder Mehrzahl?',
  hint: 'Passt „ein“ oder „eine“ davor? Dann ist es die Einzahl.',
});
const ending = gap({ prompt: 'Wie endet die Mehrzahl?', hint: sayMany });
const singular = related({
  prompt: 'Tippe die Einzahl an.',
  hint: 'Stell dir nur eins davon vor. Sprich das Nomen mit „ein“ oder „eine“.',
});
const king = gap({
  prompt: 'Welcher König fehlt?',
  hint: 'Sprich die Mehrzahl laut. Manchmal ändert sich der König, manchmal nicht.',
});
const inSentence = choose({
  prompt: 'Einzahl oder Mehrzahl: Was passt?',
  hint: 'Lies den ganzen Satz. Geht es um eins oder um mehrere?',
});
const writePlural = typedGap({
  prompt: 'Schreibe die Mehrzahl.',
  hint: sayMany,
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Denke zuerst an die Einzahl. Schwinge dann die Mehrzahl.',
});

const join = (...nouns: string[]) =>
  joinForms(
    Object.fromEntries(nouns.map(noun => [noun, wordOf(noun).plural!])),
  );
const showing = (noun: string) => ({ picture: wordOf(noun).picture });

export default (): SetDraft[] => [
  {
    title: 'Eins und viele',
    rounds: [
      [
        join('Hund', 'Katze', 'Fisch'),
        join('Kind', 'Kleid', 'Pferd'),
        join('Hase', 'Hose', 'Haus'),
        join('Bild', 'Buch', 'Baum', 'Ball'),
        oneOrMany({ Einzahl: ['Stern', 'Blume'], Mehrzahl: ['Autos', 'Eier'] }),
        oneOrMany({
          Einzahl: ['Tomate'],
          Mehrzahl: ['Tage', 'Frauen', 'Steine'],
        }),
        oneOrMany({ Einzahl: ['Biene', 'Wort', 'Feder'], Mehrzahl: ['Haie'] }),
        oneOrMany({
          Einzahl: ['Bruder', 'Garten'],
          Mehrzahl: ['Äpfel', 'Vögel'],
        }),
      ],
    ],
  },
  {
    title: 'Die Endung der Mehrzahl',
    rounds: [
      [
        ending('ein Ring – viele Ring[e]', ['n', 'en'], showing('Ring')),
        ending('eine Ente – viele Ente[n]', ['s', 'r'], showing('Ente')),
        ending('ein Auto – viele Auto[s]', ['n', 'e'], showing('Auto')),
        ending('ein Ei – viele Ei[er]', ['e', 'en'], showing('Ei')),
        ending('eine Uhr – viele Uhr[en]', ['e', 'er'], showing('Uhr')),
        ending('ein Stern – viele Stern[e]', ['er', 's'], showing('Stern')),
        ending('ein Baby – viele Baby[s]', ['n', 'er'], showing('Baby')),
        ending('ein Nest – viele Nest[er]', ['en', 's'], showing('Nest')),
      ],
    ],
  },
  {
    title: 'Ändert sich der König?',
    rounds: [
      [
        singular('viele Hände', 'Hand', ['Hund', 'Hemd']),
        singular('viele Gräser', 'Gras', ['Glas', 'Gruß']),
        singular('viele Zähne', 'Zahn', ['Zahl', 'Zaun']),
        singular('viele Sätze', 'Satz', ['Salz', 'Sitz']),
        king('ein Wolf – viele W[ö]lfe', ['o'], showing('Wolf')),
        king('ein Schaf – viele Sch[a]fe', ['ä'], showing('Schaf')),
        king('ein Schuh – viele Sch[u]he', ['ü'], showing('Schuh')),
        king('ein Fuß – viele F[ü]ße', ['u'], showing('Fuß')),
      ],
    ],
  },
  {
    title: 'Was passt in den Satz?',
    rounds: [
      [
        inSentence('Im Nest liegen drei [Eier].', ['Ei']),
        inSentence('Im Zirkus tanzt ein [Clown].', ['Clowns']),
        inSentence('Auf dem Tisch steht eine [Vase].', ['Vasen']),
        inSentence('Samira ist schon sieben [Jahre] alt.', ['Jahr']),
        inSentence('Vor der Schule warten zwei [Busse].', ['Bus']),
        inSentence('Die [Ziege] springt über den Zaun.', ['Ziegen']),
        inSentence('Die [Zahlen] stehen an der Tafel.', ['Zahl']),
        inSentence('Die [Pflanze] braucht viel Wasser.', ['Pflanzen']),
      ],
    ],
  },
  {
    title: 'Die Mehrzahl schreiben',
    rounds: [
      [
        writePlural('ein Stein – viele [Steine]', showing('Stein')),
        writePlural('eine Birne – viele [Birnen]', showing('Birne')),
        writePlural('ein Sofa – viele [Sofas]', showing('Sofa')),
        writePlural('ein Buch – viele [Bücher]', showing('Buch')),
        write('Auf dem Hof spielen viele [Kinder].'),
        write('Meine [Freunde] kommen um drei Uhr.'),
        write('Der Drache hat sieben [Köpfe].'),
        write('Im Keller wohnen zwei [Mäuse].'),
      ],
    ],
  },
];
