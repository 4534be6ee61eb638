import type { Reason, SpellingKind } from './types';

const reason = (kind: SpellingKind, tip: string): Reason => ({ kind, tip });

// Extending a block reveals its last letter and a doubled one alike.
const extendNoun = 'Schwinge das Nomen weiter. Oft hilft dir die Mehrzahl.';
const extendFirstPart = 'Nimm das erste Wort allein und schwinge es weiter.';
const extendMiddlePart =
  'Nimm das Wort in der Mitte allein und schwinge es weiter.';
const extendLastPart = 'Nimm das letzte Wort allein und schwinge es weiter.';
const extendBeforeSuffix =
  'Nimm die Nachsilbe weg und schwinge den Rest weiter.';

/**
 * Every tip for a typed word. Each is recorded, so it is a fixed sentence, and
 * it must hold for any word of the shape that its rule looks for.
 */
export const spellingTips = {
  onlyCapitalMissing: reason(
    'capital',
    'Alle Buchstaben stimmen, aber Nomen schreibst du groß.',
  ),
  capitalAndLetterWrong: reason(
    'capital',
    'Nomen schreibst du groß. Prüfe dann noch jeden Buchstaben.',
  ),
  capitalInsideNoun: reason('capital', 'Nur der erste Buchstabe bleibt groß.'),
  capitalInsideSmallWord: reason(
    'capital',
    'Ein großer Buchstabe darf nur ganz vorn stehen.',
  ),
  smallAdjective: reason(
    'capital',
    'Das Wort sagt, wie etwas ist, darum schreibst du es klein.',
  ),
  smallUnlessNoun: reason(
    'capital',
    'Ist das Wort hier ein Nomen? Wenn nicht, schreibst du es klein.',
  ),

  jointInCompound: reason(
    'joint',
    'Sprich die Wörter einzeln, denn jedes behält alle seine Buchstaben.',
  ),
  jointBeforeVerb: reason(
    'joint',
    'Schreibe erst die ganze Vorsilbe und dann das ganze Verb.',
  ),
  jointBetweenBlocks: reason(
    'joint',
    'Sprich die Bausteine einzeln, denn jeder behält alle seine Buchstaben.',
  ),
  linkLetterMissing: reason(
    'joint',
    'Sprich langsam: Zwischen den Wörtern steckt noch ein Buchstabe.',
  ),
  linkSyllableMissing: reason(
    'joint',
    'Sprich langsam: Zwischen den Wörtern steckt noch ein kleiner Baustein.',
  ),

  prefixLikeVogel: reason(
    'prefix',
    'Diese Vorsilbe schreibst du vorn wie „Vogel“.',
  ),
  prefixLikeVerlaufen: reason(
    'prefix',
    'Du hörst ein a, aber es ist derselbe Baustein wie in „verlaufen“.',
  ),
  prefixWithB: reason(
    'prefix',
    'Du hörst ein p, aber diesen Baustein merken wir uns mit b.',
  ),
  prefixNeverChanges: reason(
    'prefix',
    'Prüfe die Vorsilbe. Diesen Baustein schreibst du immer gleich.',
  ),
  prefixVerOrVor: reason(
    'prefix',
    'Zwei Vorsilben klingen fast gleich. Welche passt hier?',
  ),

  endingAfterDu: reason(
    'ending',
    'Denke an „du lachst“ und „du spielst“: Welche Endung hörst du?',
  ),
  endingAfterHiss: reason(
    'ending',
    'Der Stamm zischt schon, darum ist die Endung hier kürzer.',
  ),
  endingLikeHuepft: reason(
    'ending',
    'Die Endung schreibst du genauso wie in „er hüpft“.',
  ),
  endingNeverChanges: reason(
    'ending',
    'Prüfe die Endung. Diesen Baustein schreibst du immer gleich.',
  ),
  endingMustFit: reason(
    'ending',
    'Prüfe den letzten Baustein: Welche Endung gehört hierher?',
  ),

  extendNoun: reason('extend', extendNoun),
  extendAdjective: reason(
    'extend',
    'Sagt das Wort, wie etwas ist? Dann hänge ein e an und schwinge es.',
  ),
  extendVerbForBOrP: reason(
    'extend',
    'Bilde die Wir-Form, dann hörst du b oder p.',
  ),
  extendVerbForDOrT: reason(
    'extend',
    'Bilde die Wir-Form, dann hörst du d oder t.',
  ),
  extendVerbForGOrK: reason(
    'extend',
    'Bilde die Wir-Form, dann hörst du g oder k.',
  ),
  extendFirstPart: reason('extend', extendFirstPart),
  extendMiddlePart: reason('extend', extendMiddlePart),
  extendLastPart: reason('extend', extendLastPart),
  extendBeforeSuffix: reason('extend', extendBeforeSuffix),
  extendForGOrCh: reason(
    'extend',
    'Hänge ein e an und schwinge weiter: Hörst du g oder ch?',
  ),
  extendAnyWord: reason('extend', 'Hier hilft Weiterschwingen.'),

  deriveFromA: reason(
    'derive',
    'Gibt es ein verwandtes Wort mit a? Oder ist es ein Merkwort?',
  ),
  deriveFromAu: reason(
    'derive',
    'Gibt es ein verwandtes Wort mit au? Oder ist es ein Merkwort?',
  ),
  deriveVerbFromA: reason(
    'derive',
    'Denke an die Grundform und die Wortfamilie: Findest du ein a?',
  ),
  deriveVerbFromAu: reason(
    'derive',
    'Denke an die Grundform und die Wortfamilie: Findest du ein au?',
  ),
  deriveSmallThingFromA: reason(
    'derive',
    'Denke an das große Ding: Steckt darin ein a oder ein ä?',
  ),
  deriveSmallThingFromAu: reason(
    'derive',
    'Denke an das große Ding: Steckt darin ein au?',
  ),
  noRelativeWithA: reason(
    'derive',
    'Findest du kein verwandtes Wort mit a, schreibst du meistens e.',
  ),
  noRelativeWithAu: reason(
    'derive',
    'Findest du kein verwandtes Wort mit au, schreibst du meistens eu.',
  ),
  deriveAnyWord: reason(
    'derive',
    'Hier hilft Ableiten: Suche verwandte Wörter.',
  ),

  doubleBetweenSyllables: reason(
    'double',
    'Schwinge langsam: Wie endet eine Silbe, und wie beginnt die nächste?',
  ),
  doubleInNoun: reason('double', extendNoun),
  doubleInSmallWord: reason(
    'double',
    'Der König klingt kurz. Schwinge das Wort weiter, wenn es geht.',
  ),
  doubleInVerb: reason(
    'double',
    'Schwinge die Wir-Form, dann hörst du den ganzen Stamm.',
  ),
  doubleAfterShortKing: reason(
    'double',
    'Der König klingt kurz. Was heißt das für den Buchstaben danach?',
  ),
  doubleInFirstPart: reason('double', extendFirstPart),
  doubleInMiddlePart: reason('double', extendMiddlePart),
  doubleInLastPart: reason('double', extendLastPart),
  doubleBeforeSuffix: reason('double', extendBeforeSuffix),
  doubleK: reason(
    'double',
    'Ein doppeltes k schreiben wir anders. Weißt du noch, wie?',
  ),
  doubleZ: reason(
    'double',
    'Ein doppeltes z schreiben wir anders. Weißt du noch, wie?',
  ),
  doubleNotHeard: reason(
    'double',
    'Schwinge langsam: Hörst du deinen doppelten Buchstaben zweimal?',
  ),
  doubleAnyWord: reason(
    'double',
    'Hier hilft Schwingen. Achte dabei auf jeden Laut.',
  ),

  kingInSecondSyllable: reason(
    'king',
    'Schwinge das Wort, denn auch die zweite Silbe braucht einen König.',
  ),
  kingsToCount: reason('king', 'Schwinge das Wort: Wie viele Könige hörst du?'),
  kingSoundsLikeA: reason(
    'king',
    'Du hörst ein a, aber du schreibst es wie am Ende von „super“.',
  ),
  kingInEverySyllable: reason('king', 'Prüfe in jeder Silbe den Selbstlaut.'),

  smallThingChangesKing: reason(
    'other',
    'Wenn etwas klein wird, ändert sich oft der König.',
  ),
  smallThingDropsE: reason(
    'other',
    'Vor -chen und -lein fällt das e am Ende weg.',
  ),
  smallThingBeginsWithCh: reason(
    'other',
    'Der Baustein, der alles klein macht, beginnt mit ch.',
  ),
  silentLetterInStem: reason(
    'other',
    'Im Stamm steckt ein stummer Buchstabe. Denke an die Wortfamilie.',
  ),
} satisfies Record<string, Reason>;
