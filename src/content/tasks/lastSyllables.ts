import { dictation, gap, kings, sort, typedGap } from '../builders';
import type { SetDraft } from '../types';

const tryAll = 'Sprich das Wort mit -el, -er und -en. Was klingt richtig?';
const needsKing =
  'Schwinge das Wort deutlich. Auch die letzte Silbe braucht einen König.';

const end = gap({ prompt: 'Wie endet das Wort?', hint: tryAll });
const crown = kings({
  prompt: 'Tippe alle Könige an.',
  hint: needsKing,
  spoken: true,
});
const group = sort({ prompt: 'Sortiere: Wie enden die Wörter?', hint: tryAll });
const endBySense = gap({
  prompt: 'Lies den Satz. Wie endet das Wort?',
  hint: 'Sprich das Wort mit -el, -er und -en. Was passt zum Satz?',
});
const complete = typedGap({
  prompt: 'Schreibe die letzte Silbe.',
  hint: needsKing,
  spoken: true,
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: needsKing,
});

export default (): SetDraft[] => [
  {
    title: '-el, -er oder -en?',
    rounds: [
      [
        end('der Apf[el]', ['er', 'en']),
        end('die Fed[er]', ['el', 'en']),
        end('der Bes[en]', ['el', 'er']),
        end('der Eim[er]', ['el', 'en']),
        end('der Vog[el]', ['er', 'en']),
        end('der Kuch[en]', ['el', 'er']),
        end('der Mant[el]', ['er', 'en']),
        end('das Fenst[er]', ['el', 'en']),
      ],
    ],
  },
  {
    title: 'Der leise König',
    rounds: [
      [
        crown('Igel'),
        crown('Biber'),
        crown('Knochen'),
        group({ '-el': ['Amp[el]', 'Ins[el]'], '-er': ['Tig[er]', 'Käf[er]'] }),
        group({
          '-el': ['Löff[el]'],
          '-en': ['Gart[en]', 'Daum[en]', 'Kiss[en]'],
        }),
        group({
          '-er': ['Vat[er]', 'Mutt[er]', 'Brud[er]'],
          '-en': ['Mädch[en]'],
        }),
        group({
          '-el': ['Himm[el]'],
          '-er': ['Somm[er]', 'Wint[er]'],
          '-en': ['Bod[en]'],
        }),
        group({
          '-el': ['Nud[el]', 'Zwieb[el]'],
          '-er': ['Tell[er]'],
          '-en': ['Erbs[en]'],
        }),
      ],
    ],
  },
  {
    title: 'Ziegel oder Ziegen?',
    rounds: [
      [
        endBySense('Alle Zieg[en] fressen gern Gras.', ['el', 'er']),
        endBySense('Vom Dach fällt ein Zieg[el].', ['er', 'en']),
        endBySense('Opa holt Saft aus dem Kell[er].', ['el', 'en']),
        endBySense('Im Reg[en] wirst du nass.', ['el', 'er'], {
          picture: null,
        }),
        endBySense('Die Pferde fressen Haf[er].', ['el', 'en']),
        endBySense('Das Bild hängt an einem Nag[el].', ['er', 'en']),
        endBySense('Jedes Kind hält sich an die Reg[el].', ['er', 'en']),
        endBySense('Das Boot fährt in den Haf[en].', ['el', 'er']),
      ],
    ],
  },
  {
    title: 'Die letzte Silbe',
    rounds: [
      [
        complete('Ich esse mit der Ga[bel].'),
        complete('Im Win[ter] ist es kalt.'),
        complete('Die Pizza ist noch im O[fen].'),
        complete('Die Na[del] ist spitz.'),
        complete('Mit Kreide kann ich ma[len].'),
        complete('Meine Schwes[ter] heißt Lena.'),
        complete('Im Ne[bel] sehe ich dich nicht.', { picture: null }),
        complete('An der Wand hängt ein Kalen[der].'),
      ],
    ],
  },
  {
    title: 'Selbst schreiben',
    rounds: [
      [
        write('Der [Esel] hat lange Ohren.'),
        write('Hinter dem Haus ist ein [Garten].'),
        write('Mia findet eine braune [Feder].'),
        write('Mein [Onkel] bleibt eine Woche.'),
        write('Wir [lesen] ein lustiges Buch.'),
        write('Gib mir bitte den [Pinsel].'),
        write('Papa steigt auf die [Leiter].'),
        write('Der Baum hat eine dicke [Wurzel].'),
      ],
    ],
  },
];
