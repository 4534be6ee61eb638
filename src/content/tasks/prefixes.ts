import {
  build,
  fill,
  notUndone,
  opposites,
  sense,
  split,
  spot,
  unmask,
  write,
} from '../lessons/prefixes';
import type { SetDraft } from '../types';

export default (): SetDraft[] => [
  {
    title: 'Vorsilben entdecken',
    rounds: [
      [
        split('ausmalen'),
        split('vorlesen'),
        split('aufräumen'),
        split('anziehen'),
        split('mitspielen'),
        split('verstecken'),
        spot({
          'mit Vorsilbe': ['abholen', 'mitmachen'],
          'ohne Vorsilbe': ['schwimmen', 'trinken'],
        }),
        spot({
          'mit Vorsilbe': ['zumachen'],
          'ohne Vorsilbe': ['wünschen', 'klettern', 'zeichnen'],
        }),
      ],
      [
        split('anrufen'),
        split('zuhören'),
        split('aufstehen'),
        split('abwaschen'),
        split('einschlafen'),
        split('bemalen'),
        spot({
          'mit Vorsilbe': ['abgeben', 'vorsingen'],
          'ohne Vorsilbe': ['schlafen', 'tanzen'],
        }),
        spot({
          'mit Vorsilbe': ['aufbauen', 'ansehen', 'einkaufen'],
          'ohne Vorsilbe': ['schaukeln'],
        }),
      ],
    ],
  },
  {
    title: 'Neue Verben bauen',
    rounds: [
      [
        build(
          'Es regnet herein. Ich muss das Fenster [zumachen].',
          ['auf<'],
          'window',
        ),
        build(
          'Ich hole das Telefon und will Oma [anrufen].',
          ['auf<'],
          'telephone',
        ),
        build(
          'Der Kühlschrank ist leer. Wir müssen [einkaufen].',
          ['ver<', 'ab<'],
          'shopping-cart',
        ),
        build(
          'Der Wecker klingelt. Ali muss [aufstehen].',
          ['ver<', 'be<'],
          'alarm-clock',
        ),
        build(
          'Es ist zu dunkel. Ich will das Licht [einschalten].',
          ['aus<', 'ab<'],
          'light-bulb',
        ),
        opposites({
          einpacken: 'auspacken',
          aufmachen: 'zumachen',
          anziehen: 'ausziehen',
        }),
        opposites({
          aufdrehen: 'zudrehen',
          aufbauen: 'abbauen',
          einatmen: 'ausatmen',
        }),
        opposites(
          {
            anmachen: 'ausmachen',
            zumachen: 'aufmachen',
            einräumen: 'ausräumen',
          },
          { anmachen: notUndone, zumachen: notUndone },
        ),
      ],
      [
        build(
          'Opa will herein. Ich muss ihm die Tür [aufmachen].',
          ['zu<'],
          'door',
        ),
        build(
          'Was ist wohl im Geschenk? Ich will es [auspacken].',
          ['ein<'],
          'wrapped-gift',
        ),
        build(
          'Das Baby ist müde und soll jetzt [einschlafen].',
          ['ver<'],
          'baby',
        ),
        build(
          'Mein Stift liegt am Boden. Ich muss ihn [aufheben].',
          ['aus<', 'be<'],
          'pencil',
        ),
        build('Der Tisch ist schmutzig. Tim soll ihn [abwischen].', ['er<']),
        opposites({
          einrollen: 'ausrollen',
          aufklappen: 'zuklappen',
          anmelden: 'abmelden',
        }),
        opposites({
          zudecken: 'aufdecken',
          einparken: 'ausparken',
          aufladen: 'abladen',
        }),
        opposites(
          {
            einsteigen: 'aussteigen',
            aufsteigen: 'absteigen',
            eingraben: 'ausgraben',
          },
          { einsteigen: notUndone, aufsteigen: notUndone },
        ),
      ],
    ],
  },
  {
    title: 'Welches Verb passt?',
    rounds: [
      [
        sense(
          'Die Fahrt ist zu Ende. Alle müssen [aussteigen].',
          ['einsteigen', 'aufsteigen'],
          'bus',
        ),
        sense(
          'Ich friere und will einen Mantel [anziehen].',
          ['ausziehen', 'einziehen'],
          'coat',
        ),
        sense(
          'Opa soll mir ein Märchen [vorlesen].',
          ['nachlesen', 'auflesen'],
          'open-book',
        ),
        sense(
          'Alles liegt herum. Lena muss ihr Zimmer [aufräumen].',
          ['abräumen', 'wegräumen'],
          'teddy-bear',
        ),
        sense(
          'Ich erzähle etwas. Du sollst mir [zuhören].',
          ['aufhören', 'verhören'],
          'ear',
        ),
        sense(
          'Ben darf die Kerzen auf der Torte [ausblasen].',
          ['aufblasen', 'einblasen'],
          'birthday-cake',
        ),
        sense(
          'An der Kasse müssen wir das Brot [bezahlen].',
          ['einzahlen', 'auszahlen'],
          'bread',
        ),
        sense(
          'Ohne Karte kann man sich im Wald [verlaufen].',
          ['vorlaufen', 'weglaufen'],
          'evergreen-tree',
        ),
      ],
      [
        sense(
          'Vor dem Baden muss ich die Socken [ausziehen].',
          ['anziehen', 'einziehen'],
          'socks',
        ),
        sense(
          'Wir wollen mitfahren und müssen schnell [einsteigen].',
          ['aussteigen', 'absteigen'],
          'train',
        ),
        sense(
          'Papa will mich von der Schule [abholen].',
          ['aufholen', 'erholen'],
          'school',
        ),
        sense(
          'Oma ist krank. Wir wollen sie [besuchen].',
          ['versuchen', 'aussuchen'],
          'old-woman',
        ),
        sense(
          'Ihr spielt Fangen. Darf ich [mitspielen]?',
          ['abspielen', 'verspielen'],
          'person-running',
        ),
        sense(
          'Im Ballon ist keine Luft. Nora will ihn [aufpusten].',
          ['auspusten', 'umpusten'],
          'balloon',
        ),
        sense(
          'Ich will dich zu meiner Feier [einladen].',
          ['aufladen', 'abladen'],
          'party-popper',
        ),
        sense(
          'Die Ampel ist rot. Das Auto muss [anhalten].',
          ['behalten', 'abhalten'],
          'vertical-traffic-light',
        ),
      ],
    ],
  },
  {
    title: 'Genau hinschauen',
    rounds: [
      [
        fill('Ich will mich im Schrank [ver]stecken.', 'vor'),
        fill('Mia will uns ein Lied [vor]singen.', 'ver', 'microphone'),
        fill(
          'Luka soll uns eine Übung [vor]turnen.',
          'ver',
          'man-cartwheeling',
        ),
        fill(
          'Die Ärztin muss die Wunde [ver]binden.',
          'vor',
          'woman-health-worker',
        ),
        unmask({
          'mit Vorsilbe': ['besuchen', 'Anruf'],
          'ohne Vorsilbe': ['Besen', 'angeln'],
        }),
        unmask({
          'mit Vorsilbe': ['anmalen'],
          'ohne Vorsilbe': ['Anker', 'betteln', 'Becher'],
        }),
        unmask({
          'mit Vorsilbe': ['Abflug', 'abgeben', 'zudecken'],
          'ohne Vorsilbe': ['Zucker'],
        }),
        unmask({
          'mit Vorsilbe': ['erraten', 'Zuhörer'],
          'ohne Vorsilbe': ['Erde', 'zupfen'],
        }),
      ],
      [
        fill('Ida will uns auf der Flöte etwas [vor]spielen.', 'ver', 'flute'),
        fill(
          'Stell den Wecker, sonst wirst du [ver]schlafen.',
          'vor',
          'alarm-clock',
        ),
        fill(
          'Bei langen Wörtern kann man sich [ver]schreiben.',
          'vor',
          'writing-hand',
        ),
        fill('Ich will dir meinen Freund [vor]stellen.', 'ver', 'boy'),
        unmask({
          'mit Vorsilbe': ['bemalen', 'Anlauf'],
          'ohne Vorsilbe': ['Ananas', 'bellen'],
        }),
        unmask({
          'mit Vorsilbe': ['Abfahrt', 'bezahlen', 'anrufen'],
          'ohne Vorsilbe': ['Abenteuer'],
        }),
        unmask({
          'mit Vorsilbe': ['zusehen'],
          'ohne Vorsilbe': ['Zunge', 'zucken', 'Benzin'],
        }),
        unmask({
          'mit Vorsilbe': ['erfinden', 'Einkauf'],
          'ohne Vorsilbe': ['ernten', 'Erbse'],
        }),
      ],
    ],
  },
  {
    title: 'Mit Vorsilben schreiben',
    rounds: [
      [
        write('Wir wollen die Eier [anmalen].', 'paintbrush'),
        write('Papa muss noch [einkaufen].', 'shopping-cart'),
        write('Kannst du mir etwas [vorlesen]?', 'open-book'),
        write('Emil will sein Rad [verkaufen].', 'bicycle'),
        write('Ich soll ein Paket [abholen].', 'package'),
        write('Im Nebel kann man sich [verlaufen].', 'fog'),
        write('Wir müssen das Zelt [abbauen].', 'tent'),
        write('Im Sommer wollen wir [verreisen].', 'luggage'),
      ],
      [
        write('Du kannst mich morgen [anrufen].', 'telephone'),
        write('Samira will das Bild [ausmalen].', 'crayon'),
        write('Ich will dir etwas [vorsingen].', 'microphone'),
        write('Du musst es noch einmal [versuchen].'),
        write('Ben muss das Buch [abgeben].', 'closed-book'),
        write('Ida will den Teddy [verschenken].', 'teddy-bear'),
        write('Du darfst dir ein Eis [aussuchen].', 'soft-ice-cream'),
        write('Jeder kann sich mal [verrechnen].', 'abacus'),
      ],
    ],
  },
];
