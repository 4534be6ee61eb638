import { capitals, choose, dictation, pick, related, sort } from '../builders';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const articleTest =
  'Sprich jedes Wort mit „der“, „die“ oder „das“ davor. Wo passt ein Artikel?';

const chooseNoun = choose({
  prompt: 'Welches Wort passt zum Artikel?',
  hint: 'Sprich jedes Wort mit dem Artikel davor. Was klingt richtig?',
});
const nounOrNot = sort(
  { prompt: 'Mach die Nomenprobe und sortiere.', hint: articleTest },
  { upperCase: true },
);
const pickCountable = pick({
  prompt: 'Wovon kann es viele geben?',
  hint: 'Probiere es mit jedem Wort so: ein Stuhl, viele Stühle.',
});
const relatedNoun = related({
  prompt: 'Welches verwandte Wort ist ein Nomen?',
  hint: articleTest,
});
const inSentence = choose({
  prompt: 'Groß oder klein? Mach die Probe.',
  hint: 'Gehört in diesem Satz ein Artikel zu dem Wort? Oder sagt es, was jemand tut?',
});
const mark = capitals({
  prompt: 'Tippe Satzanfang und Nomen an.',
  hint: 'Tippe das erste Wort an. Mach dann mit jedem anderen Wort die Nomenprobe.',
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge das Wort. Ist es ein Nomen? Nur dann beginnt es hier groß.',
});

const upper = (word: string) => word.toUpperCase();
const afterArticle = (noun: string, others: string[]) => {
  const { article } = wordOf(noun);
  return chooseNoun(`${article} [${upper(noun)}]`, others.map(upper), {
    summary: `${article} ${noun}`,
  });
};
const countable = (noun: string, others: string[]) => {
  const { article, plural } = wordOf(noun);
  return pickCountable(upper(noun), others.map(upper), {
    summary: `${article} ${noun} – viele ${plural}`,
  });
};
const nounOf = (word: string, noun: string, others: string[]) =>
  relatedNoun(word, upper(noun), others.map(upper), {
    summary: `${word} – ${wordOf(noun).article} ${noun}`,
  });

export default (): SetDraft[] => [
  {
    title: 'Passt ein Artikel?',
    rounds: [
      [
        afterArticle('Wolke', ['warm', 'weiter']),
        afterArticle('Stein', ['steht', 'stark']),
        afterArticle('Bett', ['bald', 'bei']),
        afterArticle('Nebel', ['neben', 'nicht']),
        nounOrNot({
          Nomen: ['Lampe', 'Kopf'],
          'kein Nomen': ['schon', 'kalt'],
        }),
        nounOrNot({
          Nomen: ['Himmel'],
          'kein Nomen': ['immer', 'hinter', 'holt'],
        }),
        nounOrNot({ Nomen: ['Wind', 'Luft', 'Feuer'], 'kein Nomen': ['weil'] }),
        nounOrNot({
          Nomen: ['Winter', 'Tag'],
          'kein Nomen': ['wieder', 'sagt'],
        }),
      ],
    ],
  },
  {
    title: 'Gibt es viele davon?',
    rounds: [
      [
        countable('Maus', ['raus', 'aus']),
        countable('Tisch', ['frisch', 'zwischen']),
        countable('Bein', ['fein', 'bei']),
        countable('Wald', ['bald', 'kalt']),
        countable('Dach', ['doch', 'wach']),
        countable('Licht', ['nicht', 'leicht']),
        countable('Jahr', ['wahr', 'sehr', 'klar']),
        countable('Nacht', ['nicht', 'nach', 'noch']),
      ],
    ],
  },
  {
    title: 'Schwierige Nomen',
    rounds: [
      [
        nounOrNot({
          Nomen: ['Glück', 'Idee'],
          'kein Nomen': ['schlau', 'oft'],
        }),
        nounOrNot({
          Nomen: ['Woche', 'Stunde', 'Minute'],
          'kein Nomen': ['später'],
        }),
        nounOrNot({
          Nomen: ['Freude'],
          'kein Nomen': ['froh', 'lustig', 'gern'],
        }),
        nounOrNot({
          Nomen: ['Wunsch', 'Wut'],
          'kein Nomen': ['traurig', 'denkt'],
        }),
        nounOf('mutig', 'Mut', ['mutlos', 'übermütig']),
        nounOf('wir träumen', 'Traum', ['träumt', 'verträumt']),
        nounOf('gesund', 'Gesundheit', ['ungesund', 'gesünder']),
        nounOf('wir üben', 'Übung', ['übt', 'geübt']),
      ],
    ],
  },
  {
    title: 'Mal groß, mal klein',
    rounds: [
      [
        inSentence('Im Park steht eine [Rutsche].', ['rutsche']),
        inSentence('Ich [frage] meine Lehrerin.', ['Frage']),
        inSentence('Die Vögel [fliegen] über das Haus.', ['Fliegen']),
        inSentence('Im Bad ist die [Dusche] kaputt.', ['dusche']),
        inSentence('Ich [rutsche] ins Wasser.', ['Rutsche']),
        inSentence('Ali hat noch eine [Frage].', ['frage']),
        inSentence('Der Frosch fängt die [Fliegen].', ['fliegen']),
        inSentence('Nach dem Sport [dusche] ich.', ['Dusche']),
      ],
    ],
  },
  {
    title: 'Die Probe im Satz',
    rounds: [
      [
        mark('Ich habe eine Idee.'),
        mark('Hast du heute Zeit für mich?'),
        mark('Mein Bruder macht oft Quatsch.'),
        mark('Das Ende der Geschichte ist lustig.'),
        write('Wir warten eine [Stunde].'),
        write('Im Keller ist es [kalt].'),
        write('Das ist ein schöner [Name].'),
        write('Der Weg ist nicht [weit].'),
      ],
    ],
  },
];
