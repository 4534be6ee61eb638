import { choose, dictation, gap, sort, swing, typedGap } from '../builders';
import type { SetDraft } from '../types';

const listening = {
  hint: 'Schwinge langsam: Wie endet eine Silbe, und wie beginnt die nächste?',
  spoken: true,
};
const arcs = swing({
  ...listening,
  prompt: 'Schwinge. Tippe zwischen die Silben.',
});
const fillTwo = gap({
  ...listening,
  prompt: 'Hör zu. Welche Mitlaute fehlen?',
});
const complete = typedGap({
  ...listening,
  prompt: 'Schreibe die fehlenden Mitlaute.',
});
const write = dictation({
  ...listening,
  prompt: 'Hör zu und schreibe das Wort.',
});

const sorting = {
  ...listening,
  prompt: 'Sortiere nach den Mitlauten in der Mitte.',
};
const group = sort(sorting);
const groupByEar = sort(sorting, { pictures: true });

const oneOrTwo = gap({
  prompt: 'Hör zu. Einfach oder doppelt?',
  hint: 'Hörst du nach dem kurzen König nur einen Mitlaut? Nur dann wird er verdoppelt.',
  spoken: true,
});
const fit = choose({
  prompt: 'Welches Wort passt in den Satz?',
  hint: 'Schwinge beide Wörter. Achte auf die Mitlaute in der Mitte.',
  spoken: true,
});

export default (): SetDraft[] => [
  {
    title: 'Schwingen und schauen',
    rounds: [
      [
        arcs('Tanne'),
        arcs('Tante'),
        arcs('Brille'),
        arcs('Insel'),
        group({ doppelt: ['Sonne', 'Puppe'], verschieden: ['Lampe', 'Wolke'] }),
        group({
          doppelt: ['Mutter'],
          verschieden: ['Onkel', 'Kinder', 'Schwester'],
        }),
        group({
          doppelt: ['Sommer', 'Himmel', 'Wasser'],
          verschieden: ['Winter'],
        }),
        group({
          doppelt: ['Klasse', 'Füller'],
          verschieden: ['Stunde', 'Hefte'],
        }),
      ],
    ],
  },
  {
    title: 'Zwei Mitlaute hören',
    rounds: [
      [
        fillTwo('die So[nn]e', ['nt']),
        fillTwo('die E[nt]e', ['nn']),
        fillTwo('die Tu[lp]e', ['ll', 'pp']),
        fillTwo('der Ko[ff]er', ['ft', 'lf']),
        fillTwo('das Me[ss]er', ['ns', 'sp']),
        fillTwo('die Pa[lm]e', ['ll', 'mm']),
        fillTwo('die Tro[mm]el', ['mp', 'lm']),
        fillTwo('der Pi[ns]el', ['nn', 'ss']),
      ],
    ],
  },
  {
    title: 'Wolke oder Wolle?',
    rounds: [
      [
        fit('Die Mütze ist aus [Wolle].', ['Wolke']),
        fit('Meine [Tante] liest mir etwas vor.', ['Tanne']),
        fit('Der [Welpe] läuft hinter mir her.', ['Welle']),
        fit('Der Tee ist in der [Kanne].', ['Kante']),
        groupByEar({
          doppelt: ['A[ff]e', 'Qua[ll]e'],
          verschieden: ['A[mp]el', 'Ma[nt]el'],
        }),
        groupByEar({
          doppelt: ['Lö[ff]el', 'Bu[tt]er', 'Ro[ll]er'],
          verschieden: ['Pfla[nz]e'],
        }),
        groupByEar({
          doppelt: ['Spi[nn]e'],
          verschieden: ['I[ns]el', 'Pa[lm]e', 'Tu[lp]e'],
        }),
        groupByEar({
          doppelt: ['Schli[tt]en', 'Schlü[ss]el'],
          verschieden: ['Pi[ns]el', 'E[nt]e'],
        }),
      ],
    ],
  },
  {
    title: 'Einfach oder doppelt?',
    rounds: [
      [
        oneOrTwo('der Ha[mm]er', ['m']),
        oneOrTwo('die La[m]pe', ['mm']),
        oneOrTwo('die Ki[s]te', ['ss']),
        oneOrTwo('die Ta[ss]e', ['s']),
        oneOrTwo('der Te[ll]er', ['l']),
        oneOrTwo('die Bi[l]der', ['ll']),
        oneOrTwo('wir re[nn]en', ['n']),
        oneOrTwo('wir ta[n]zen', ['nn']),
      ],
    ],
  },
  {
    title: 'Selbst schreiben',
    rounds: [
      [
        complete('Lena trägt eine bunte Ke[tt]e.'),
        complete('Darf ich dir he[lf]en?'),
        complete('Ali kann schon schwi[mm]en.'),
        complete('Alle Sti[ft]e sind gespitzt.'),
        write('Im [Sommer] essen wir viel Eis.'),
        write('Die [Ampel] ist rot, also warte!'),
        write('Aus der Quelle kommt [Wasser].'),
        write('Mein Vater trägt einen [Mantel].'),
      ],
    ],
  },
];
