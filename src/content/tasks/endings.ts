import {
  baseForm,
  build,
  fill,
  form,
  hissesTwice,
  noKing,
  otherPersonAfterHiss,
  otherPersonWithKing,
  persons,
  special,
  split,
  write,
} from '../lessons/endings';
import { otherKing, otherStem } from '../lessons/stems';
import type { SetDraft } from '../types';

export default (): SetDraft[] => [
  {
    title: 'Wer tut etwas?',
    rounds: [
      [
        persons({ ich: 'male', du: 'malst', wir: 'malen' }),
        persons({ ich: 'rufe', du: 'rufst', er: 'ruft' }),
        persons({ du: 'kochst', er: 'kocht', wir: 'kochen' }),
        persons({ ich: 'singe', du: 'singst', er: 'singt', wir: 'singen' }),
        form('Ich [gehe] in die Schule.', ['geht', 'gehen'], 'school'),
        form('Du [baust] ein Haus.', ['baut', 'bauen'], 'house'),
        form('Der Hund [bellt] laut.', ['bellst', 'bellen'], 'dog'),
        form(
          'Wir [turnen] in der Halle.',
          ['turnst', 'turnt'],
          'person-cartwheeling',
        ),
      ],
      [
        persons({ ich: 'hole', du: 'holst', wir: 'holen' }),
        persons({ ich: 'sage', du: 'sagst', er: 'sagt' }),
        persons({ du: 'suchst', er: 'sucht', wir: 'suchen' }),
        persons({ ich: 'trinke', du: 'trinkst', er: 'trinkt', wir: 'trinken' }),
        form('Ich [kaufe] ein Eis.', ['kauft', 'kaufen'], 'soft-ice-cream'),
        form('Wir [lernen] ein Lied.', ['lernst', 'lernt'], 'musical-notes'),
        form('Du [fragst] die Lehrerin.', ['fragt', 'fragen'], 'woman-teacher'),
        form('Die Sonne [scheint] hell.', ['scheinst', 'scheinen'], 'sun'),
      ],
    ],
  },
  {
    title: 'Endungen anhängen',
    rounds: [
      [
        build('Ich [hole] den Ball.', ['|st', '|t'], 'soccer-ball'),
        build('Du [malst] eine Blume.', ['|e', '|t'], 'blossom'),
        build('Opa [kauft] ein Brot.', ['|st', '|en'], 'bread'),
        build('Wir [singen] ein Lied.', ['|e', '|t'], 'musical-notes'),
        build('Der Frosch [hüpft] ins Wasser.', ['|st', '|en'], 'frog'),
        build('Jetzt [suche] ich meine Brille.', ['|t', '|en'], 'glasses'),
        build('Heute [bauen] wir eine Burg.', ['|e', '|t'], 'castle'),
        build('Was [trinkst] du gern?', ['|t', '|en'], 'cup-with-straw'),
      ],
      [
        build('Ich [rufe] die Katze.', ['|st', '|t'], 'cat'),
        build('Das Baby [weint] laut.', ['|st', '|en']),
        build('Du [machst] Musik.', ['|e', '|t'], 'guitar'),
        build('Wir [kochen] Nudeln.', ['|e', '|t'], 'spaghetti'),
        build('Jetzt [packe] ich den Koffer.', ['|t', '|en'], 'luggage'),
        build('Die Biene [fliegt] zur Blume.', ['|st', '|en'], 'honeybee'),
        build('Wo [wohnst] du?', ['|t', '|en'], 'house-with-garden'),
        build('Morgen [gehen] wir in den Zirkus.', ['|e', '|t'], 'circus-tent'),
      ],
    ],
  },
  {
    title: 'Endungen finden',
    rounds: [
      [
        split('Wir [spielen] im Garten.'),
        split('Du [lachst] über den Witz.'),
        split('Papa [ruft] uns zum Essen.'),
        split('Ich [trinke] Tee.'),
        fill('Oma koch[t] Suppe.', ['st', 'en'], 'pot-of-food'),
        fill('Ich kleb[e] ein Bild ins Heft.', ['t', 'en']),
        fill('Du spring[st] ins Wasser.', ['t', 'en'], 'water-wave'),
        fill('Die Kinder wink[en] am Fenster.', ['e', 't'], 'waving-hand'),
      ],
      [
        split('Wir [suchen] den Schatz.'),
        split('Du [lernst] ein Gedicht.'),
        split('Samira [baut] einen Turm.'),
        split('Ich [frage] meinen Opa.'),
        fill('Emil trink[t] Milch.', ['st', 'en'], 'glass-of-milk'),
        fill('Du bring[st] mir ein Buch.', ['t', 'en'], 'closed-book'),
        fill('Ich putz[e] meine Zähne.', ['t', 'en'], 'toothbrush'),
        fill('Die Enten schwimm[en] im Teich.', ['e', 't'], 'duck'),
      ],
    ],
  },
  {
    title: 'Besondere Verben',
    rounds: [
      [
        special(
          'Ida bad[et] in der Wanne.',
          'baden',
          { t: noKing, est: otherPersonWithKing },
          'bathtub',
        ),
        special(
          'Du red[est] sehr leise.',
          'reden',
          { st: noKing, et: otherPersonWithKing },
          'speaking-head',
        ),
        special(
          'Du tanz[t] zur Musik.',
          'tanzen',
          { st: hissesTwice, en: otherPersonAfterHiss },
          'woman-dancing',
        ),
        special('Wie heiß[t] du?', 'heißen', {
          st: hissesTwice,
          e: otherPersonAfterHiss,
        }),
        baseForm('er schläft', 'schlafen', {
          schleifen: otherKing,
          schlagen: otherStem,
        }),
        baseForm('er fährt', 'fahren', {
          fehlen: otherKing,
          fallen: otherStem,
        }),
        baseForm('sie läuft', 'laufen', {
          leuchten: otherKing,
          lauschen: otherStem,
        }),
        baseForm('du trägst', 'tragen', {
          treten: otherKing,
          traben: otherStem,
        }),
      ],
      [
        special(
          'Ben reit[et] auf dem Pferd.',
          'reiten',
          { t: noKing, est: otherPersonWithKing },
          'horse',
        ),
        special(
          'Du sitz[t] auf dem Sofa.',
          'sitzen',
          { st: hissesTwice, en: otherPersonAfterHiss },
          'couch-and-lamp',
        ),
        special(
          'Du find[est] den Schlüssel.',
          'finden',
          { st: noKing, et: otherPersonWithKing },
          'key',
        ),
        special(
          'Wohin reis[t] du?',
          'reisen',
          { st: hissesTwice, e: otherPersonAfterHiss },
          'luggage',
        ),
        baseForm('er fängt', 'fangen', {
          finden: otherKing,
          fassen: otherStem,
        }),
        baseForm('sie wäscht', 'waschen', {
          wischen: otherKing,
          wachsen: otherStem,
        }),
        baseForm('es fällt', 'fallen', {
          füllen: otherKing,
          falten: otherStem,
        }),
        baseForm('du gräbst', 'graben', {
          greifen: otherKing,
          grasen: otherStem,
        }),
      ],
    ],
  },
  {
    title: 'Verben schreiben',
    rounds: [
      [
        write('Lena [malt] ein Bild.', 'framed-picture'),
        write('Ich [lache] über den Clown.', 'clown-face'),
        write('Wir [rufen] den Hund.', 'dog'),
        write('Du [sagst] ein Gedicht auf.'),
        write('Der Bus [kommt] gleich.', 'bus'),
        write('Tim [schreibt] einen Brief.', 'envelope'),
        write('Die Ente [badet] im Teich.', 'duck'),
        write('Nora [fährt] mit dem Roller.', 'kick-scooter'),
      ],
      [
        write('Luka [holt] den Besen.', 'broom'),
        write('Ich [suche] meinen Schuh.', 'mans-shoe'),
        write('Wir [malen] mit dem Pinsel.', 'paintbrush'),
        write('Du [legst] das Buch weg.', 'closed-book'),
        write('Der Hase [rennt] über das Feld.', 'rabbit'),
        write('Mia [bleibt] heute im Bett.', 'bed'),
        write('Opa [redet] am Telefon.', 'telephone'),
        write('Die Katze [schläft] im Korb.', 'cat'),
      ],
    ],
  },
];
