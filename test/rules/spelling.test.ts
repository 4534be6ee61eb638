import { parseBlocks } from '../../src/content/blocks';
import { BLANK } from '../../src/content/speech';
import { spellingTips as tips } from '../../src/content/spellingTips';
import { diagnoseSpelling } from '../../src/rules/spelling';

const diagnose = (notation, written) =>
  diagnoseSpelling(parseBlocks(notation), written);

/** Reads rows of `blocks written expected`. */
const table = text =>
  text
    .trim()
    .split('\n')
    .map(row =>
      row
        .trim()
        .match(/^(\S+) +(\S+) +(.+)$/)
        .slice(1),
    );

const typical = table(`
  Hund         hund       capital: Alle Buchstaben stimmen, aber Nomen schreibst du groß.
  Haus+tür     haustür    capital: Alle Buchstaben stimmen, aber Nomen schreibst du groß.
  Haus+tür     HausTür    capital: Nur der erste Buchstabe bleibt groß.
  Sonne~n+blume Sonneblume joint: Sprich langsam: Zwischen den Wörtern steckt noch ein Buchstabe.
  Boot~s+haus  Boothaus   joint: Sprich langsam: Zwischen den Wörtern steckt noch ein Buchstabe.
  Hand+tuch    Hantuch    extend: Nimm das erste Wort allein und schwinge es weiter.
  Laub+baum    Laubaum    joint: Sprich die Wörter einzeln, denn jedes behält alle seine Buchstaben.
  Wald+weg     Waltweg    extend: Nimm das erste Wort allein und schwinge es weiter.
  Fahr>er      Farer      other: Im Stamm steckt ein stummer Buchstabe. Denke an die Wortfamilie.
  Fahr+rad     Farrad     other: Im Stamm steckt ein stummer Buchstabe. Denke an die Wortfamilie.
  mal|st       malt       ending: Denke an „du lachst“ und „du spielst“: Welche Endung hörst du?
  mal|en       maln       king: Schwinge das Wort, denn auch die zweite Silbe braucht einen König.
  komm|t       komt       double: Schwinge die Wir-Form, dann hörst du den ganzen Stamm.
  schreib|t    schreipt   extend: Bilde die Wir-Form, dann hörst du b oder p.
  bad|et       badt       king: Schwinge das Wort: Wie viele Könige hörst du?
  heiß|t       heißst     ending: Der Stamm zischt schon, darum ist die Endung hier kürzer.
  fähr|t       fehrt      derive: Denke an die Grundform und die Wortfamilie: Findest du ein a?
  Eltern       Ältern     derive: Findest du kein verwandtes Wort mit a, schreibst du meistens e.
  ver<kauf|en  ferkaufen  prefix: Diese Vorsilbe schreibst du vorn wie „Vogel“.
  vor<les|en   forlesen   prefix: Diese Vorsilbe schreibst du vorn wie „Vogel“.
  ver<kauf|en  vakaufen   prefix: Du hörst ein a, aber es ist derselbe Baustein wie in „verlaufen“.
  ver<reis|en  vereisen   joint: Schreibe erst die ganze Vorsilbe und dann das ganze Verb.
  ab<bau|en    abauen     joint: Schreibe erst die ganze Vorsilbe und dann das ganze Verb.
  ab<hol|en    apholen    prefix: Du hörst ein p, aber diesen Baustein merken wir uns mit b.
  Bäum>chen    Baumchen   other: Wenn etwas klein wird, ändert sich oft der König.
  Bäum>chen    Beumchen   derive: Denke an das große Ding: Steckt darin ein au?
  Blüm>chen    Blümechen  other: Vor -chen und -lein fällt das e am Ende weg.
  Blüm>chen    Blumechen  other: Wenn etwas klein wird, ändert sich oft der König.
  Tier>chen    Tierschen  other: Der Baustein, der alles klein macht, beginnt mit ch.
  mut>ig       mutich     extend: Hänge ein e an und schwinge weiter: Hörst du g oder ch?
  freund>lich  freundlig  extend: Hänge ein e an und schwinge weiter: Hörst du g oder ch?
  freund>lich  freuntlich extend: Nimm die Nachsilbe weg und schwinge den Rest weiter.
  sand>ig      Sandig     capital: Das Wort sagt, wie etwas ist, darum schreibst du es klein.
  Hund         Hunt       extend: Schwinge das Nomen weiter. Oft hilft dir die Mehrzahl.
`);

const byShape = table(`
  Sand+burg          sandbrug        capitalAndLetterWrong
  Zelt               ZELT            capitalInsideNoun
  an<mal|en          anMalen         capitalInsideSmallWord
  ruf|en             Rufen           smallUnlessNoun
  Vor<rat            Vorat           jointBetweenBlocks
  un<nötig|e         unötige         jointBetweenBlocks
  Hand+tuch          Handuch         jointInCompound
  Brot+dose          Brodose         jointInCompound
  Geburt~s+tag       Geburstag       jointInCompound
  Kind~er+zimmer     Kindzimmer      linkSyllableMissing
  Hund~e+hütte       Hundhütte       linkLetterMissing
  ent<deck|en        enddecken       prefixNeverChanges
  zer<reiß|en        zareißen        prefixNeverChanges
  vor<les|en         verlesen        prefixVerOrVor
  spiel|t            spield          endingLikeHuepft
  red|et             reded           endingNeverChanges
  tanz|t             tanzst          endingAfterHiss
  wisch|st           wischt          endingAfterDu
  ruf|t              rufst           endingMustFit
  Brot               Brod            extendNoun
  Honig              Honich          extendNoun
  Teppich            Teppig          extendNoun
  gelb               gelp            extendAdjective
  hup|t              hubt            extendVerbForBOrP
  läd|st             lätst           extendVerbForDOrT
  flieg|st           fliekst         extendVerbForGOrK
  Schreib+tisch      Schreiptisch    extendFirstPart
  Wald+ameise        Waltameise      extendFirstPart
  Fahr+rad+helm      Fahrrathelm     extendMiddlePart
  Wind+rad           Windrat         extendLastPart
  Käse               Kese            deriveFromA
  Mäus|e             Meuse           deriveFromAu
  träum|t            treumt          deriveVerbFromAu
  Häs>chen           Heschen         deriveSmallThingFromA
  Eule               Äule            noRelativeWithAu
  Teller             Teler           doubleBetweenSyllables
  Bäll|e             Bäle            doubleBetweenSyllables
  Kamm               Kam             doubleInNoun
  dünn               dün             doubleInSmallWord
  putz|t             puzt            doubleInVerb
  mal|t              mallt           doubleInVerb
  tritt|st           tritst          doubleAfterShortKing
  Ball+spiel         Balspiel        doubleInFirstPart
  Fuß+ball+tor       Fußbaltor       doubleInMiddlePart
  Schnee+ball        Schneebal       doubleInLastPart
  Schiff>chen        Schifchen       doubleBeforeSuffix
  Socke              Sokke           doubleK
  Mütze              Müzze           doubleZ
  Blume              Blumme          doubleNotHeard
  Tomate             Tmate           kingsToCount
  Pinsel             Pinsl           kingInSecondSyllable
  Tiger              Tiga            kingSoundsLikeA
  Mal>er             Mala            kingSoundsLikeA
  Ent>lein           Entelein        smallThingDropsE
`);

const severalErrors = table(`
  Wald         walt       extendNoun
  Fahr+rad     farat      jointInCompound
  ver<kauf|en  fakaufn    prefixLikeVogel
  fäll|st      felst      deriveVerbFromA
  Sand+burg    Santbrug   extendFirstPart
`);

const namedByTheirOwnTip = table(`
  lach|st      lacht      endingMustFit
  spiel|st     spielt     endingMustFit
  ver<lauf|en  varlaufen  prefixNeverChanges
  König        Köng       kingInEverySyllable
  ist          isdt       extendAnyWord
  meistens     meistäns   deriveAnyWord
  wenn         wen        doubleAnyWord
`);

test.each(typical)('%s written %s gives %s', (notation, written, expected) => {
  const { kind, tip } = diagnose(notation, written);
  expect(`${kind}: ${tip}`).toBe(expected);
});

describe.each([
  ['the tip fits the shape of the word', byShape],
  ['of several errors, the most useful comes first', severalErrors],
  ['a tip never shows the word that is asked', namedByTheirOwnTip],
])('%s', (_, rows) => {
  test.each(rows)('%s written %s gives %s', (notation, written, key) => {
    expect(diagnose(notation, written)).toBe(tips[key]);
  });
});

test('mending one error at a time leads to the word', () => {
  const tries = ['laubaumm', 'laubaum', 'laubbaum', 'Laubbaum'];
  expect(tries.map(written => diagnose('Laub+baum', written))).toEqual([
    tips.jointInCompound,
    tips.jointInCompound,
    tips.onlyCapitalMissing,
    null,
  ]);
});

test.each(
  table(`
  Hund        Hund       it is right
  Hund        katze      it is another word
  Hund        Hut        it is another word
  Banane      Kanne      it is another word
  Tasse|n     Nasen      it is another word
  lieg|st     Ziege      it is another word
  Apfel+saft  Saftapfel  it is another word
  Apfel+saft  asdfghjkl  it is gibberish
  Hund        Hunnd      no strategy mends it
  Wolke       Wokle      two letters are swapped
  Nadel       Natel      the d can be heard
  Kleid|er    Kleiter    the d can be heard
  Obst        Opst       no vowel can follow the b
  Kerze       Kaze       the er is stressed
  Freunde     Fründe     the king is wrong, not missing
  Wasser      Waßer      the letter is wrong, not single
`),
)('%s written %s gives no tip, since %s', (notation, written) => {
  expect(diagnose(notation, written)).toBeNull();
});

test('nothing, or far too much, gives no tip', () => {
  expect(diagnose('Ei', ' ')).toBeNull();
  expect(diagnose('Hund', 'Hunt'.repeat(100_000))).toBeNull();
});

test('spaces around the word and decomposed umlauts change nothing', () => {
  expect(diagnose('Haus+tür', ' haustu\u0308r ')).toBe(tips.onlyCapitalMissing);
  expect(diagnose('Äpfel', 'A\u0308pfel')).toBeNull();
});

test('every tip is given for some word', () => {
  const given = [...typical, ...byShape, ...namedByTheirOwnTip].map(
    ([notation, written]) => diagnose(notation, written),
  );
  expect(Object.keys(tips).filter(key => !given.includes(tips[key]))).toEqual(
    [],
  );
});

test.each(Object.entries(tips))(
  '%s is short and can be recorded',
  (_, { tip }) => {
    expect(tip).toMatch(/^[A-ZÄÖÜ].{1,73}[.?]$/);
    expect(tip).not.toContain(BLANK);
  },
);
