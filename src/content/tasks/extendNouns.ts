import { related } from '../builders';
import { createExtendBuilders } from '../lessons/extend';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const helper = related({
  prompt: 'Schwinge weiter. Welches Wort hilft?',
  hint: 'Sprich das Nomen mit „viele“ davor. Wie heißt es dann?',
});
const { fillGuidedGap, fillGap, sortWords, typeLetter, writeWord } =
  createExtendBuilders({
    hint: 'Bilde die Mehrzahl und schwinge sie. Dann hörst du den Buchstaben.',
    guidedHint: 'Schwinge die Mehrzahl. Womit beginnt die letzte Silbe?',
    dictationHint: 'Schwinge erst die Mehrzahl. Schreibe dann die Einzahl.',
    cluePrefix: 'viele ',
    getExtendedForm: noun => wordOf(noun).plural!,
  });

export default (): SetDraft[] => [
  {
    title: 'Die Mehrzahl hilft',
    rounds: [
      [
        helper('der Hun[d]', 'Hunde', ['Hände', 'Hüte']),
        helper('das Bro[t]', 'Brote', ['Boote', 'Brüder']),
        helper('der Ber[g]', 'Berge', ['Burgen', 'Birken']),
        helper('der Kor[b]', 'Körbe', ['Köpfe', 'Körper']),
        fillGuidedGap('das Kin[d]', 't'),
        fillGuidedGap('das Zel[t]', 'd'),
        fillGuidedGap('die Ban[k]', 'g'),
        fillGuidedGap('der We[g]', 'k'),
      ],
    ],
  },
  {
    title: 'd oder t?',
    rounds: [
      [
        fillGap('die Han[d]', 't'),
        fillGap('der Hu[t]', 'd'),
        fillGap('das Boo[t]', 'd'),
        fillGap('das Klei[d]', 't'),
        fillGap('das Pfer[d]', 't'),
        fillGap('der Elefan[t]', 'd'),
        fillGap('das Ra[d]', 't'),
        fillGap('das Pake[t]', 'd'),
      ],
    ],
  },
  {
    title: 'g oder k, b oder p?',
    rounds: [
      [
        fillGap('der Zu[g]', 'k'),
        fillGap('der Schran[k]', 'g'),
        fillGap('das Geschen[k]', 'g', {
          picture: 'wrapped-gift',
          summary: 'Geschenke – Geschenk',
        }),
        fillGap('die Bur[g]', 'k'),
        fillGap('Die Polizei fängt den Die[b].', 'p'),
        fillGap('die Fabri[k]', 'g'),
        fillGap('Die Kuh hat ein kleines Kal[b].', 'p'),
        fillGap('das Mikrosko[p]', 'b'),
      ],
    ],
  },
  {
    title: 'Alles gemischt',
    rounds: [
      [
        sortWords({
          d: ['das Lie[d]', 'der Freun[d]'],
          t: ['das Hef[t]', 'der Sala[t]'],
        }),
        sortWords({
          g: ['der Ta[g]', 'der Zwer[g]', 'der Zwei[g]'],
          k: ['das Geträn[k]'],
        }),
        sortWords({
          d: ['das Hem[d]'],
          t: ['der Stif[t]', 'die Zei[t]', 'das Quadra[t]'],
        }),
        fillGap('Die Rehe leben im Wal[d].', 't'),
        fillGap('Ich lese ein langes Wor[t].', 'd'),
        fillGap('Der Sand rieselt durch das Sie[b].', 'p'),
        fillGap('Opa hat einen weißen Bar[t].', 'd'),
        fillGap('Ich gieße Wasser in den Kru[g].', 'k'),
      ],
    ],
  },
  {
    title: 'Nomen schreiben',
    rounds: [
      [
        typeLetter('Am Himmel steht der Mon[d].'),
        typeLetter('Ich hänge die Hose in den Schran[k].'),
        typeLetter('Wir legen die Äpfel in den Kor[b].'),
        writeWord('Unser [Hund] bellt laut.'),
        writeWord('Ich esse ein [Brot] mit Käse.'),
        writeWord('Heute ist ein schöner [Tag].'),
        writeWord('Oma sitzt auf der [Bank].'),
        writeWord('Samira malt ein buntes [Bild].'),
      ],
    ],
  },
];
