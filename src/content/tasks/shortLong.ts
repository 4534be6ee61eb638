import { choose, dictation, gap, pick, sort } from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const listening = {
  hint: 'Sprich den König einmal ganz kurz und einmal ganz lang. Was klingt richtig?',
  spoken: true,
};
const judge = pick({
  ...listening,
  prompt: 'Klingt der König kurz oder lang?',
});
const findLong = pick({ ...listening, prompt: 'Wo klingt der König lang?' });
const findShort = pick({ ...listening, prompt: 'Wo klingt der König kurz?' });

const sorting = { ...listening, prompt: 'Ist der erste König kurz oder lang?' };
const group = sort(sorting, { markKing: true });
// The consonants are hidden, so that only the ear can tell.
const groupByEar = sort(sorting, { markKing: true, pictures: true });

const fit = choose({
  prompt: 'Welches Wort passt in den Satz?',
  hint: 'Hör dir beide Wörter an. Ein König klingt kurz, der andere lang.',
  spoken: true,
});
const fill = gap({
  prompt: 'Hör zu. Fehlt i oder ie?',
  hint: 'Klingt das i kurz oder lang? Ein langes i schreibst du meistens ie.',
  spoken: true,
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge das Wort. Klingt der erste König kurz oder lang?',
});

const sounds = (length: string, other: string) => (text: string) =>
  judge(length, [other], {
    clue: text,
    picture: wordOf(text).picture,
    words: [text],
    summary: `${text}: ${length}er König`,
  });
const short = sounds('kurz', 'lang');
const long = sounds('lang', 'kurz');

export default (): SetDraft[] => [
  {
    title: 'Hör auf den König',
    rounds: [
      [
        long('Hut'),
        short('Ball'),
        short('Bett'),
        long('Schaf'),
        short('Fisch'),
        long('Brot'),
        long('Schwan'),
        short('Frosch'),
      ],
    ],
  },
  {
    title: 'Wörter vergleichen',
    rounds: [
      [
        findLong('Kuh', ['Kamm', 'Ast'], { summary: 'Kuh: langer König' }),
        findShort('Topf', ['Ton', 'Stuhl'], { summary: 'Topf: kurzer König' }),
        findLong('Boot', ['Blatt', 'Nuss'], { summary: 'Boot: langer König' }),
        group({ kurz: ['Sonne', 'Mütze'], lang: ['Rose', 'Hüte'] }),
        group({ kurz: ['Affe'], lang: ['Name', 'Gabel', 'Rabe'] }),
        group({ kurz: ['Suppe', 'Mutter', 'Stunde'], lang: ['Bruder'] }),
        group({ kurz: ['Ente', 'Teller'], lang: ['Esel', 'Feder'] }),
        group({ kurz: ['Woche', 'Knochen', 'Tasche'], lang: ['Kuchen'] }),
      ],
    ],
  },
  {
    title: 'Hütte oder Hüte?',
    rounds: [
      [
        fit('Im Wald steht eine [Hütte].', ['Hüte']),
        fit('Oma strickt mir einen [Schal].', ['Schall']),
        fit('Die Hexe hat zwei spitze [Hüte].', ['Hütte']),
        fit('Tim ist müde und geht ins [Bett].', ['Beet']),
        fit('Die Kühe schlafen im [Stall].', ['Stahl']),
        fit('Der Käfer hat zwei [Fühler] am Kopf.', ['Füller']),
        fit('Mia sitzt in der [Mitte].', ['Miete']),
        fit('Im Meer schwimmt ein [Wal].', ['Wall']),
      ],
    ],
  },
  {
    title: 'i oder ie?',
    rounds: [
      [
        fill('die B[ie]ne', ['i']),
        fill('der P[i]nsel', ['ie']),
        fill('die Sp[i]nne', ['ie']),
        fill('die Z[ie]ge', ['i']),
        fill('der R[i]ng', ['ie']),
        fill('der Sp[ie]gel', ['i']),
        fill('der Br[ie]f', ['i']),
        fill('der St[i]ft', ['ie']),
      ],
    ],
  },
  {
    title: 'Hören und schreiben',
    rounds: [
      [
        groupByEar({
          kurz: ['Ta[ss]e', 'Ko[ff]er'],
          lang: ['Na[s]e', 'Vo[g]el'],
        }),
        groupByEar({
          kurz: ['Lö[ff]el'],
          lang: ['Lö[w]e', 'Flö[t]e', 'Kro[n]e'],
        }),
        groupByEar({
          kurz: ['Me[ss]er', 'We[ll]e', 'Ha[mm]er'],
          lang: ['Be[s]en'],
        }),
        groupByEar({
          kurz: ['Bu[tt]er', 'Schlü[ss]el'],
          lang: ['Blü[t]e', 'Schu[l]e'],
        }),
        write('Diese [Blume] ist für Mama.'),
        write('Die [Suppe] ist noch zu heiß.'),
        write('Wir toben auf der [Wiese].'),
        write('Der Junge hat eine neue [Brille].'),
      ],
    ],
  },
];
