import { choose, pairs, pick, sort } from '../builders';
import type { SetDraft } from '../types';

const lookAtMark =
  'Schau ans Satzende: Punkt, Fragezeichen oder Ausrufezeichen?';
const lookAtStart =
  'Lies den Satz laut und achte auf den Anfang. Will jemand eine Antwort haben?';

const pickKind = pick({
  prompt: 'Was für ein Satz ist das?',
  hint: lookAtMark,
});
const joinKinds = pairs({
  prompt: 'Verbinde Satz und Satzart.',
  hint: lookAtMark,
});
const joinAnswers = pairs({
  prompt: 'Verbinde Fragewort und Antwort.',
  hint: 'Wonach fragt das Wort? Probiere jede Antwort aus.',
});
const pickQuestion = pick({
  prompt: 'Welche Frage passt zur Antwort?',
  hint: 'Lies jede Frage und dann die Antwort. Achte auf das erste Wort der Frage.',
});
const sortSentences = sort({
  prompt: 'Sortiere: Frage oder Aussage?',
  hint: lookAtStart,
});
const stopOrQuestion = choose({
  prompt: 'Achte auf den Satzanfang. Welches Zeichen passt?',
  hint: lookAtStart,
});
const chooseMark = choose({
  prompt: 'Welches Satzzeichen passt?',
  hint: 'Wird hier erzählt, gefragt oder laut gerufen? Sprich den Satz genau so.',
});

const kind = (sentence: string, name: string) =>
  pickKind(
    name,
    ['Aussage', 'Frage', 'Ausruf'].filter(other => other !== name),
    {
      clue: sentence,
      summary: `${name}: ${sentence}`,
    },
  );
const askFor = (answer: string, question: string, wrong: string[]) =>
  pickQuestion(question, wrong, {
    clue: answer,
    summary: `${question} ${answer}`,
  });
const withoutMark = (sentence: string) => sentence.slice(0, -1);
const byWordOrder = (...sentences: string[]) => {
  const endingIn = (mark: string) =>
    sentences.filter(sentence => sentence.endsWith(mark)).map(withoutMark);
  return sortSentences(
    { Frage: endingIn('?'), Aussage: endingIn('.') },
    { summary: sentences.join('\n') },
  );
};
const inSituation = (clue: string, text: string, wrong: string[]) =>
  chooseMark(text, wrong, { clue });

export default (): SetDraft[] => [
  {
    title: 'Aussage, Frage, Ausruf',
    rounds: [
      [
        kind('Wo ist mein Ball?', 'Frage'),
        kind('Die Katze liegt auf dem Sofa.', 'Aussage'),
        kind('Oh, wie schön!', 'Ausruf'),
        kind('Hast du einen Bruder?', 'Frage'),
        joinKinds({
          'Ben malt.': 'Aussage',
          'Wer ruft?': 'Frage',
          'Hurra!': 'Ausruf',
        }),
        joinKinds({
          'Was ist das?': 'Frage',
          'Aua!': 'Ausruf',
          'Oma liest.': 'Aussage',
        }),
        joinKinds({
          'So ein Pech!': 'Ausruf',
          'Es regnet.': 'Aussage',
          'Kommst du?': 'Frage',
        }),
        joinKinds({
          'Ida turnt.': 'Aussage',
          'Toll, Ida!': 'Ausruf',
          'Turnt Ida?': 'Frage',
        }),
      ],
    ],
  },
  {
    title: 'Fragen und Antworten',
    rounds: [
      [
        joinAnswers({
          'Wer?': 'mein Opa',
          'Wo?': 'im Garten',
          'Wann?': 'um zwei Uhr',
        }),
        joinAnswers({
          'Was?': 'ein Buch',
          'Wann?': 'im Winter',
          'Wo?': 'im Schrank',
        }),
        joinAnswers({
          'Wie viele?': 'sieben',
          'Wohin?': 'nach Hause',
          'Wer?': 'Samira',
        }),
        askFor('Der Ball liegt unter der Bank.', 'Wo ist der Ball?', [
          'Wer holt den Ball?',
          'Wie groß ist der Ball?',
        ]),
        askFor('Das Eis kostet zwei Euro.', 'Was kostet das Eis?', [
          'Wer kauft das Eis?',
          'Wie schmeckt das Eis?',
        ]),
        askFor('Nein, ich bin nicht müde.', 'Bist du müde?', [
          'Wer ist müde?',
          'Wann bist du müde?',
        ]),
        askFor('Mein Onkel kommt am Montag.', 'Wann kommt dein Onkel?', [
          'Woher kommt dein Onkel?',
          'Wie heißt dein Onkel?',
        ]),
        askFor('Tim fehlt, weil er krank ist.', 'Warum fehlt Tim?', [
          'Wann fehlt Tim?',
          'Wie lange fehlt Tim?',
        ]),
      ],
    ],
  },
  {
    title: 'Frage oder Aussage?',
    rounds: [
      [
        byWordOrder('Wer bist du?', 'Ich bin Mia.', 'Wo wohnst du?'),
        byWordOrder('Was malst du?', 'Ich male ein Haus.', 'Das Dach ist rot.'),
        byWordOrder(
          'Wann essen wir?',
          'Ich habe Hunger.',
          'Was gibt es?',
          'Papa kocht Suppe.',
        ),
        byWordOrder('Spielst du mit?', 'Ich spiele mit.', 'Hast du Zeit?'),
        byWordOrder('Der Hund schläft.', 'Schläft der Hund?', 'Er ist müde.'),
        byWordOrder(
          'Regnet es?',
          'Es regnet.',
          'Ist dir kalt?',
          'Mir ist kalt.',
        ),
        byWordOrder(
          'Darf ich mit?',
          'Wollen wir gehen?',
          'Wir müssen los.',
          'Bist du fertig?',
        ),
        byWordOrder(
          'Heute turnen wir.',
          'Turnen wir heute?',
          'Dann lesen wir.',
          'Nun ist Pause.',
        ),
      ],
    ],
  },
  {
    title: 'Punkt oder Fragezeichen?',
    rounds: [
      [
        stopOrQuestion('Wie heißt du[?]', ['.']),
        stopOrQuestion('Ich gehe in die zweite Klasse[.]', ['?']),
        stopOrQuestion('Meine Schwester heißt Nora[.]', ['?']),
        stopOrQuestion('Wer hat meinen Füller[?]', ['.']),
        stopOrQuestion('Kannst du schon schwimmen[?]', ['.']),
        stopOrQuestion('Meine Eltern und ich reisen gern[.]', ['?']),
        stopOrQuestion('Sollen wir malen oder rechnen[?]', ['.']),
        stopOrQuestion('Morgen helfe ich meinem Vater[.]', ['?']),
      ],
    ],
  },
  {
    title: 'Erzählen, fragen, rufen',
    rounds: [
      [
        inSituation('Luka ruft ganz laut:', 'Hilfe[!]', ['.', '?']),
        inSituation('Lena möchte etwas wissen:', 'Wann kommt der Bus[?]', [
          '.',
          '!',
        ]),
        inSituation(
          'Opa erzählt ganz ruhig:',
          'Als Kind hatte ich ein Pony[.]',
          ['?', '!'],
        ),
        inSituation(
          'Emil wartet auf eine Antwort:',
          'Dürfen wir in den Garten[?]',
          ['.', '!'],
        ),
        inSituation('Alle jubeln laut:', 'Hurra, ein Tor[!]', ['.', '?']),
        inSituation(
          'Die Lehrerin erklärt ruhig:',
          'Eine Woche hat sieben Tage[.]',
          ['?', '!'],
        ),
        inSituation('Ida stößt sich und schreit:', 'Au, mein Fuß[!]', [
          '.',
          '?',
        ]),
        inSituation('Ali ist neugierig:', 'Was ist in der Dose[?]', ['.', '!']),
      ],
    ],
  },
];
