import { choose, dictation, pairs, related, typedGap } from '../builders';
import type { SetDraft } from '../types';

const sayWe = 'Sprich das Verb mit „wir“. So klingt auch die Grundform.';

const joinBase = pairs({ prompt: 'Verbinde mit der Grundform.', hint: sayWe });
const baseForm = related({ prompt: 'Tippe die Grundform an.', hint: sayWe });
const joinPerson = pairs({
  prompt: 'Verbinde: Welche Form passt?',
  hint: 'Sprich beide Wörter zusammen. Was klingt richtig?',
});
const inSentence = choose({
  prompt: 'Welche Personalform passt?',
  hint: 'Wer tut hier etwas? Lies den Satz mit jeder Form.',
});
const writeBase = typedGap({ prompt: 'Schreibe die Grundform.', hint: sayWe });
const writePerson = typedGap({
  prompt: 'Schreibe die passende Personalform.',
  hint: 'Denke an: ich lache, du lachst, er lacht.',
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge erst die Grundform. Schreibe dann die Form aus dem Satz.',
});

export default (): SetDraft[] => [
  {
    title: 'Die Grundform finden',
    rounds: [
      [
        joinBase({
          'er spielt': 'spielen',
          'er geht': 'gehen',
          'er turnt': 'turnen',
        }),
        joinBase({
          'ich hole': 'holen',
          'ich höre': 'hören',
          'ich hüpfe': 'hüpfen',
        }),
        joinBase({
          'du sagst': 'sagen',
          'du singst': 'singen',
          'du sparst': 'sparen',
        }),
        joinBase({
          'er lebt': 'leben',
          'er legt': 'legen',
          'er liegt': 'liegen',
          'er lernt': 'lernen',
        }),
        baseForm('er fragt', 'fragen', ['frage', 'fragst']),
        baseForm('du brauchst', 'brauchen', ['braucht', 'bauen']),
        baseForm('es scheint', 'scheinen', ['schneiden', 'schneien']),
        baseForm('ich zahle', 'zahlen', ['zahlst', 'zählen']),
      ],
    ],
  },
  {
    title: 'ich, du, er, wir',
    rounds: [
      [
        joinPerson({ ich: 'suche', du: 'suchst', wir: 'suchen' }),
        joinPerson({ ich: 'bringe', er: 'bringt', wir: 'bringen' }),
        joinPerson({ ich: 'zeige', du: 'zeigst', er: 'zeigt', wir: 'zeigen' }),
        joinPerson({
          ich: 'bleibe',
          du: 'bleibst',
          ihr: 'bleibt',
          wir: 'bleiben',
        }),
        inSentence('Ich [denke] an dich.', ['denkst', 'denken']),
        inSentence('Was [machst] du heute?', ['mache', 'macht']),
        inSentence('Lena [übt] ein Lied.', ['übst', 'üben']),
        inSentence('Tim und Ida [rechnen] im Kopf.', ['rechnet', 'rechne']),
      ],
    ],
  },
  {
    title: 'Der König ändert sich',
    rounds: [
      [
        baseForm('er läuft', 'laufen', ['läuten', 'laufe']),
        baseForm('er schläft', 'schlafen', ['schlagen', 'schläfst']),
        baseForm('er gibt', 'geben', ['gießen', 'gibst']),
        baseForm('er spricht', 'sprechen', ['springen', 'spritzen']),
        inSentence('Opa [liest] die Zeitung.', ['lest', 'lesen']),
        inSentence('Ich [helfe] meinem Bruder.', ['hilft', 'hilfst']),
        inSentence('Du [fährst] mit dem Bus.', ['fahre', 'fährt']),
        inSentence('Am Abend [sehen] wir den Mond.', ['sieht', 'siehst']),
      ],
    ],
  },
  {
    title: 'Besondere Verben',
    rounds: [
      [
        joinBase({
          'ich kann': 'können',
          'ich muss': 'müssen',
          'ich darf': 'dürfen',
        }),
        joinBase({
          'er will': 'wollen',
          'er weiß': 'wissen',
          'er soll': 'sollen',
        }),
        joinPerson({ ich: 'habe', du: 'hast', er: 'hat', wir: 'haben' }),
        joinPerson({ ich: 'bin', du: 'bist', er: 'ist', wir: 'sind' }),
        inSentence('Du [kannst] gut turnen.', ['kann', 'können']),
        inSentence('Wir [müssen] nun gehen.', ['muss', 'musst']),
        inSentence('Emil [darf] bei Oma schlafen.', ['darfst', 'dürfen']),
        inSentence('Ihr [wollt] doch auch ein Eis.', ['will', 'wollen']),
      ],
    ],
  },
  {
    title: 'Formen schreiben',
    rounds: [
      [
        writeBase('er kauft – [kaufen]'),
        writeBase('du tauchst – [tauchen]'),
        writePerson('wir lernen – ich [lerne]'),
        writePerson('wir holen – du [holst]'),
        writePerson('wir warten – er [wartet]', {
          hint: 'Denke an: wir reiten, er reitet.',
        }),
        write('Nora [hört] gern Musik.'),
        write('Du [turnst] auf der Matte.'),
        write('Der Ball [rollt] ins Tor.'),
      ],
    ],
  },
];
