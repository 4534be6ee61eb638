import { capitals, dictation, gap, pick, sort } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';
import { wordOf } from '../words';

const whatNounsName =
  'Steht das Wort für einen Menschen, ein Tier, eine Pflanze oder ein Ding?';

const byKind = sort({ prompt: 'Sortiere die Nomen.', hint: whatNounsName });
const nounOrNot = sort(
  { prompt: 'Sortiere: Nomen oder nicht?', hint: whatNounsName },
  { upperCase: true },
);
const pickNoun = pick({
  prompt: 'Tippe das Nomen an.',
  hint: 'Suche das Wort für einen Menschen, ein Tier, eine Pflanze oder ein Ding.',
});
const fill = gap({
  prompt: 'Groß oder klein? Tippe an.',
  hint: 'Wörter für Menschen, Tiere, Pflanzen und Dinge schreibst du groß.',
});
const mark = capitals({
  prompt: 'Tippe Satzanfang und Nomen an.',
  hint: 'Tippe das erste Wort an. Suche dann Menschen, Tiere, Pflanzen und Dinge.',
});
const dictate = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge das Wort. Ist es ein Nomen? Nur dann beginnt es hier groß.',
});

const findNoun = (noun: string, others: string[]) =>
  pickNoun(
    noun.toUpperCase(),
    others.map(word => word.toUpperCase()),
    {
      summary: `${wordOf(noun).article} ${noun}`,
    },
  );
// Only nouns have pictures, so a picture would give the capital away.
const firstLetter = (text: string, wrong: string) =>
  fill(text, [wrong], { picture: null, summary: readLine(text).whole });
const write = (text: string) => dictate(text, { picture: null });

export default (): SetDraft[] => [
  {
    title: 'Wofür Nomen stehen',
    rounds: [
      [
        byKind({ Menschen: ['Oma', 'Kind'], Tiere: ['Hase', 'Esel'] }),
        byKind({ Pflanzen: ['Baum'], Dinge: ['Auto', 'Dose', 'Ball'] }),
        byKind({ Tiere: ['Löwe', 'Raupe', 'Hai'], Pflanzen: ['Rose'] }),
        byKind({
          Menschen: ['Onkel'],
          Tiere: ['Ameise'],
          Dinge: ['Pinsel', 'Nadel'],
        }),
        findNoun('Hund', ['und', 'schon']),
        findNoun('Tante', ['immer', 'mit']),
        findNoun('Blume', ['schnell', 'nun']),
        findNoun('Gabel', ['geht', 'sauber']),
      ],
    ],
  },
  {
    title: 'Nomen oder nicht?',
    rounds: [
      [
        nounOrNot({ Nomen: ['Ente', 'Hose'], 'kein Nomen': ['oft', 'warm'] }),
        nounOrNot({
          Nomen: ['Vater'],
          'kein Nomen': ['weich', 'nach', 'lacht'],
        }),
        nounOrNot({
          Nomen: ['Tulpe', 'Wolf', 'Kiste'],
          'kein Nomen': ['schön'],
        }),
        nounOrNot({
          Nomen: ['Kuh', 'Schwester'],
          'kein Nomen': ['hinter', 'eng'],
        }),
        findNoun('Kaiser', ['weiter', 'wieder', 'über']),
        findNoun('Uhr', ['um', 'nur', 'sehr']),
        findNoun('Gras', ['frisch', 'gibt', 'gern']),
        findNoun('Füller', ['schreibt', 'neu', 'leicht']),
      ],
    ],
  },
  {
    title: 'Nomen beginnen groß',
    rounds: [
      [
        firstLetter('Da fliegt eine [B]iene.', 'b'),
        firstLetter('Mein Bruder ist noch [k]lein.', 'K'),
        firstLetter('Ich schneide mit der [S]chere.', 's'),
        firstLetter('Wir [s]ingen ein Lied.', 'S'),
        firstLetter('Das Mädchen [h]olt den Ball.', 'H'),
        firstLetter('Luka isst gern [T]omaten.', 't'),
        firstLetter('Der Fuchs läuft [d]urch den Wald.', 'D'),
        firstLetter('Auf der Wiese stehen [S]chafe.', 's'),
      ],
    ],
  },
  {
    title: 'Nomen im Satz',
    rounds: [
      [
        mark('Das Telefon klingelt.'),
        mark('Wir suchen die Katze.'),
        mark('Der Junge füttert das Pferd.'),
        mark('Mein Opa repariert den Computer.'),
        mark('Die Seife liegt nicht im Schrank.'),
        mark('Heute kauft Lena Brot und Salz.'),
        mark('Auf der Blüte sitzt ein dicker Käfer.'),
        mark('Meine Mutter und Tim kochen frisches Gemüse.'),
      ],
    ],
  },
  {
    title: 'Groß oder klein schreiben',
    rounds: [
      [
        write('Auf dem Dach sitzt ein [Rabe].'),
        write('Die nette [Frau] winkt uns zu.'),
        write('Der Bär ist [braun].'),
        write('Das Heft ist in meiner [Tasche].'),
        write('Die Kinder [rufen] den Hund.'),
        write('Am Himmel steht eine [Wolke].'),
        write('Die Katze schleicht [leise] ins Haus.'),
        write('Im Teich schwimmen [Fische].'),
      ],
    ],
  },
];
