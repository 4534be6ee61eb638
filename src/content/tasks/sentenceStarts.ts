import { capitals, choose, gap, pick } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';

const lookBefore =
  'Schau vor die Lücke. Beginnt hier ein Satz, oder geht er weiter?';

const starts = capitals(
  {
    prompt: 'Tippe jeden Satzanfang an.',
    hint: 'Ein Satz beginnt ganz vorn oder nach Punkt, Fragezeichen oder Ausrufezeichen.',
  },
  { only: 'starts' },
);
const word = choose({ prompt: 'Groß oder klein? Tippe an.', hint: lookBefore });
const fill = gap({ prompt: 'Groß oder klein? Tippe an.', hint: lookBefore });
const pickStart = pick({
  prompt: 'Mit welchem Wort beginnt der zweite Satz?',
  hint: 'Hier fehlt ein Punkt. Lies laut: Wo machst du eine Pause?',
});
const allCapitals = capitals({
  prompt: 'Tippe Satzanfänge und Nomen an.',
  hint: 'Suche in jedem Satz das erste Wort. Suche dann alle Nomen und Namen.',
});

const letter = (text: string, wrong: string[]) =>
  fill(text, wrong, { summary: readLine(text).whole });
const oneSentence = (text: string) =>
  allCapitals(text, { prompt: 'Tippe Satzanfang und Nomen an.' });

/** Shows two sentences run together, without the first full stop. */
const secondStart = (first: string, second: string, wrong: string[]) => {
  const runOn = second[0].toLowerCase() + second.slice(1);
  return pickStart(runOn.split(' ')[0], wrong, {
    clue: `${first.slice(0, -1)} ${runOn}`,
    summary: `${first} ${second}`,
  });
};

export default (): SetDraft[] => [
  {
    title: 'Das erste Wort',
    rounds: [
      [
        starts('Die Sonne scheint.'),
        starts('Wir spielen im Garten.'),
        starts('Es regnet. Wir bleiben hier.'),
        starts('Das Baby schläft. Alle sind leise.'),
        starts('Ich habe einen Hund. Er ist braun.'),
        starts('Wo ist Ali? Er ist schon da.'),
        starts('Komm her! Das Eis ist für dich.'),
        starts('Es klingelt. Wer ist da? Es ist Oma.'),
      ],
    ],
  },
  {
    title: 'Am Anfang oder mittendrin?',
    rounds: [
      [
        word('[Der] Clown ist lustig.', ['der']),
        word('Heute gehen [wir] baden.', ['Wir']),
        word('Mia spielt [mit] Ben.', ['Mit']),
        word('[Im] Mai blühen viele Blumen.', ['im']),
        word('Die Schule beginnt [um] acht Uhr.', ['Um']),
        word('[Nach] dem Sport habe ich Durst.', ['nach']),
        word('Ich bin fertig. [Nun] darf ich spielen.', ['nun']),
        word('Magst du Äpfel [oder] Birnen?', ['Oder']),
      ],
    ],
  },
  {
    title: 'Schau auf das Satzzeichen',
    rounds: [
      [
        letter('Es ist Winter. [D]er Wind ist kalt.', ['d']),
        letter('Opa ist müde. Er schläft [s]chon.', ['S']),
        letter('Kommst du mit? [J]a, gern.', ['j']),
        letter('Ist das dein Ball? [N]ein, er gehört Ida.', ['n']),
        letter('Ich lache, [w]eil du Quatsch machst.', ['W']),
        letter('Die Maus ist klein, [a]ber schnell.', ['A']),
        starts('Frierst du? Nein, mir ist nicht kalt.'),
        starts('Hurra! Wir rodeln, weil es schneit. Kommst du?'),
      ],
    ],
  },
  {
    title: 'Hier fehlt etwas',
    rounds: [
      [
        secondStart('Lena malt ein Bild.', 'Es ist bunt.', ['ein', 'ist']),
        secondStart('Ich habe eine Katze.', 'Sie ist schwarz.', [
          'eine',
          'schwarz',
        ]),
        secondStart('Der Bus kommt.', 'Alle Leute steigen ein.', [
          'kommt',
          'steigen',
        ]),
        secondStart('Mein Heft ist weg.', 'Wer hat es gesehen?', [
          'weg',
          'hat',
        ]),
        oneSentence('Der Computer ist neu.'),
        oneSentence('Im Frühling wird es warm.'),
        oneSentence('Über dem Haus fliegt ein Rabe.'),
        oneSentence('So ein Heft kostet nicht viel Geld.'),
      ],
    ],
  },
  {
    title: 'Satzanfänge und Nomen',
    rounds: [
      [
        allCapitals('Es ist dunkel. Der Mond scheint.'),
        allCapitals('Da ist ein Igel. Er sucht Futter.'),
        allCapitals('Wir backen. Der Kuchen ist für Oma.'),
        allCapitals('Wo ist Emil? Er sitzt hinter dem Sofa.'),
        allCapitals('Die Aufgabe ist leicht. Ich helfe dir.'),
        allCapitals('Pass auf! Vor der Tür liegt Schnee.'),
        allCapitals('Nora hat Durst. Also trinkt sie Wasser.'),
        allCapitals('Was piept da? Ein Vogel singt. Sei leise!'),
      ],
    ],
  },
];
