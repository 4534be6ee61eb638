import { bordersOf } from '../../src/content/blocks';
import { setsOf } from '../../src/content/catalogue';
import { topicsOf } from '../../src/content/topics';
import { rulesOf } from '../../src/rules/answers';
import { mistakeIn } from '../../src/rules/mistakes';

const tasks = topicsOf('blocks').flatMap(topic =>
  setsOf(topic.id).flatMap(set => set.rounds.flat()),
);
const textsOf = (pieces = []) => pieces.map(piece => piece.text);

// Each of these finds a task of the catalogue and answers it as a child would.
function chosen(summary, option) {
  const task = tasks.find(
    other =>
      other.summary === summary &&
      textsOf(other.payload.options).includes(option),
  );
  return { task, answer: option };
}

function laid(summary, row) {
  const task = tasks.find(
    other => other.type === 'buildWord' && other.summary === summary,
  );
  const tiles = textsOf(task.payload.tiles);
  return { task, answer: row.split('+').map(text => tiles.indexOf(text)) };
}

function cut(word, parts) {
  const task = tasks.find(
    other => other.type === 'swingSyllables' && other.summary === word,
  );
  return { task, answer: bordersOf(parts.split('|')) };
}

function sorted(word, basket) {
  const task = tasks.find(
    other => other.payload.baskets?.includes(basket) && word in other.solution,
  );
  return { task, answer: { ...task.solution, [word]: basket } };
}

function typed(word, letters) {
  const task = tasks.find(
    other => other.payload.options?.length === 0 && other.summary === word,
  );
  return { task, answer: letters };
}

// prettier-ignore
const typicalMistakes = {
  compounds: [
    ['Apfelsaft', 'Saft+Apfel', laid, 'order', 'Ist es ein Apfel oder ein Saft? Dieses Wort kommt nach hinten.'],
    ['die Kuhmilch', 'die Milchkuh', chosen, 'order', 'Dein Wort gibt es auch, aber wir suchen etwas zum Trinken.'],
    ['die Haustür', 'das', chosen, 'article', 'Das letzte Nomen bestimmt den Artikel.'],
    ['Sonnenblume', 'Sonne+s+Blume', laid, 'joint', 'Sprich das Wort langsam nach: Was steckt zwischen den Nomen?'],
    ['Wälder – Waldweg', 't', chosen, 'extend', 'Nimm das erste Nomen allein und schwinge es weiter.'],
    ['Regenwurm', 'Re|genwurm', cut, 'boundary', 'Links und rechts muss ein ganzes Wort stehen.'],
  ],
  stems: [
    ['spielen', 'spie|len', cut, 'boundary', 'Das sind die Silben. Suche jetzt den Teil, der auch in „du spielst“ steckt.'],
    ['verkaufen', 'verkauf|en', cut, 'boundary', 'Vorn hängt noch ein Baustein am Stamm.'],
    ['verkaufen', 'ver|kaufen', cut, 'boundary', 'Hinten hängt noch ein Baustein am Stamm.'],
    ['laufen – der Läufer', 'kaufen', chosen, 'family', 'Das reimt sich nur, gehört aber nicht zur Familie.'],
    ['laufen – der Läufer', 'rennen', chosen, 'family', 'Das bedeutet fast dasselbe, hat aber einen anderen Stamm.'],
    ['Läufer', 'andere Familie', sorted, 'family', 'In einer Wortfamilie kann aus au ein äu werden.'],
    ['verkaufen', 'Familie lauf', sorted, 'family', 'Ein Wort reimt sich nur, gehört aber nicht zur Familie.'],
    ['einparken', 'pack', sorted, 'family', 'Die zwei Stämme sehen fast gleich aus. Vergleiche jeden Buchstaben.'],
    ['Fahrer', 'Far', typed, 'other', 'Im Stamm steckt ein stummer Buchstabe. Denke an die Wortfamilie.'],
    ['Wohnung', 'Wohnen', typed, 'boundary', 'In die Lücke gehört nur der Stamm. Der Rest steht schon da.'],
    ['bezahlen', 'zahlst', typed, 'boundary', 'In die Lücke gehört nur der Stamm. Der Rest steht schon da.'],
  ],
  endings: [
    ['malst', 'mal+t', laid, 'ending', 'Denke an „du lachst“ und „du spielst“: Welche Endung hörst du?'],
    ['badet', 't', chosen, 'king', 'Schwinge das Wort: Wie viele Könige hörst du?'],
    ['badet', 'est', chosen, 'ending', 'Der König in der Endung stimmt. Prüfe jetzt: Wer tut etwas?'],
    ['heißt', 'st', chosen, 'ending', 'Der Stamm zischt schon, darum ist die Endung hier kürzer.'],
    ['tanzt', 'en', chosen, 'ending', 'Sprich das Verb mit „du“. Der Stamm zischt schon. Was hörst du danach?'],
    ['er schläft – schlafen', 'schleifen', chosen, 'family', 'Der König hat sich verändert. Denke dir seine zwei Punkte weg.'],
  ],
  prefixes: [
    ['Die Fahrt ist zu Ende. Alle müssen aussteigen.', 'einsteigen', chosen, 'meaning', 'Das Wort gibt es, aber passt es auch zum Satz?'],
    ['zumachen', 'auf+mach+en', laid, 'meaning', 'Das Wort gibt es, aber passt es auch zum Satz?'],
    ['vorsingen', 'ver', chosen, 'meaning', 'Hier zeigt jemand den anderen etwas. Welche Vorsilbe passt dazu?'],
    ['Besen', 'mit Vorsilbe', sorted, 'boundary', 'Halte bei jedem Wort den Anfang zu: Bleibt ein richtiges Wort übrig?'],
    ['verstecken', 'verst|ecken', cut, 'boundary', 'Halte den Anfang zu: Bleibt ein ganzes Verb übrig?'],
    ['vorlesen', 'vorles|en', cut, 'boundary', 'Das ist die Endung. Die Vorsilbe steht ganz vorn.'],
  ],
  suffixes: [
    ['Bäumchen', 'au', chosen, 'suffix', 'Wenn etwas klein wird, ändert sich oft der König.'],
    ['Bäumchen', 'eu', chosen, 'derive', 'Denke an das große Ding: Steckt darin ein au?'],
    ['Hütchen', 'ö', chosen, 'suffix', 'Denke an das große Ding. Sein König bekommt nur zwei Punkte.'],
    ['Blümchen', 'üme', chosen, 'suffix', 'Vor -chen und -lein fällt das e am Ende weg.'],
    ['der Hund – das Hündchen', 'der', chosen, 'article', 'Mit -chen und -lein heißt es in der Einzahl immer „das“.'],
    ['mutige – mutig', 'ch', chosen, 'suffix', 'Hänge ein e an und schwinge weiter: Hörst du g oder ch?'],
    ['freundliche – freundlich', 'g', chosen, 'suffix', 'Hänge ein e an und schwinge weiter: Hörst du g oder ch?'],
    ['Kuchen', 'mit Nachsilbe', sorted, 'boundary', 'Ist ein Kuchen wirklich eine kleine Kuh?'],
  ],
};

describe.each(Object.entries(typicalMistakes))('%s', (topicId, mistakes) => {
  test.each(mistakes)('%s, answered %s', (asked, given, play, kind, tip) => {
    const { task, answer } = play(asked, given);
    expect(task.topicId).toBe(topicId);
    expect(rulesOf(task).isComplete(task, answer)).toBe(true);
    expect(rulesOf(task).isRight(task, answer)).toBe(false);
    expect(mistakeIn(task, answer)).toMatchObject({ kind, tip });
  });
});

test('a mistake keeps what was given and what was expected', () => {
  const pairs = [
    laid('Apfelsaft', 'Saft+Apfel'),
    cut('spielen', 'spie|len'),
    chosen('Wälder – Waldweg', 't'),
    sorted('Besen', 'mit Vorsilbe'),
  ].map(({ task, answer }) => {
    const { given, expected } = mistakeIn(task, answer);
    return [given, expected];
  });
  expect(pairs).toEqual([
    ['Saftapfel', 'Apfelsaft'],
    ['spie|len', 'spiel|en'],
    ['Waltweg', 'Waldweg'],
    ['Besen → mit Vorsilbe', 'Besen → ohne Vorsilbe'],
  ]);
});

test('an answer that fits no pattern gets the hint and no diagnosis', () => {
  const { task, answer } = typed('Fahrer', 'Xyz');
  expect(mistakeIn(task, answer)).toMatchObject({
    kind: 'other',
    tip: task.hint,
  });
});
