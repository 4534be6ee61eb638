import { dictation, gap, related, sort, typedGap } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const extend =
  'Bilde die Mehrzahl und schwinge sie. Dann hörst du den Buchstaben.';

const helper = related({
  prompt: 'Schwinge weiter. Welches Wort hilft?',
  hint: 'Sprich das Nomen mit „viele“ davor. Wie heißt es dann?',
});
const fillWithHelp = gap({
  prompt: 'Welcher Buchstabe fehlt?',
  hint: 'Schwinge die Mehrzahl. Womit beginnt die letzte Silbe?',
});
const fillAlone = gap({ prompt: 'Schwinge weiter. Was fehlt?', hint: extend });
const sortNouns = sort({
  prompt: 'Sortiere: Welcher Buchstabe fehlt?',
  hint: extend,
});
const typeLetter = typedGap({
  prompt: 'Schreibe den Buchstaben, der fehlt.',
  hint: extend,
});
const dictate = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge erst die Mehrzahl. Schreibe dann die Einzahl.',
});

const pluralIn = (text: string) => wordOf(readLine(text).word).plural;
const proof = (...texts: string[]) => ({
  summary: texts
    .map(text => `${pluralIn(text)} – ${readLine(text).word}`)
    .join('\n'),
});
const guided = (text: string, wrong: string) =>
  fillWithHelp(text, [wrong], {
    clue: `viele ${pluralIn(text)}`,
    ...proof(text),
  });
const fill = (text: string, wrong: string) =>
  fillAlone(text, [wrong], proof(text));
const byLetter = (baskets: Record<string, string[]>) =>
  sortNouns(baskets, proof(...Object.values(baskets).flat()));
const complete = (text: string) => typeLetter(text, proof(text));
const write = (text: string) => dictate(text, proof(text));

export default (): SetDraft[] => [
  {
    title: 'Die Mehrzahl hilft',
    rounds: [
      [
        helper('der Hun[d]', 'Hunde', ['Hände', 'Hüte']),
        helper('das Bro[t]', 'Brote', ['Boote', 'Brüder']),
        helper('der Ber[g]', 'Berge', ['Burgen', 'Birken']),
        helper('der Kor[b]', 'Körbe', ['Köpfe', 'Körper']),
        guided('das Kin[d]', 't'),
        guided('das Zel[t]', 'd'),
        guided('die Ban[k]', 'g'),
        guided('der We[g]', 'k'),
      ],
    ],
  },
  {
    title: 'd oder t?',
    rounds: [
      [
        fill('die Han[d]', 't'),
        fill('der Hu[t]', 'd'),
        fill('das Boo[t]', 'd'),
        fill('das Klei[d]', 't'),
        fill('das Pfer[d]', 't'),
        fill('der Elefan[t]', 'd'),
        fill('das Ra[d]', 't'),
        fill('das Pake[t]', 'd'),
      ],
    ],
  },
  {
    title: 'g oder k, b oder p?',
    rounds: [
      [
        fill('der Zu[g]', 'k'),
        fill('der Schran[k]', 'g'),
        fillAlone('das Geschen[k]', ['g'], {
          picture: 'wrapped-gift',
          summary: 'Geschenke – Geschenk',
        }),
        fill('die Bur[g]', 'k'),
        fill('Die Polizei fängt den Die[b].', 'p'),
        fill('die Fabri[k]', 'g'),
        fill('Die Kuh hat ein kleines Kal[b].', 'p'),
        fill('das Mikrosko[p]', 'b'),
      ],
    ],
  },
  {
    title: 'Alles gemischt',
    rounds: [
      [
        byLetter({
          d: ['das Lie[d]', 'der Freun[d]'],
          t: ['das Hef[t]', 'der Sala[t]'],
        }),
        byLetter({
          g: ['der Ta[g]', 'der Zwer[g]', 'der Zwei[g]'],
          k: ['das Geträn[k]'],
        }),
        byLetter({
          d: ['das Hem[d]'],
          t: ['der Stif[t]', 'die Zei[t]', 'das Quadra[t]'],
        }),
        fill('Die Rehe leben im Wal[d].', 't'),
        fill('Ich lese ein langes Wor[t].', 'd'),
        fill('Der Sand rieselt durch das Sie[b].', 'p'),
        fill('Opa hat einen weißen Bar[t].', 'd'),
        fill('Ich gieße Wasser in den Kru[g].', 'k'),
      ],
    ],
  },
  {
    title: 'Nomen schreiben',
    rounds: [
      [
        complete('Am Himmel steht der Mon[d].'),
        complete('Ich hänge die Hose in den Schran[k].'),
        complete('Wir legen die Äpfel in den Kor[b].'),
        write('Unser [Hund] bellt laut.'),
        write('Ich esse ein [Brot] mit Käse.'),
        write('Heute ist ein schöner [Tag].'),
        write('Oma sitzt auf der [Bank].'),
        write('Samira malt ein buntes [Bild].'),
      ],
    ],
  },
];
