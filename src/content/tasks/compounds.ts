import {
  article,
  build,
  countNouns,
  fill,
  firstNoun,
  lastNoun,
  link,
  name,
  noPapa,
  noSand,
  riddle,
  split,
  whichIsIt,
  write,
} from '../lessons/compounds';
import type { SetDraft } from '../types';

export default (): SetDraft[] => [
  {
    title: 'Ein Nomen oder zwei?',
    rounds: [
      [
        countNouns({
          'ein Nomen': ['Banane', 'Tomate'],
          'zwei Nomen': ['Fußball', 'Haustür'],
        }),
        countNouns({
          'ein Nomen': ['Elefant'],
          'zwei Nomen': ['Eisbär', 'Handschuh', 'Teekanne'],
        }),
        countNouns({
          'ein Nomen': ['Krokodil', 'Rakete', 'Schlüssel'],
          'zwei Nomen': ['Sanduhr'],
        }),
        countNouns(
          {
            'ein Nomen': ['Papagei', 'Kartoffel'],
            'zwei Nomen': ['Zahnbürste', 'Motorrad'],
          },
          { Papagei: noPapa },
        ),
        name('Ein Mann aus Schnee ist ein [Schneemann].', {
          Schneeball: lastNoun,
          Sandmann: firstNoun,
        }),
        name('Ein Schirm gegen Regen ist ein [Regenschirm].', {
          Regenmantel: lastNoun,
          Sonnenschirm: firstNoun,
        }),
        name('Ein Korb für Papier ist ein [Papierkorb].', {
          Papierhut: lastNoun,
          Wäschekorb: firstNoun,
        }),
        name('Ein Tuch für den Hals ist ein [Halstuch].', {
          Halsband: lastNoun,
          Handtuch: firstNoun,
        }),
      ],
      [
        countNouns({
          'ein Nomen': ['Zitrone', 'Trompete'],
          'zwei Nomen': ['Schneemann', 'Zahnrad'],
        }),
        countNouns({
          'ein Nomen': ['Gitarre', 'Schlitten', 'Melone'],
          'zwei Nomen': ['Eiswürfel'],
        }),
        countNouns({
          'ein Nomen': ['Mandarine'],
          'zwei Nomen': ['Federball', 'Regenbogen', 'Handtasche'],
        }),
        countNouns(
          {
            'ein Nomen': ['Sandale', 'Schnecke'],
            'zwei Nomen': ['Teddybär', 'Honigtopf'],
          },
          { Sandale: noSand },
        ),
        name('Ein Boot mit Motor ist ein [Motorboot].', {
          Motorrad: lastNoun,
          Segelboot: firstNoun,
        }),
        name('Ein Zelt für den Zirkus ist ein [Zirkuszelt].', {
          Zirkuspferd: lastNoun,
          Gartenzelt: firstNoun,
        }),
        name('Ein Stall für die Kuh ist ein [Kuhstall].', {
          Kuhfell: lastNoun,
          Schafstall: firstNoun,
        }),
        name('Ein Ring für das Ohr ist ein [Ohrring].', {
          Ohrloch: lastNoun,
          Fingerring: firstNoun,
        }),
      ],
    ],
  },
  {
    title: 'Nomen bauen',
    rounds: [
      [
        build('Sandburg', 'eine Burg aus Sand', 'Eimer'),
        build('Schneeball', 'ein Ball aus Schnee', 'Mann'),
        build('Käsebrot', 'ein Brot mit Käse', 'Butter'),
        build('Apfelsaft', 'ein Saft, der nach Apfel schmeckt', 'Baum', {
          Saftapfel: whichIsIt('ein Apfel oder ein Saft'),
        }),
        build('Vogelnest', 'ein Nest für einen Vogel', 'Ei', {
          Nestvogel: whichIsIt('ein Nest oder ein Vogel'),
        }),
        build('Obstsalat', 'ein Salat aus Obst', 'Korb'),
        build('Teetasse', 'Tee trinkst du aus dieser Tasse.', 'Kanne'),
        build('Baumhaus', 'Dieses Haus ist oben im Baum.', 'Dach', {
          Hausbaum: whichIsIt('ein Haus oder ein Baum'),
        }),
      ],
      [
        build('Teekanne', 'eine Kanne für Tee', 'Löffel'),
        build('Holzbank', 'eine Bank aus Holz', 'Tisch'),
        build('Obstkuchen', 'ein Kuchen mit Obst', 'Gabel'),
        build('Gartenzaun', 'ein Zaun um einen Garten', 'Tür', {
          Zaungarten: whichIsIt('ein Garten oder ein Zaun'),
        }),
        build('Papierschiff', 'ein Schiff aus Papier', 'Hut'),
        build('Gemüsesuppe', 'eine Suppe aus Gemüse', 'Teller'),
        build('Regenwolke', 'Regen fällt aus dieser Wolke.', 'Wurm'),
        build('Wanduhr', 'Diese Uhr hängt an der Wand.', 'Turm', {
          Uhrwand: whichIsIt('eine Uhr oder eine Wand'),
        }),
      ],
    ],
  },
  {
    title: 'Zerlegen und Artikel finden',
    rounds: [
      [
        split('Eisbär'),
        split('Regenwurm'),
        split('Winterjacke'),
        split('Laubbaum'),
        article('Haus', 'Tür'),
        article('Vogel', 'Nest'),
        article('Sand', 'Burg'),
        article('Obst', 'Salat'),
      ],
      [
        split('Fußball'),
        split('Regenschirm'),
        split('Wassereimer'),
        split('Stuhllehne'),
        article('Hand', 'Schuh'),
        article('Garten', 'Tor'),
        article('Butter', 'Brot'),
        article('Zahn', 'Bürste'),
      ],
    ],
  },
  {
    title: 'Reihenfolge und Fuge',
    rounds: [
      [
        riddle(
          'Was kannst du trinken?',
          'die Kuhmilch',
          'die Milchkuh',
          'etwas zum Trinken',
        ),
        riddle(
          'Was hat ein Dach und eine Tür?',
          'das Gartenhaus',
          'der Hausgarten',
          'etwas mit Wänden',
        ),
        riddle(
          'Was ist ein Teil deiner Hand?',
          'der Ringfinger',
          'der Fingerring',
          'keinen Schmuck',
        ),
        riddle(
          'Was hat Bäume und einen Zaun?',
          'der Obstgarten',
          'das Gartenobst',
          'nichts zum Essen',
        ),
        link('Sonnenblume', 'eine Blume, so gelb wie die Sonne', '~s'),
        link('Hundehütte', 'eine Hütte für den Hund', '~er'),
        link('Taschenlampe', 'eine Lampe für die Tasche', '~s'),
        link('Geburtstag', 'der Tag deiner Geburt', '~e'),
      ],
      [
        riddle(
          'Was summt und fliegt?',
          'die Honigbiene',
          'der Bienenhonig',
          'ein Tier',
        ),
        riddle(
          'Was hat Blätter und blüht?',
          'die Topfblume',
          'der Blumentopf',
          'eine Pflanze',
        ),
        riddle(
          'Was fährt auf dem Wasser?',
          'das Hausboot',
          'das Bootshaus',
          'ein Fahrzeug',
        ),
        riddle(
          'Was wird mit dem Löffel gegessen?',
          'der Milchreis',
          'die Reismilch',
          'kein Getränk',
        ),
        link('Blumenvase', 'eine Vase für eine Blume', '~s'),
        link('Pferdestall', 'ein Stall für das Pferd', '~er'),
        link('Kinderzimmer', 'ein Zimmer für ein Kind', '~e'),
        link('Königskrone', 'eine Krone für den König', '~e'),
      ],
    ],
  },
  {
    title: 'Lange Nomen schreiben',
    rounds: [
      [
        fill('Mein Han[d]schuh ist nass.', 't', 'Hände – Handschuh'),
        fill('Der Bro[t]korb ist leer.', 'd', 'Brote – Brotkorb'),
        fill('Auf dem Wal[d]weg liegt ein Ast.', 't', 'Wälder – Waldweg'),
        write('Unsere [Haustür] ist braun.'),
        write('Mia trinkt gern [Apfelsaft].'),
        write('Mein [Handtuch] ist weich.'),
        write('Das [Windrad] dreht sich schnell.'),
        write('Die [Sonnenblume] blüht gelb.'),
      ],
      [
        fill('Wir schlafen auf dem Zel[t]platz.', 'd', 'Zelte – Zeltplatz'),
        fill('Mein Saf[t]glas ist voll.', 'd', 'Säfte – Saftglas'),
        fill('Die Win[d]mühle ist schon alt.', 't', 'Winde – Windmühle'),
        write('Der [Regenwurm] lebt in der Erde.'),
        write('Im [Vogelnest] liegen Eier.'),
        write('Das Reh steht am [Waldrand].'),
        write('Der Wecker steht auf dem [Nachttisch].'),
        write('Der [Blumentopf] steht am Fenster.'),
      ],
    ],
  },
];
