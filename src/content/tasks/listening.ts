import { dictation, gap, swing, typedGap } from '../builders';
import type { SetDraft } from '../types';

const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Sprich das Wort langsam nach und schwinge es. Sprich beim Schreiben mit.',
});
const hear = gap({
  prompt: 'Hör zu. Welcher Buchstabe fehlt?',
  hint: 'Sprich das Wort langsam nach. Was hörst du in der Lücke?',
  spoken: true,
});
const arcs = swing({
  prompt: 'Schwinge. Tippe zwischen die Silben.',
  hint: 'Sprich langsam und schwinge mit dem Arm. Wo beginnt ein neuer Bogen?',
  spoken: true,
});
const complete = typedGap({
  prompt: 'Schreibe die fehlende Silbe.',
  hint: 'Schwinge das Wort und lies mit. Welche Silbe steht noch nicht da?',
  spoken: true,
});

export default (): SetDraft[] => [
  {
    title: 'Kurze Wörter',
    rounds: [
      [
        // Its d sounds like t, so listening alone would mislead.
        write('Der [Hund] bellt laut.', {
          hint: 'Sprich das Wort langsam. Den letzten Buchstaben hörst du in der Mehrzahl.',
        }),
        write('Der [Hut] steht dir gut.'),
        write('Heute bin ich bei [Oma].'),
        write('Meine [Hose] hat ein Loch.'),
        write('Der Clown hat eine rote [Nase].'),
        write('Alle sitzen auf dem [Sofa].'),
        write('Das [Brot] ist für dich.'),
        write('Im Wald heult ein [Wolf].'),
      ],
    ],
  },
  {
    title: 'Genau hinhören',
    rounds: [
      [
        hear('der Lö[w]e', ['f', 'm']),
        hear('die Pal[m]e', ['n', 'w']),
        hear('die F[l]öte', ['r', 'n']),
        hear('die Am[p]el', ['t', 'k']),
        write('Was ist in der [Dose]?'),
        write('Mein [Name] ist Samira.'),
        write('Da fliegt ein schwarzer [Rabe].'),
        write('Emil geht gern in die [Schule].'),
      ],
    ],
  },
  {
    title: 'Silbe für Silbe',
    rounds: [
      [
        complete('Die To[ma]te ist schon rot.'),
        complete('Da klingelt das Te[le]fon.'),
        complete('Opa schneidet das Ge[mü]se.'),
        complete('Die Zi[tro]ne ist aber sauer!'),
        write('Das [Auto] ist hinter uns.'),
        write('Wasch dich mit [Seife]!'),
        write('Die [Raupe] kriecht durch das Gras.'),
        write('Das Baby schläft, also sei [leise]!'),
      ],
    ],
  },
  {
    title: 'Viele Mitlaute',
    rounds: [
      [
        complete('Die Schild[krö]te frisst Salat.'),
        complete('Dort landet ein Hub[schrau]ber.'),
        complete('Ben malt ein blaues Qua[drat].'),
        write('Morgen kommt meine [Tante].'),
        write('Am Himmel ist nur eine [Wolke].'),
        write('Der Schatz liegt in einer [Kiste].'),
        write('Die Königin trägt eine [Krone].'),
        write('Nora gießt die [Pflanze].'),
      ],
    ],
  },
  {
    title: 'Lange Wörter',
    rounds: [
      [
        arcs('Melone'),
        arcs('Marmelade'),
        write('Die [Rakete] fliegt zum Mond.'),
        write('Die [Ameise] ist klein, aber stark.'),
        write('Ali rechnet die [Aufgabe] aus.'),
        write('Der [Elefant] hebt den Rüssel.'),
        write('Luka nascht gern [Schokolade].'),
        write('Ida malt einen [Regenbogen].'),
      ],
    ],
  },
];
