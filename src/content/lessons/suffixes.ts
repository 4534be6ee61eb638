import {
  blockTiles,
  capitals,
  dictation,
  gap,
  pairs,
  related,
} from '../builders';
import { spellingTips } from '../spellingTips';
import type { Reason } from '../types';
import { findWord, wordOf } from '../words';
import {
  anyWrongOrder,
  explainedCut,
  explainedSort,
  sameReason,
} from './explained';

const otherNoun: Reason = {
  kind: 'family',
  tip: 'Halte die Nachsilbe zu. Welches Nomen bleibt übrig?',
};
export const sameKing: Reason = {
  ...spellingTips.smallThingChangesKing,
  kind: 'suffix',
};
export const keptE: Reason = {
  ...spellingTips.smallThingDropsE,
  kind: 'suffix',
};
export const notDerived = spellingTips.deriveSmallThingFromAu;
export const strangeKing: Reason = {
  kind: 'suffix',
  tip: 'Denke an das große Ding. Sein König bekommt nur zwei Punkte.',
};
const articleOfBigThing: Reason = {
  kind: 'article',
  tip: 'Mit -chen und -lein heißt es in der Einzahl immer „das“.',
};
export const makesWoman: Reason = {
  kind: 'suffix',
  tip: 'Diese Nachsilbe steht für eine Frau oder ein Mädchen. Wen suchen wir?',
};
export const makesMan: Reason = {
  kind: 'suffix',
  tip: 'Wir suchen eine Frau oder ein Mädchen. Welche Nachsilbe zeigt das?',
};
export const makesSmall: Reason = {
  kind: 'suffix',
  tip: 'Einer deiner Bausteine macht alles klein. Passt das zum Satz?',
};
export const makesVerb: Reason = {
  kind: 'suffix',
  tip: 'Mit dieser Endung wird es ein Verb. Wir suchen aber eine Person.',
};
export const makesMany: Reason = {
  kind: 'suffix',
  tip: 'Mit dieser Endung wird es die Mehrzahl. Wir suchen nur eine Person.',
};
const sentenceStart: Reason = {
  kind: 'capital',
  tip: 'Schau auf den Satzanfang. Wie beginnt jeder Satz?',
};
const personOverlooked: Reason = {
  kind: 'capital',
  tip: 'Suche die Nachsilben. Wörter für Personen sind Nomen.',
};
const nounOverlooked: Reason = {
  kind: 'capital',
  tip: 'Im Satz steckt noch ein Nomen. Es hat keine Nachsilbe.',
};
const noNoun: Reason = {
  kind: 'capital',
  tip: 'Nur Nomen und den Satzanfang schreibst du groß. Prüfe deine Wörter.',
};
const otherSuffix: Reason = {
  kind: 'suffix',
  tip: 'Sprich den Satz mit deinem Wort. Sagt man das so?',
};
const notExtended: Reason = { ...spellingTips.extendForGOrCh, kind: 'suffix' };
const noSuffix: Reason = {
  kind: 'boundary',
  tip: 'Halte bei jedem Wort das Ende zu: Bleibt ein verwandtes Wort übrig?',
};
const suffixOverlooked: Reason = {
  kind: 'boundary',
  tip: 'Noch ein Wort hat eine Nachsilbe. Wo steckt vorn ein Nomen?',
};
export const noCow: Reason = {
  kind: 'boundary',
  tip: 'Ist ein Kuchen wirklich eine kleine Kuh?',
};

const joinSizes = pairs(
  {
    prompt: 'Verbinde: Was wird hier klein?',
    hint: 'Das Nomen steckt vorn im langen Wort. Vergleiche jeden Buchstaben.',
    example: [
      ['Diese zwei Nachsilben machen alles klein.', '>chen >lein'],
      ['Ein kleiner Brief ist ein Briefchen.', 'Brief Brief>chen'],
      ['Ein kleines Reh ist ein Rehlein.', 'Reh Reh>lein'],
    ],
  },
  { articles: true, pictures: true },
);

export const shrink = (nouns: Record<string, string>) =>
  joinSizes(nouns, { reasons: sameReason(Object.keys(nouns), otherNoun) });

const cutSuffix = explainedCut(
  {
    prompt: 'Schneide die Nachsilbe ab.',
    hint: 'Was ist hier klein? Hinter diesem Nomen beginnt die Nachsilbe.',
    example: [
      ['Ein Briefchen ist ein kleiner Brief.', 'Brief'],
      ['Der Rest ist die Nachsilbe.', '>chen'],
      ['Schneide direkt vor der Nachsilbe.', 'Brief>chen'],
    ],
  },
  'suffix',
  'Links muss das ganze Nomen stehen und sonst nichts.',
);

export const split = (word: string, picture?: string) =>
  cutSuffix(word, { picture });

export const origin = related({
  prompt: 'Von welchem Nomen kommt das Wort?',
  hint: 'Nimm die Nachsilbe weg. Wie heißt es, wenn es groß ist?',
  example: [
    ['Nimm bei Türmchen die Nachsilbe weg.', 'Türm>chen'],
    ['Denke dir auch die zwei Punkte weg.', 'Turm'],
    ['Ein Türmchen ist ein kleiner Turm.', 'Turm Türm>chen'],
  ],
});

const fillKing = gap(
  {
    prompt: 'Was fehlt in der Lücke?',
    hint: 'Sprich den Satz. Was passiert mit dem König, wenn etwas klein wird?',
    example: [
      [
        'Aus Topf wird Töpfchen. Der König bekommt zwei Punkte.',
        'Topf Töpf>chen',
      ],
      ['Aus Bauch wird Bäuchlein. Aus au wird äu.', 'Bauch Bäuch>lein'],
      ['Aus Dose wird Döschen. Das e am Ende fällt weg.', 'Dose Dös>chen'],
    ],
  },
  { say: 'blank' },
);

export const king = (
  text: string,
  wrong: Record<string, Reason>,
  picture: string,
) => fillKing(text, wrong, { picture });

const fillArticle = gap(
  {
    prompt: 'Welcher Artikel passt?',
    hint: 'Schau auf die Nachsilbe. Sie bestimmt den Artikel.',
    example: [
      ['Es heißt „der Topf“, aber „das Töpfchen“.', 'Topf Töpf>chen'],
      ['Es heißt „die Ente“, aber „das Entlein“.', 'Ente Ent>lein'],
      ['Diese Nachsilben bestimmen den Artikel.', '>chen >lein'],
    ],
  },
  { say: 'options' },
);

export function article(text: string, big: string, small: string) {
  const noun = wordOf(big);
  return fillArticle(text, sameReason(['der', 'die'], articleOfBigThing), {
    picture: noun.picture,
    words: [small],
    summary: `${noun.article} ${big} – das ${small}`,
  });
}

const layPerson = blockTiles({
  prompt: 'Baue das Wort für die Person.',
  hint: 'Lege zuerst den Stamm. Sprich dann den Satz: Wie endet das Wort?',
  example: [
    ['Lege zuerst den Stamm, hier den von „lesen“.', 'les|en'],
    ['Ein Junge, der liest, ist ein Leser.', 'Les>er'],
    ['Bei einem Mädchen kommt noch eine Nachsilbe dazu: Leserin.', 'Les>er>in'],
  ],
});

export const person = (text: string, spare: Record<string, Reason>) =>
  layPerson(text, spare, { reasons: anyWrongOrder });

const findCapitals = capitals({
  prompt: 'Tippe an, was groß sein muss.',
  hint: 'Nomen und den Satzanfang schreibst du groß. Achte auf die Nachsilben.',
  example: [
    ['„Tauchen“ ist ein Verb. Du schreibst es klein.', 'tauch|en'],
    ['Mit diesen Nachsilben wird daraus eine Person.', '>er >in'],
    [
      'Taucher und Taucherin sind Nomen. Du schreibst sie groß.',
      'Tauch>er Tauch>er>in',
    ],
  ],
});

function reasonForCase(word: string, index: number): Reason {
  if (index === 0) {
    return sentenceStart;
  }
  if (word === word.toLowerCase()) {
    return noNoun;
  }
  return findWord(word)?.blocks.at(-1)?.role === 'suffix'
    ? personOverlooked
    : nounOverlooked;
}

export const capitalise = (sentence: string) =>
  findCapitals(sentence, {
    reasons: Object.fromEntries(
      sentence
        .slice(0, -1)
        .split(' ')
        .map((word, index) => [word.toLowerCase(), reasonForCase(word, index)]),
    ),
  });

const fillSuffix = gap(
  {
    prompt: 'Wie endet das Adjektiv?',
    hint: 'Sprich das Wort mit beiden Nachsilben. Welches Wort kennst du?',
    example: [
      ['Diese Nachsilben machen aus Nomen Adjektive.', '>ig >lich'],
      ['Wer Durst hat, ist durstig.', 'Durst durst>ig'],
      ['Auf einem Fest ist es festlich.', 'Fest fest>lich'],
    ],
  },
  { role: 'suffix', say: 'blank' },
);

export const suffix = (text: string, wrong: string, picture?: string) =>
  fillSuffix(text, { [wrong]: otherSuffix }, { picture });

// Both suffixes end in the same sound, so hearing the word gives nothing away.
const fillLastSound = gap({
  prompt: 'Wie endet das Adjektiv?',
  hint: 'Am Ende klingen beide Nachsilben oft gleich. Schwinge das Wort weiter.',
  example: [
    [
      '„Durstig“ und „festlich“ klingen am Ende oft gleich.',
      'durst>ig fest>lich',
    ],
    ['Schwinge weiter: eine durstige Katze. Du hörst ein g.', 'durst>ig|e'],
    ['Schwinge weiter: die festliche Musik. Du hörst ch.', 'fest>lich|e'],
  ],
});

export const lastSound = (text: string, wrong: string, summary: string) =>
  fillLastSound(text, { [wrong]: notExtended }, { summary });

export const unmask = explainedSort(
  {
    prompt: 'Sortiere: mit oder ohne Nachsilbe?',
    hint: 'Manches Ende sieht nur aus wie eine Nachsilbe. Halte es zu und lies.',
    example: [
      ['Halte bei „Briefchen“ das Ende zu.', 'Brief>chen'],
      [
        '„Brief“ ist ein verwandtes Wort. Die Nachsilbe ist also echt.',
        'Brief',
      ],
      [
        'Bei „Zeichen“ bleibt kein Wort übrig. Es hat keine Nachsilbe.',
        'Zeichen',
      ],
    ],
  },
  basket => (basket === 'mit Nachsilbe' ? suffixOverlooked : noSuffix),
);

const typeWord = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Zerlege das Wort. Schreibe erst den Stamm und hänge die Nachsilbe an.',
  example: [
    [
      'Du hörst „Händchen“. Denke an Hand und Hände: mit ä und d.',
      'Hand Händ|e',
    ],
    ['Hänge die Nachsilbe an. Ein Nomen schreibst du groß.', 'Händ>chen'],
    ['„Durstig“ sagt, wie jemand ist. Das schreibst du klein.', 'durst>ig'],
  ],
});

export const write = (text: string, picture?: string) =>
  typeWord(text, { picture });
