import { choose, dictation, gap, pairs } from '../builders';
import type { Reason } from '../types';
import {
  explainedCut,
  explainedSort,
  sameReason,
  speakingTiles,
} from './explained';

const noPrefix: Reason = {
  kind: 'boundary',
  tip: 'Halte bei jedem Wort den Anfang zu: Bleibt ein richtiges Wort übrig?',
};
const prefixOverlooked: Reason = {
  kind: 'boundary',
  tip: 'Noch ein Wort hat eine Vorsilbe. Schau dir jeden Anfang an.',
};
const endingCutOff: Reason = {
  kind: 'boundary',
  tip: 'Das ist die Endung. Die Vorsilbe steht ganz vorn.',
};
const otherSense: Reason = {
  kind: 'meaning',
  tip: 'Das Wort gibt es, aber passt es auch zum Satz?',
};
const reasonByWrongPrefix: Record<'ver' | 'vor', Reason> = {
  ver: {
    kind: 'meaning',
    tip: 'Hier zeigt jemand den anderen etwas. Welche Vorsilbe passt dazu?',
  },
  vor: {
    kind: 'meaning',
    tip: 'Hier zeigt niemand den anderen etwas. Sprich den Satz mit beiden Vorsilben.',
  },
};
const otherVerb: Reason = {
  kind: 'family',
  tip: 'Hier bleibt der Stamm gleich. Nur die Vorsilbe wechselt.',
};
export const notUndone: Reason = {
  kind: 'meaning',
  tip: 'Stell dir vor, du tust es. Wie wird es wieder so wie vorher?',
};

const reasonOfBasket = (basket: string) =>
  basket === 'mit Vorsilbe' ? prefixOverlooked : noPrefix;

const cutPrefix = explainedCut(
  {
    prompt: 'Schneide die Vorsilbe ab.',
    hint: 'Suche das Verb im Wort. Was davor steht, ist die Vorsilbe.',
    example: [
      ['In „mitbringen“ steckt das Verb „bringen“.', 'bring|en'],
      ['Davor steht ein kleiner Baustein: die Vorsilbe.', 'mit<'],
      ['Schneide direkt hinter der Vorsilbe.', 'mit<bring|en'],
    ],
  },
  'prefix',
  'Halte den Anfang zu: Bleibt ein ganzes Verb übrig?',
);

export const split = (verb: string) =>
  cutPrefix(verb, { reasons: { [verb.replace(/en$/, '|en')]: endingCutOff } });

export const spot = explainedSort(
  {
    prompt: 'Sortiere: mit oder ohne Vorsilbe?',
    hint: 'Steckt im Wort ein kürzeres Verb mit einem Baustein davor?',
    example: [
      [
        'In „mitkommen“ steht eine Vorsilbe vor dem Verb „kommen“.',
        'mit<komm|en',
      ],
      [
        '„Schenken“ beginnt gleich mit dem Stamm. Es hat keine Vorsilbe.',
        'schenk|en',
      ],
    ],
  },
  reasonOfBasket,
);

const layPrefix = speakingTiles(
  {
    prompt: 'Baue das passende Verb.',
    hint: 'Sprich den Satz mit jeder Vorsilbe. Lege dann Vorsilbe, Stamm und Endung.',
    example: [
      ['Der Wasserhahn tropft. Probiere beide Vorsilben aus.', 'auf< zu<'],
      ['„Aufdrehen“ passt nicht. Dann kommt noch mehr Wasser.', 'auf<dreh|en'],
      ['„Zudrehen“ passt. Lege Vorsilbe, Stamm und Endung.', 'zu<dreh|en'],
    ],
  },
  'prefix',
);

export const build = (text: string, spare: string[], picture?: string) =>
  layPrefix(text, sameReason(spare, otherSense), { picture });

const joinOpposites = pairs({
  prompt: 'Verbinde die Gegenteile.',
  hint: 'Suche denselben Stamm. Welche Vorsilbe macht daraus das Gegenteil?',
  example: [
    ['Du kannst eine Tür aufschließen.', 'auf<schließ|en'],
    ['Tausche nur die Vorsilbe.', 'auf< zu<'],
    ['„Zuschließen“ ist das Gegenteil.', 'zu<schließ|en'],
  ],
});

export const opposites = (
  verbs: Record<string, string>,
  own?: Record<string, Reason>,
) =>
  joinOpposites(verbs, {
    reasons: { ...sameReason(Object.keys(verbs), otherVerb), ...own },
  });

const chooseVerb = choose({
  prompt: 'Tippe auf das passende Verb.',
  hint: 'Sprich den Satz mit jedem Verb. Stell dir vor, was dann passiert.',
  example: [
    ['Die Vorsilbe verändert, was ein Verb bedeutet.', 'auf< zu<'],
    [
      'Die Puppe friert. „Aufdecken“ heißt: Die Decke kommt weg.',
      'auf<deck|en',
    ],
    ['„Zudecken“ passt, denn dann wird ihr warm.', 'zu<deck|en'],
  ],
});

export const sense = (text: string, wrong: string[], picture?: string) =>
  chooseVerb(text, sameReason(wrong, otherSense), { picture });

const fillPrefix = gap(
  {
    prompt: 'Welche Vorsilbe fehlt?',
    hint: 'Sprich den Satz mit beiden Vorsilben. Zeigt jemand den anderen etwas?',
    example: [
      ['Diese zwei Vorsilben klingen ähnlich.', 'vor< ver<'],
      ['„Vorrechnen“ heißt: Du zeigst anderen, wie es geht.', 'vor<rechn|en'],
      ['„Sich verrechnen“ heißt: Du machst einen Fehler.', 'ver<rechn|en'],
    ],
  },
  { role: 'prefix', say: 'options' },
);

export const fill = (text: string, wrong: 'ver' | 'vor', picture?: string) =>
  fillPrefix(text, { [wrong]: reasonByWrongPrefix[wrong] }, { picture });

export const unmask = explainedSort(
  {
    prompt: 'Sortiere: mit oder ohne Vorsilbe?',
    hint: 'Mancher Anfang sieht nur aus wie eine Vorsilbe. Lies den Rest allein.',
    example: [
      ['Halte bei „bekleben“ den Anfang zu.', 'be<kleb|en'],
      ['„Kleben“ ist ein Wort. Die Vorsilbe ist also echt.', 'kleb|en'],
      ['Bei „Beutel“ bleibt kein Wort übrig. Es hat keine Vorsilbe.', 'Beutel'],
    ],
  },
  reasonOfBasket,
);

const typeVerb = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Zerlege das Wort. Schreibe erst die Vorsilbe und hänge das Verb an.',
  example: [
    ['Du hörst „verrühren“. Zerlege das Wort.', 'ver< rühr|en'],
    ['Eine Vorsilbe schreibst du immer gleich, diese zwei mit v.', 'ver< vor<'],
    ['Hänge das ganze Verb an. Kein Buchstabe fällt weg.', 'ver<rühr|en'],
  ],
});

export const write = (text: string, picture?: string) =>
  typeVerb(text, { picture });
