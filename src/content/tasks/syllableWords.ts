import { gap, pairs, syllableTiles } from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const build = syllableTiles({
  prompt: 'Baue das Wort zum Bild.',
  hint: 'Was siehst du? Schwinge das Wort und suche eine Silbe nach der anderen.',
});
const buildToClue = syllableTiles({
  prompt: 'Lies das Rätsel. Baue das Wort.',
  hint: 'Lies jede Silbe laut. Welche ergeben ein Wort, das zum Rätsel passt?',
});
const joinSyllables = pairs({
  prompt: 'Verbinde die Silben zu Wörtern.',
  hint: 'Sprich die erste Silbe und probiere jede zweite dazu. Was klingt richtig?',
});
const fill = gap({
  prompt: 'Welche Silbe fehlt?',
  hint: 'Probiere jede Silbe in der Lücke aus und schwinge das Wort.',
});

const riddle = (clue: string, answer: string, spare: string[]) =>
  buildToClue(answer, spare, { clue, picture: null });

const join = (...words: string[]) =>
  joinSyllables(Object.fromEntries(words.map(word => wordOf(word).syllables)), {
    words,
    summary: words.join(', '),
  });

export default (): SetDraft[] => [
  {
    title: 'Wörter zu Bildern',
    rounds: [
      [
        build('Hase', ['Zi']),
        build('Löwe', ['Ka']),
        build('Raupe', ['Mö']),
        build('Krone', ['Fu']),
        build('Wolke', ['Sem']),
        build('Banane', ['To']),
        build('Tomate', ['Ki']),
        build('Rakete', ['Su']),
      ],
    ],
  },
  {
    title: 'Silben verbinden',
    rounds: [
      [
        join('Sofa', 'Blume', 'Auto'),
        join('Pinsel', 'Lampe', 'Bruder'),
        join('Vogel', 'Kerze', 'Salat', 'Eimer'),
        join('Rose', 'Kinder', 'Tulpe', 'Wurzel'),
        fill('die Me[lo]ne', ['la', 'mo']),
        fill('der Papa[gei]', ['gau', 'bei']),
        fill('das Kro[ko]dil', ['ka', 'to']),
        fill('die Gi[raf]fe', ['rif', 'laf']),
      ],
    ],
  },
  {
    title: 'Drei Silben',
    rounds: [
      [
        build('Zitrone', ['Za', 'mi']),
        build('Telefon', ['Ta', 'lo']),
        build('Ameise', ['U', 'mau']),
        build('Elefant', ['A', 'li']),
        build('Ananas', ['E', 'no']),
        build('Trompete', ['Tram', 'pi']),
        build('Gitarre', ['Ga', 'ri']),
        build('Kartoffel', ['Kur', 'fol']),
      ],
    ],
  },
  {
    title: 'Silbenrätsel',
    rounds: [
      [
        riddle('Damit schneidest du Papier.', 'Schere', ['Schi', 'ro']),
        riddle('Sie hat sieben Tage.', 'Woche', ['Wu', 'cha']),
        riddle('Darin stehen Blumen im Wasser.', 'Vase', ['Vo', 'sü']),
        riddle('Er kommt nach dem Winter.', 'Frühling', ['Som', 'lung']),
        riddle('Möhren und Erbsen gehören dazu.', 'Gemüse', ['Gu', 'mö']),
        riddle('Er zeigt dir Tage und Monate.', 'Kalender', ['Ko', 'lun']),
        riddle('Sie leuchtet nachts an der Straße.', 'Laterne', ['Li', 'tor']),
        riddle('Sie ist süß und kommt aufs Brot.', 'Marmelade', ['Mur', 'lo']),
      ],
    ],
  },
  {
    title: 'Riesenwörter',
    rounds: [
      [
        build('Kokosnuss', ['Ka', 'kis'], {
          clue: 'Sie wächst an einer Palme.',
        }),
        build('Schildkröte', ['Schald', 'kra']),
        build('Schmetterling', ['Schmat', 'lung']),
        build('Hubschrauber', ['Hob', 'schrei']),
        build('Schokolade', ['Scha', 'ki']),
        build('Badewanne', ['Bu', 'win']),
        build('Sonnenblume', ['San', 'bla']),
        build('Regenbogen', ['Ra', 'bu']),
      ],
    ],
  },
];
