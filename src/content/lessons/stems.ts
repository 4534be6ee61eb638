import { dictation, related, typedGap, type Lesson } from '../builders';
import { readLine } from '../builders/line';
import type { Draft, Reason } from '../types';
import { wordOf } from '../words';
import { explainedCut, explainedSort, sameReason } from './explained';

const otherFamily: Reason = {
  kind: 'family',
  tip: 'Suche den Stamm in jedem Wort. Er steht nicht immer vorn.',
};
const similarStem: Reason = {
  kind: 'family',
  tip: 'Die zwei Stämme sehen fast gleich aus. Vergleiche jeden Buchstaben.',
};
const relativeOverlooked: Reason = {
  kind: 'family',
  tip: 'Noch ein Wort gehört zur Familie. Halte die anderen Bausteine zu.',
};
const moreThanStem: Reason = {
  kind: 'boundary',
  tip: 'In die Lücke gehört nur der Stamm. Der Rest steht schon da.',
};
export const changedKing: Reason = {
  kind: 'family',
  tip: 'In einer Wortfamilie kann aus au ein äu werden.',
};
export const rhyme: Reason = {
  kind: 'family',
  tip: 'Das reimt sich nur, gehört aber nicht zur Familie.',
};
export const synonym: Reason = {
  kind: 'family',
  tip: 'Das bedeutet fast dasselbe, hat aber einen anderen Stamm.',
};
export const sameTopic: Reason = {
  kind: 'family',
  tip: 'Das passt gut dazu, hat aber einen anderen Stamm.',
};
export const sameStart: Reason = {
  kind: 'family',
  tip: 'Das fängt nur ähnlich an. Vergleiche den ganzen Stamm.',
};
// A sort does not show which word is misplaced, so its tips cannot say „das“.
export const oneRhymes: Reason = {
  kind: 'family',
  tip: 'Ein Wort reimt sich nur, gehört aber nicht zur Familie.',
};
export const oneStartsAlike: Reason = {
  kind: 'family',
  tip: 'Ein Wort fängt nur ähnlich an. Vergleiche den ganzen Stamm.',
};
export const otherKing: Reason = {
  kind: 'family',
  tip: 'Der König hat sich verändert. Denke dir seine zwei Punkte weg.',
};
export const otherStem: Reason = {
  kind: 'family',
  tip: 'Der König passt. Vergleiche jetzt auch die Mitlaute im Stamm.',
};

const sortByStem = (prompt: string, reason: Reason) =>
  explainedSort(
    {
      prompt,
      hint: 'Lies beide Stämme. Suche dann in jedem Wort, welcher darin steckt.',
      example: [
        ['Diese Wörter sind eine Familie.', 'kleb|en Kleb>er'],
        ['Ein Teil bleibt gleich. Das ist der Stamm.', 'kleb'],
        ['Der Stamm kann auch in der Mitte stecken: ankleben.', 'an<kleb|en'],
      ],
    },
    () => reason,
    { pictures: true },
  );

const sortOutFamily = (prompt: string) =>
  explainedSort(
    {
      prompt,
      hint: 'Suche den Stamm in jedem Wort. Sein König darf sich verändern.',
      example: [
        [
          '„Rauben“ und „ausrauben“ haben denselben Stamm.',
          'raub|en aus<raub|en',
        ],
        ['Auch „Räuber“ gehört dazu. Aus au wird äu.', 'Räub>er'],
        [
          '„Stehlen“ bedeutet fast dasselbe, hat aber einen anderen Stamm.',
          'stehl|en',
        ],
      ],
    },
    () => relativeOverlooked,
  );

// Baskets do not speak, so these prompts name them.
const twoFamilies = (reason: Reason) => (baskets: Record<string, string[]>) => {
  const [one, other] = Object.keys(baskets);
  return sortByStem(`Sortiere: „${one}“ oder „${other}“?`, reason)(baskets);
};

export const families = twoFamilies(otherFamily);
export const similarFamilies = twoFamilies(similarStem);

export function oneFamily(
  baskets: Record<string, string[]>,
  reasons: Record<string, Reason>,
): Draft {
  const [, stem] = Object.keys(baskets)[0].split(' ');
  return sortOutFamily(`Was gehört zur Familie „${stem}“?`)(baskets, reasons);
}

export const relative = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: 'Verwandte Wörter haben denselben Stamm. Suche ihn in jedem Wort.',
  example: [
    ['Was ist mit „rechnen“ verwandt? Suche den Stamm.', 'rechn|en'],
    ['„Zahl“ passt gut dazu, hat aber einen anderen Stamm.', 'Zahl'],
    ['„Rechnung“ hat denselben Stamm. Dieses Wort ist verwandt.', 'Rechn>ung'],
  ],
});

const compare = 'Vergleiche die zwei Wörter Buchstabe für Buchstabe.';
const commonPart = 'Der Stamm ist der Teil, der in beiden Wörtern gleich ist.';
const compareWith = (model: string) => `Vergleiche mit „${model}“.`;

const cutBehindStem = explainedCut(
  {
    prompt: 'Schneide hinter dem Stamm.',
    hint: commonPart,
    example: [
      ['Vergleiche: wir kochen, du kochst.', 'koch|en koch|st'],
      ['Dieser Teil ist gleich. Das ist der Stamm.', 'koch'],
      ['Schneide dort, wo der Stamm zu Ende ist.', 'koch|en'],
    ],
  },
  'stem',
  compare,
);

export function stemFirst(word: string, model: string) {
  const swung = wordOf(word).syllables.join('|');
  const tip = `Das sind die Silben. Suche jetzt den Teil, der auch in „${model}“ steckt.`;
  return cutBehindStem(word, {
    clue: compareWith(model),
    reasons: swung === word ? {} : { [swung]: { kind: 'boundary', tip } },
  });
}

const cutAroundStem = explainedCut(
  {
    prompt: 'Schneide vor und hinter dem Stamm.',
    hint: commonPart,
    example: [
      ['Vergleiche: auslachen, du lachst.', 'aus<lach|en lach|st'],
      ['Dieser Teil ist gleich. Das ist der Stamm.', 'lach'],
      ['Schneide einmal davor und einmal dahinter.', 'aus<lach|en'],
    ],
  },
  'stem',
  compare,
);

export const stemInside = (word: string, model: string) =>
  cutAroundStem(word, { clue: compareWith(model) });

export const hiddenRelative = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: 'Suche denselben Stamm. Sein König darf sich verändern.',
  example: [
    ['Was ist mit „Haus“ verwandt? „Maus“ reimt sich nur.', 'Haus Maus'],
    ['„Hütte“ bedeutet fast dasselbe, hat aber einen anderen Stamm.', 'Hütte'],
    ['„Häuschen“ ist verwandt. Im Stamm wird aus au ein äu.', 'Haus Häus>chen'],
  ],
});

const copyStem: Omit<Lesson, 'prompt'> = {
  hint: 'Suche den Stamm im verwandten Wort. Schreibe dieselben Buchstaben.',
  example: [
    ['Du willst „Kühlung“ schreiben. Denke an „kühlen“.', 'kühl|en'],
    ['Der Stamm behält alle Buchstaben, auch das stumme h.', 'kühl'],
    ['„Kühlung“ ist ein Nomen. Du schreibst es groß.', 'Kühl>ung'],
  ],
};
const typeStem = typedGap({
  ...copyStem,
  prompt: 'Schreibe den Stamm in die Lücke.',
});
const typeWord = dictation({
  ...copyStem,
  prompt: 'Hör zu und schreibe das Wort.',
});
const thinkOf = (model: string) => ({ clue: `Denke an „${model}“.` });

const inBothCases = (word: string) => [
  word.toLowerCase(),
  word[0].toUpperCase() + word.slice(1),
];

export function fill(text: string, model: string) {
  const {
    word,
    answers: [stem],
  } = readLine(text);
  const [before, after] = word.split(stem);
  const tooLong = [word, before + stem, stem + after, model.split(' ').at(-1)!]
    .filter(letters => letters !== stem)
    .flatMap(inBothCases);
  return typeStem(text, {
    ...thinkOf(model),
    reasons: sameReason(tooLong, moreThanStem),
  });
}

// A dictation does not speak its clue, so the hint says the model word.
export const write = (text: string, model: string) =>
  typeWord(text, {
    ...thinkOf(model),
    hint: `Schreibe den Stamm genauso wie in „${model}“.`,
  });
