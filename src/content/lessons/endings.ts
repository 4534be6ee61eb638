import {
  choose,
  dictation,
  gap,
  pairs,
  related,
  type Extras,
} from '../builders';
import { readLine } from '../builders/line';
import { spellingTips } from '../spellingTips';
import type { Draft, Reason } from '../types';
import { wordOf } from '../words';
import { explainedCut, sameReason, speakingTiles } from './explained';

const thinkOf = (one: string, other: string): Reason => ({
  kind: 'ending',
  tip: `Denke an „${one}“ und „${other}“: Welche Endung hörst du?`,
});

// These tips say forms of lachen, spielen and hören, so no choice asks for those.
const reasonByEnding: Record<string, Reason> = {
  e: thinkOf('ich lache', 'ich spiele'),
  st: spellingTips.endingAfterDu,
  t: thinkOf('er lacht', 'Mia spielt'),
  en: thinkOf('wir lachen', 'alle spielen'),
};

const missedEndingOf = (verb: string) =>
  reasonByEnding[wordOf(verb).blocks.at(-1)!.text];

export const noKing = spellingTips.kingsToCount;
export const hissesTwice = spellingTips.endingAfterHiss;
// Thinking of the person alone would lead to the other wrong option: badt, tanzst.
export const otherPersonWithKing: Reason = {
  kind: 'ending',
  tip: 'Der König in der Endung stimmt. Prüfe jetzt: Wer tut etwas?',
};
export const otherPersonAfterHiss: Reason = {
  kind: 'ending',
  tip: 'Sprich das Verb mit „du“. Der Stamm zischt schon. Was hörst du danach?',
};

/** Every wrong form gets the tip for the person that the sentence asks for. */
const byPerson =
  (
    task: (
      text: string,
      wrong: Record<string, Reason>,
      extras: Extras,
    ) => Draft,
  ) =>
  (text: string, wrong: string[], picture?: string) =>
    task(text, sameReason(wrong, missedEndingOf(readLine(text).word)), {
      picture,
    });

const whoDoesIt =
  'Wer tut etwas? Sprich den Satz und achte auf das Ende vom Verb.';

const joinPersons = pairs({
  prompt: 'Verbinde, was zusammenpasst.',
  hint: 'Sprich beide Wörter zusammen. Die Endung zeigt, wer etwas tut.',
  example: [
    ['Ich lache. Vorn steht der Stamm, hinten die Endung.', 'lach|e'],
    ['Du lachst. Der Stamm bleibt, die Endung wechselt.', 'lach|st'],
    ['Er lacht.', 'lach|t'],
    ['Wir lachen.', 'lach|en'],
  ],
});

export const persons = (forms: Record<string, string>) =>
  joinPersons(forms, {
    reasons: Object.fromEntries(
      Object.entries(forms).map(([person, verb]) => [
        person,
        missedEndingOf(verb),
      ]),
    ),
    summary: Object.entries(forms)
      .map(pair => pair.join(' '))
      .join(', '),
  });

export const form = byPerson(
  choose({
    prompt: 'Tippe auf das passende Verb.',
    hint: whoDoesIt,
    example: [
      ['Frage zuerst: Wer tut etwas?', 'ich du'],
      ['Bei „ich“ heißt es: Ich spiele im Hof.', 'spiel|e'],
      ['Bei „du“ wechselt die Endung: Du spielst im Hof.', 'spiel|st'],
    ],
  }),
);

export const build = byPerson(
  speakingTiles(
    {
      prompt: 'Baue das passende Verb.',
      hint: 'Lege zuerst den Stamm. Wer tut etwas? Dazu muss die Endung passen.',
      example: [
        ['Lege zuerst den Stamm.', 'lach'],
        ['Sprich den Satz: Du lachst laut. Hör auf die Endung.', '|st'],
        ['Hänge die Endung an den Stamm.', 'lach|st'],
      ],
    },
    'ending',
  ),
);

const cutEnding = explainedCut(
  {
    prompt: 'Schneide die Endung ab.',
    hint: 'Suche zuerst den Stamm. Alles dahinter ist die Endung.',
    example: [
      [
        'Sprich das Verb mit „ich“ und mit „du“: ich hole, du holst.',
        'hol|e hol|st',
      ],
      ['Was gleich bleibt, ist der Stamm.', 'hol'],
      ['Dahinter beginnt die Endung. Dort schneidest du.', 'hol|st'],
    ],
  },
  'ending',
  'Sprich das Verb mit „ich“ und mit „du“. Was gleich bleibt, ist der Stamm.',
);

export function split(text: string) {
  const { word, whole } = readLine(text);
  return cutEnding(word, { clue: whole });
}

export const fill = byPerson(
  gap(
    {
      prompt: 'Welche Endung fehlt?',
      hint: whoDoesIt,
      example: [
        ['Der Stamm steht schon da. Frage: Wer tut etwas?', 'spiel'],
        ['Ein Kind spielt. Das ist die Endung wie bei „er“.', 'spiel|t'],
        ['Viele Kinder spielen. Das ist die Endung wie bei „wir“.', 'spiel|en'],
      ],
    },
    { role: 'ending', say: 'options' },
  ),
);

const fillSpecialEnding = gap(
  {
    prompt: 'Welche Endung fehlt?',
    hint: 'Sprich den Satz und schwinge das Verb. Wie endet sein Stamm?',
    example: [
      ['Endet der Stamm auf d oder t, kommt ein e dazu.', 'wart'],
      [
        'So kannst du es gut sprechen: du wartest, er wartet.',
        'wart|est wart|et',
      ],
      ['Zischt der Stamm am Ende, reicht bei „du“ ein t: du putzt.', 'putz|t'],
    ],
  },
  { role: 'ending', say: 'blank' },
);

export const special = (
  text: string,
  verb: string,
  wrong: Record<string, Reason>,
  picture?: string,
) =>
  fillSpecialEnding(text, wrong, {
    clue: `Die Grundform ist „${verb}“.`,
    picture,
  });

export const baseForm = related({
  prompt: 'Wie heißt die Grundform?',
  hint: 'Sprich das Verb mit „wir“. So klingt auch die Grundform.',
  example: [
    ['Er bläst. In diesem Stamm steht ein ä.', 'bläs|t'],
    ['Bilde die Wir-Form: Wir blasen. Jetzt hörst du ein a.', 'blas|en'],
    ['Es ist dasselbe Verb. Die Grundform heißt blasen.', 'bläs|t blas|en'],
  ],
});

const typeVerb = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Die Wir-Form zeigt dir den Stamm. Schreibe ihn und hänge die Endung an.',
  example: [
    ['Du hörst: Er klebt. Bilde die Wir-Form: Wir kleben.', 'kleb|en'],
    ['Jetzt hörst du den ganzen Stamm, auch das b.', 'kleb'],
    ['Schreibe den Stamm und hänge die Endung an.', 'kleb|t'],
  ],
});

export const write = (text: string, picture?: string) =>
  typeVerb(text, { picture });
