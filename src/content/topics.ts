export type StrategyId = 'swing' | 'capitals' | 'extend' | 'blocks' | 'derive';

export type Strategy = {
  id: StrategyId;
  title: string;
  order: number;
  picture: string;
};

export const SETS_PER_TOPIC = 5;

export const strategies: Strategy[] = [
  {
    id: 'swing',
    title: 'Sprechen, hören, schwingen',
    order: 1,
    picture: 'ear',
  },
  { id: 'capitals', title: 'Groß oder klein?', order: 2, picture: 'giraffe' },
  { id: 'extend', title: 'Weiterschwingen', order: 3, picture: 'kangaroo' },
  { id: 'blocks', title: 'Wortbausteine', order: 4, picture: 'brick' },
  {
    id: 'derive',
    title: 'Ableiten',
    order: 5,
    picture: 'magnifying-glass-tilted-left',
  },
];

type Row = {
  strategyId: StrategyId;
  title: string;
  picture: string;
  /** Shown on the video tile; for Wortbausteine, in block notation. */
  sample: string;
  hintText: string;
};

const rows = {
  kings: {
    strategyId: 'swing',
    title: 'Könige finden',
    picture: 'crown',
    sample: 'a e i o u',
    hintText:
      'Jede Silbe hat einen König. Könige heißen auch Vokale oder Selbstlaute.',
  },
  syllables: {
    strategyId: 'swing',
    title: 'Silben schwingen',
    picture: 'water-wave',
    sample: 'Ba·na·ne',
    hintText:
      'Sprich das Wort langsam und schwinge mit dem Arm. Jeder Bogen ist eine Silbe.',
  },
  listening: {
    strategyId: 'swing',
    title: 'Hören, schwingen, schreiben',
    picture: 'pencil',
    sample: 'To·ma·te',
    hintText:
      'Sprich das Wort nach und schwinge es. Schreibe dann Silbe für Silbe.',
  },
  lastSyllables: {
    strategyId: 'swing',
    title: 'Wörter mit -el, -er, -en',
    picture: 'hedgehog',
    sample: 'Igel, Feder, Besen',
    hintText:
      'Auch die letzte Silbe braucht einen König, selbst wenn du ihn kaum hörst.',
  },
  syllableWords: {
    strategyId: 'swing',
    title: 'Wörter aus Silben',
    picture: 'bug',
    sample: 'Rau + pe',
    hintText:
      'Lies jede Silbe laut. Lege die Silben so, wie du das Wort sprichst.',
  },
  shortLong: {
    strategyId: 'swing',
    title: 'Kurz oder lang?',
    picture: 'straight-ruler',
    sample: 'Hütte, Hüte',
    hintText:
      'Sprich den König einmal ganz kurz und einmal ganz lang. Was klingt richtig?',
  },
  doubles: {
    strategyId: 'swing',
    title: 'Doppelt oder nicht?',
    picture: 'cherries',
    sample: 'Wolke, Wolle',
    hintText:
      'Nach einem kurzen König stehen meistens zwei Mitlaute. Hörst du nur einen, schreibst du ihn doppelt.',
  },
  nouns: {
    strategyId: 'capitals',
    title: 'Nomen',
    picture: 'teddy-bear',
    sample: 'Kind, Hund, Ball',
    hintText:
      'Wörter für Menschen, Tiere, Pflanzen und Dinge heißen Nomen oder Namenwörter. Du schreibst sie groß.',
  },
  articles: {
    strategyId: 'capitals',
    title: 'Artikel',
    picture: 'label',
    sample: 'der, die, das',
    hintText:
      'Nomen haben Begleiter: der, die, das, ein oder eine. Die Begleiter heißen Artikel.',
  },
  nounTest: {
    strategyId: 'capitals',
    title: 'Die Nomenprobe',
    picture: 'test-tube',
    sample: 'ein Hut, viele Hüte',
    hintText:
      'Passt ein Artikel direkt davor? Gibt es eins und viele davon? Dann ist das Wort ein Nomen.',
  },
  plurals: {
    strategyId: 'capitals',
    title: 'Einzahl und Mehrzahl',
    picture: 'socks',
    sample: 'Baum, Bäume',
    hintText:
      'Eins ist die Einzahl, viele sind die Mehrzahl. Sprich so: ein Stuhl, viele Stühle.',
  },
  sentenceStarts: {
    strategyId: 'capitals',
    title: 'Satzanfänge',
    picture: 'rocket',
    sample: 'Heute regnet es.',
    hintText:
      'Das erste Wort im Satz schreibst du groß. Nach einem Punkt beginnt ein neuer Satz.',
  },
  sentenceTypes: {
    strategyId: 'capitals',
    title: 'Satzarten',
    picture: 'speech-balloon',
    sample: 'Wer? Du! Gut.',
    hintText:
      'Erzählst du etwas, setzt du einen Punkt. Fragst du, setzt du ein Fragezeichen. Rufst du, setzt du ein Ausrufezeichen.',
  },
  extendNouns: {
    strategyId: 'extend',
    title: 'Nomen weiterschwingen',
    picture: 'dog',
    sample: 'Hund → Hunde',
    hintText:
      'Am Wortende klingen manche Buchstaben gleich. Bilde die Mehrzahl, dann hörst du den richtigen.',
  },
  adjectives: {
    strategyId: 'extend',
    title: 'Adjektive weiterschwingen',
    picture: 'artist-palette',
    sample: 'gelb → gelbe',
    hintText:
      'Adjektive oder Wiewörter sagen, wie etwas ist. Setze sie vor ein Nomen, dann werden sie länger.',
  },
  verbs: {
    strategyId: 'extend',
    title: 'Verben',
    picture: 'running-shoe',
    sample: 'malen, lachen',
    hintText:
      'Verben oder Tunwörter sagen, was jemand tut. Du schreibst sie klein.',
  },
  verbForms: {
    strategyId: 'extend',
    title: 'Grundform und Personalform',
    picture: 'performing-arts',
    sample: 'malen → du malst',
    hintText:
      'Die Grundform klingt meistens wie die Form mit „wir“. Bei „ich“, „du“ und „er“ verändert sich das Verb.',
  },
  extendVerbs: {
    strategyId: 'extend',
    title: 'Verben weiterschwingen',
    picture: 'kite',
    sample: 'fliegt → fliegen',
    hintText:
      'Bilde die Form mit „wir“ und schwinge sie. Dann hörst du den richtigen Buchstaben.',
  },
  compounds: {
    strategyId: 'blocks',
    title: 'Zusammengesetzte Nomen',
    picture: 'house',
    sample: 'Haus+tür',
    hintText:
      'Zwei Nomen ergeben ein neues Nomen. Das letzte sagt, was es ist, und bestimmt den Artikel.',
  },
  stems: {
    strategyId: 'blocks',
    title: 'Wortstamm finden',
    picture: 'deciduous-tree',
    sample: 'Mit<spiel>er',
    hintText:
      'Alle Wörter einer Familie haben denselben Stamm. Du schreibst ihn immer gleich oder ähnlich.',
  },
  endings: {
    strategyId: 'blocks',
    title: 'Stamm und Endung',
    picture: 'puzzle-piece',
    sample: 'spiel|en',
    hintText:
      'Ein Verb hat einen Stamm und eine Endung. Die Endung zeigt, wer etwas tut.',
  },
  prefixes: {
    strategyId: 'blocks',
    title: 'Vorsilben',
    picture: 'locomotive',
    sample: 'vor<les|en',
    hintText:
      'Eine Vorsilbe steht vor dem Stamm. Sie verändert, was das Wort bedeutet.',
  },
  suffixes: {
    strategyId: 'blocks',
    title: 'Nachsilben',
    picture: 'railway-car',
    sample: 'Tier>chen',
    hintText:
      'Eine Nachsilbe steht hinter dem Stamm. Mit ihr entsteht ein neues Wort.',
  },
  deriveA: {
    strategyId: 'derive',
    title: 'ä oder e?',
    picture: 'red-apple',
    sample: 'Äpfel → Apfel',
    hintText:
      'Gibt es ein verwandtes Wort mit a, schreibst du ä. Findest du keins, schreibst du meistens e.',
  },
  deriveAu: {
    strategyId: 'derive',
    title: 'äu oder eu?',
    picture: 'mouse',
    sample: 'Mäuse → Maus',
    hintText:
      'Gibt es ein verwandtes Wort mit au, schreibst du äu. Findest du keins, schreibst du meistens eu.',
  },
} satisfies Record<string, Row>;

export type TopicId = keyof typeof rows;

export type Topic = Row & { id: TopicId; order: number; videoFile: string };

export const topics: Topic[] = (Object.keys(rows) as TopicId[]).map(
  (id, index) => ({
    id,
    ...rows[id],
    order: index + 1,
    videoFile: `video_${id.toLowerCase()}`,
  }),
);

export const topicById = Object.fromEntries(
  topics.map(topic => [topic.id, topic]),
) as Record<TopicId, Topic>;

export const strategyById = Object.fromEntries(
  strategies.map(strategy => [strategy.id, strategy]),
) as Record<StrategyId, Strategy>;

export function topicsOf(strategyId: StrategyId): Topic[] {
  return topics.filter(topic => topic.strategyId === strategyId);
}
