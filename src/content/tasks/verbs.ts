import { choose, dictation, gap, pairs, pick, sort } from '../builders';
import { readLine } from '../builders/line';
import type { SetDraft } from '../types';

const canDo =
  'Verben sagen, was jemand tut. Frage bei jedem Wort: Kann man das tun?';

const whoDoes = pairs({
  prompt: 'Verbinde: Wer tut was?',
  hint: 'Lies das Nomen mit jedem Verb. Was passt am besten?',
});
const whatFor = pairs(
  {
    prompt: 'Verbinde: Was tust du damit?',
    hint: 'Stell dir vor, du benutzt das Ding. Was tust du dann?',
  },
  { pictures: true },
);
const fitting = choose({
  prompt: 'Welches Verb passt?',
  hint: 'Lies den Satz mit jedem Verb. Was kann wirklich passieren?',
});
const pickVerb = pick({ prompt: 'Tippe das Verb an.', hint: canDo });
const verbOrNot = sort({ prompt: 'Sortiere: Verb oder nicht?', hint: canDo });
const verbOrAdjective = sort(
  {
    prompt: 'Sortiere nach der Wortart.',
    hint: 'Was tut jemand? Das ist ein Verb. Wie ist etwas? Das ist ein Adjektiv.',
  },
  { upperCase: true },
);
const byClass = sort(
  {
    prompt: 'Sortiere nach der Wortart.',
    hint: 'Passt ein Artikel davor? Tut das jemand? Oder sagt das Wort, wie etwas ist?',
  },
  { upperCase: true },
);
const fill = gap({
  prompt: 'Verb oder Nomen? Klein oder groß?',
  hint: 'Sagt das Wort, was jemand tut? Verben schreibst du klein, Nomen groß.',
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: 'Schwinge das Verb und schreibe Silbe für Silbe. Verben schreibst du klein.',
});

const findVerb = (verb: string, wrong: string[], clue?: string) =>
  pickVerb(verb, wrong, { clue, summary: `Verb: ${verb}` });
const firstLetter = (text: string, wrong: string) =>
  fill(text, [wrong], { picture: null, summary: readLine(text).whole });

export default (): SetDraft[] => [
  {
    title: 'Wer tut was?',
    rounds: [
      [
        whoDoes({ Hunde: 'bellen', Katzen: 'miauen', Frösche: 'quaken' }),
        whoDoes({ Fische: 'schwimmen', Bienen: 'summen', Hasen: 'hoppeln' }),
        whatFor({ Schere: 'schneiden', Pinsel: 'malen', Buch: 'lesen' }),
        whatFor({
          Füller: 'schreiben',
          Besen: 'fegen',
          Seife: 'waschen',
          Nadel: 'nähen',
        }),
        fitting('Wir [backen] einen Kuchen.', ['baden', 'bellen']),
        fitting('Die Kinder [trinken] Wasser.', ['turnen', 'tanzen']),
        fitting('Wir [warten] auf den Bus.', ['wünschen', 'wohnen']),
        fitting('Nora und Ali [zählen] bis zehn.', ['holen', 'bringen']),
      ],
    ],
  },
  {
    title: 'Kann man das tun?',
    rounds: [
      [
        findVerb('laufen', ['leise', 'langsam']),
        findVerb('hören', ['hoch', 'hinter']),
        findVerb('reden', ['neben', 'rot']),
        findVerb('üben', ['oben', 'über', 'unten']),
        verbOrNot({
          Verb: ['spielen', 'sitzen'],
          'kein Verb': ['grün', 'immer'],
        }),
        verbOrNot({
          Verb: ['rechnen', 'lernen', 'denken'],
          'kein Verb': ['leicht'],
        }),
        verbOrNot({
          Verb: ['gehen'],
          'kein Verb': ['gegen', 'gestern', 'gelb'],
        }),
        verbOrNot({
          Verb: ['tun', 'antworten'],
          'kein Verb': ['nun', 'draußen'],
        }),
      ],
    ],
  },
  {
    title: 'Verben im Satz',
    rounds: [
      [
        findVerb('baden', ['im', 'See'], 'Wir baden im See.'),
        findVerb('rollen', ['Bälle', 'weit'], 'Die Bälle rollen weit.'),
        findVerb(
          'schlafen',
          ['kleinen', 'Katzen'],
          'Die kleinen Katzen schlafen.',
        ),
        findVerb(
          'danken',
          ['dir', 'schönen', 'Blumen'],
          'Wir danken dir für die schönen Blumen.',
        ),
        findVerb('scheint', ['Sonne', 'hell'], 'Die Sonne scheint hell.'),
        findVerb(
          'spart',
          ['Luka', 'für', 'einen'],
          'Luka spart für einen Roller.',
        ),
        findVerb(
          'sitzt',
          ['Bank', 'alter', 'Mann'],
          'Auf der Bank sitzt ein alter Mann.',
        ),
        findVerb(
          'Suchst',
          ['du', 'neuen', 'Stift'],
          'Suchst du deinen neuen Stift?',
        ),
      ],
    ],
  },
  {
    title: 'Nomen, Verb, Adjektiv',
    rounds: [
      [
        verbOrAdjective({
          Verb: ['lacht', 'singt'],
          Adjektiv: ['warm', 'lustig'],
        }),
        verbOrAdjective({
          Verb: ['bringt', 'holt', 'fragt'],
          Adjektiv: ['kalt'],
        }),
        verbOrAdjective({
          Verb: ['lernt'],
          Adjektiv: ['leicht', 'klug', 'bunt'],
        }),
        byClass({ Nomen: ['Hund'], Verb: ['bellt'], Adjektiv: ['klein'] }),
        byClass({
          Nomen: ['Pferd', 'Stall'],
          Verb: ['rennt'],
          Adjektiv: ['schnell'],
        }),
        byClass({
          Nomen: ['Baby'],
          Verb: ['weint', 'trinkt'],
          Adjektiv: ['satt'],
        }),
        byClass({
          Nomen: ['Brot'],
          Verb: ['kaut'],
          Adjektiv: ['frisch', 'weich'],
        }),
        byClass({
          Nomen: ['Heft'],
          Verb: ['malt', 'übt'],
          Adjektiv: ['breit'],
        }),
      ],
    ],
  },
  {
    title: 'Verben schreiben',
    rounds: [
      [
        firstLetter('Die Kinder [t]urnen in der Halle.', 'T'),
        firstLetter('Wir spielen im [G]arten.', 'g'),
        firstLetter('Mama und Papa [a]rbeiten viel.', 'A'),
        firstLetter('Am Sonntag essen wir [K]uchen.', 'k'),
        write('Wir [machen] eine Pause.'),
        write('Ida und Ben [suchen] den Ball.'),
        write('Im Wald [finden] wir Pilze.'),
        write('Wir [wünschen] dir viel Glück.'),
      ],
    ],
  },
];
