import {
  changedKing,
  families,
  fill,
  hiddenRelative,
  oneFamily,
  oneRhymes,
  oneStartsAlike,
  relative,
  rhyme,
  sameStart,
  sameTopic,
  similarFamilies,
  stemFirst,
  stemInside,
  synonym,
  write,
} from '../lessons/stems';
import type { SetDraft } from '../types';

export default (): SetDraft[] => [
  {
    title: 'Wortfamilien',
    rounds: [
      [
        families({
          spiel: ['spielen', 'Spieler'],
          koch: ['kochen', 'Kochtopf'],
        }),
        families({ mal: ['malen', 'Maler', 'anmalen'], bau: ['Baustein'] }),
        families({
          kauf: ['Einkauf'],
          schlaf: ['schlafen', 'Schlafsack', 'einschlafen'],
        }),
        families({
          fahr: ['Fahrrad', 'abfahren'],
          lauf: ['Laufrad', 'verlaufen'],
        }),
        relative('spielen', 'der Spieler', {
          'der Spiegel': sameStart,
          'die Puppe': sameTopic,
        }),
        relative('der Maler', 'malen', {
          machen: sameStart,
          'der Pinsel': sameTopic,
        }),
        relative('baden', 'das Bad', {
          'der Bagger': sameStart,
          'die Wanne': sameTopic,
        }),
        relative('der Freund', 'freundlich', {
          fressen: sameStart,
          'der Nachbar': sameTopic,
        }),
      ],
      [
        families({
          wohn: ['wohnen', 'Wohnung'],
          turn: ['turnen', 'Turnschuh'],
        }),
        families({
          ruf: ['anrufen'],
          schreib: ['schreiben', 'Schreibheft', 'abschreiben'],
        }),
        families({
          sing: ['singen', 'Singvogel', 'vorsingen'],
          tanz: ['vortanzen'],
        }),
        families({
          schwimm: ['Schwimmer', 'Schwimmbad'],
          tauch: ['Taucher', 'auftauchen'],
        }),
        relative('reiten', 'der Reiter', {
          'der Reifen': sameStart,
          'das Pferd': sameTopic,
        }),
        relative('der Koch', 'kochen', {
          'der Koffer': sameStart,
          braten: sameTopic,
        }),
        relative('tanzen', 'der Tanz', {
          'die Tante': sameStart,
          'die Musik': sameTopic,
        }),
        relative('der Wind', 'windig', {
          winzig: sameStart,
          'die Wolke': sameTopic,
        }),
      ],
    ],
  },
  {
    title: 'Der Stamm steht vorn',
    rounds: [
      [
        stemFirst('spielen', 'du spielst'),
        stemFirst('Spieler', 'Spielplatz'),
        stemFirst('malen', 'du malst'),
        stemFirst('Maler', 'Malbuch'),
        stemFirst('kaufst', 'wir kaufen'),
        stemFirst('Freundin', 'freundlich'),
        stemFirst('wohne', 'du wohnst'),
        stemFirst('Wohnung', 'Wohnzimmer'),
      ],
      [
        stemFirst('tauchen', 'du tauchst'),
        stemFirst('Taucher', 'Tauchboot'),
        stemFirst('fahren', 'Fahrrad'),
        stemFirst('Fahrer', 'Fahrkarte'),
        stemFirst('rufst', 'wir rufen'),
        stemFirst('Heldin', 'Helden'),
        stemFirst('heize', 'du heizt'),
        stemFirst('Heizung', 'Heizkörper'),
      ],
    ],
  },
  {
    title: 'Der Stamm in der Mitte',
    rounds: [
      [
        stemInside('anmalen', 'du malst'),
        stemInside('verkaufen', 'du kaufst'),
        stemInside('mitmachen', 'du machst'),
        stemInside('aussuchen', 'du suchst'),
        stemInside('Mitspieler', 'du spielst'),
        stemInside('Bewohner', 'du wohnst'),
        similarFamilies({
          steck: ['Stecker', 'einstecken', 'anstecken'],
          stell: ['aufstellen'],
        }),
        oneFamily(
          {
            'Familie lauf': ['verlaufen', 'Läufer'],
            'andere Familie': ['verkaufen', 'Laub'],
          },
          { Läufer: changedKing, verkaufen: oneRhymes, Laub: oneStartsAlike },
        ),
      ],
      [
        stemInside('abholen', 'du holst'),
        stemInside('vorturnen', 'du turnst'),
        stemInside('aufbauen', 'du baust'),
        stemInside('bezahlen', 'du zahlst'),
        stemInside('Zuhörer', 'du hörst'),
        stemInside('Anrufer', 'du rufst'),
        similarFamilies({
          park: ['einparken'],
          pack: ['einpacken', 'auspacken', 'Verpackung'],
        }),
        oneFamily(
          {
            'Familie kauf': ['einkaufen', 'Verkäufer'],
            'andere Familie': ['kauen', 'Haufen'],
          },
          { Verkäufer: changedKing, kauen: oneStartsAlike, Haufen: oneRhymes },
        ),
      ],
    ],
  },
  {
    title: 'Verwandt oder nicht?',
    rounds: [
      [
        hiddenRelative('springen', 'abspringen', {
          singen: rhyme,
          hüpfen: synonym,
        }),
        hiddenRelative('laufen', 'der Läufer', {
          kaufen: rhyme,
          rennen: synonym,
          'die Läuse': sameStart,
        }),
        hiddenRelative('der Traum', 'träumen', {
          'der Baum': rhyme,
          'die Träne': sameStart,
        }),
        hiddenRelative('der Bäcker', 'backen', {
          'der Wecker': rhyme,
          kneten: sameTopic,
        }),
        hiddenRelative('die Zahl', 'zählen', {
          'die Zähne': sameStart,
          rechnen: sameTopic,
        }),
        hiddenRelative('kalt', 'die Kälte', {
          alt: rhyme,
          'die Kälber': sameStart,
        }),
        hiddenRelative('der Räuber', 'rauben', {
          'der Dieb': synonym,
          räumen: sameStart,
        }),
        hiddenRelative('waschen', 'die Wäsche', {
          'die Taschen': rhyme,
          spülen: synonym,
        }),
      ],
      [
        hiddenRelative('sprechen', 'der Sprecher', {
          stechen: rhyme,
          reden: synonym,
        }),
        hiddenRelative('kaufen', 'der Käufer', {
          'der Haufen': rhyme,
          'der Käfer': sameStart,
        }),
        hiddenRelative('der Schaum', 'schäumen', {
          'der Raum': rhyme,
          schälen: sameStart,
        }),
        hiddenRelative('der Jäger', 'jagen', {
          'der Träger': rhyme,
          schleichen: sameTopic,
        }),
        hiddenRelative('der Kamm', 'kämmen', {
          'das Lamm': rhyme,
          bürsten: sameTopic,
        }),
        hiddenRelative('warm', 'die Wärme', {
          'die Wände': sameStart,
          heiß: synonym,
        }),
        hiddenRelative('der Fänger', 'fangen', {
          'der Sänger': rhyme,
          färben: sameStart,
        }),
        hiddenRelative('tanzen', 'der Tänzer', {
          'die Pflanzen': rhyme,
          tanken: sameStart,
        }),
      ],
    ],
  },
  {
    title: 'Den Stamm schreiben',
    rounds: [
      [
        fill('Darf ich mit[spiel]en?', 'Spieler'),
        fill('Der [Fahr]er hält an der Ampel.', 'fahren'),
        fill('Unsere [Wohn]ung ist hell.', 'wohnen'),
        fill('Wir müssen das Eis be[zahl]en.', 'du zahlst'),
        write('Das [Rennauto] ist schnell.', 'rennen'),
        write('Ali ist ein guter [Schwimmer].', 'schwimmen'),
        write('Der Zug soll gleich [abfahren].', 'Fahrrad'),
        write('Unsere [Lehrerin] liest vor.', 'Lehrer'),
      ],
      [
        fill('Ich will das Bild aus[mal]en.', 'Maler'),
        fill('Mama holt den [Bohr]er.', 'bohren'),
        fill('Die [Heiz]ung ist warm.', 'heizen'),
        fill('Du musst die Suppe um[rühr]en.', 'du rührst'),
        write('Ein [Rollschuh] hat vier Räder.', 'rollen'),
        write('Der [Stecker] ist kaputt.', 'stecken'),
        write('Wir wollen das Zelt [aufstellen].', 'du stellst'),
        write('Die [Fahrerin] lenkt den Bus.', 'Fahrer'),
      ],
    ],
  },
];
