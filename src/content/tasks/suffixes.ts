import {
  article,
  capitalise,
  keptE,
  king,
  lastSound,
  makesMan,
  makesMany,
  makesSmall,
  makesVerb,
  makesWoman,
  noCow,
  notDerived,
  origin,
  person,
  sameKing,
  shrink,
  split,
  strangeKing,
  suffix,
  unmask,
  write,
} from '../lessons/suffixes';
import { otherKing, otherStem } from '../lessons/stems';
import type { SetDraft } from '../types';

export default (): SetDraft[] => [
  {
    title: 'Klein mit -chen und -lein',
    rounds: [
      [
        shrink({ Bär: 'Bärchen', Fisch: 'Fischlein', Herz: 'Herzchen' }),
        shrink({ Stern: 'Sternchen', Stein: 'Steinchen', Ring: 'Ringlein' }),
        shrink({ Bett: 'Bettchen', Bein: 'Beinchen', Bild: 'Bildchen' }),
        shrink({
          Kleid: 'Kleidchen',
          Kind: 'Kindlein',
          Pferd: 'Pferdchen',
        }),
        split('Tierchen'),
        split('Schiffchen', 'ship'),
        split('Eselchen', 'donkey'),
        split('Tischlein'),
      ],
      [
        shrink({ Pilz: 'Pilzchen', Schiff: 'Schiffchen', Nest: 'Nestchen' }),
        shrink({ Esel: 'Eselchen', Eimer: 'Eimerchen', Igel: 'Igelchen' }),
        shrink({ Heft: 'Heftchen', Hemd: 'Hemdchen', Tier: 'Tierchen' }),
        shrink({
          Zwerg: 'Zwerglein',
          Zweig: 'Zweiglein',
          Licht: 'Lichtlein',
        }),
        split('Sternchen', 'star'),
        split('Schweinchen', 'pig'),
        split('Käferchen', 'beetle'),
        split('Kindlein', 'child'),
      ],
    ],
  },
  {
    title: 'Der König ändert sich',
    rounds: [
      [
        origin('das Mäuschen', 'die Maus', {
          'die Mauer': otherStem,
          'das Moos': otherKing,
        }),
        origin('das Körbchen', 'der Korb', {
          'der Kopf': otherStem,
          'der Körper': otherKing,
        }),
        origin('das Händchen', 'die Hand', {
          'der Hahn': otherStem,
          'der Hund': otherKing,
        }),
        origin('das Häschen', 'der Hase', {
          'der Hals': otherStem,
          'die Hose': otherKing,
        }),
        king(
          'Ein kleiner Fuß ist ein F[ü]ßchen.',
          { u: sameKing, i: strangeKing },
          'foot',
        ),
        king(
          'Ein kleiner Baum ist ein B[äu]mchen.',
          { au: sameKing, eu: notDerived },
          'deciduous-tree',
        ),
        king(
          'Eine kleine Blume ist ein Bl[üm]chen.',
          { um: sameKing, üme: keptE },
          'blossom',
        ),
        article('Im Korb schläft [das] Hündchen.', 'Hund', 'Hündchen'),
      ],
      [
        origin('das Bällchen', 'der Ball', {
          'der Bach': otherStem,
          'das Bild': otherKing,
        }),
        origin('das Schäfchen', 'das Schaf', {
          'der Schal': otherStem,
          'das Schiff': otherKing,
        }),
        origin('das Würmchen', 'der Wurm', {
          'die Wurst': otherStem,
          'der Würfel': otherKing,
        }),
        origin('das Näschen', 'die Nase', {
          'die Nadel': otherStem,
          'die Nuss': otherKing,
        }),
        king(
          'Ein kleiner Hut ist ein H[ü]tchen.',
          { u: sameKing, ö: strangeKing },
          'top-hat',
        ),
        king(
          'Ein kleines Haus ist ein H[äu]schen.',
          { au: sameKing, eu: notDerived },
          'house',
        ),
        king(
          'Eine kleine Katze ist ein K[ätz]chen.',
          { atz: sameKing, ätze: keptE },
          'cat',
        ),
        article('Am Teich quakt [das] Fröschlein.', 'Frosch', 'Fröschlein'),
      ],
    ],
  },
  {
    title: 'Personen mit -er und -in',
    rounds: [
      [
        person('Ben malt. Er ist ein [Maler].', {
          '>in': makesWoman,
          '|en': makesVerb,
        }),
        person('Ali spielt Fußball. Er ist ein guter [Spieler].', {
          '>in': makesWoman,
          '|en': makesVerb,
        }),
        person('Tim ist mein Freund. Ida ist meine [Freundin].', {
          '>er': makesMan,
          '|e': makesMany,
        }),
        person('Neben dem König sitzt die [Königin].', {
          '>er': makesMan,
          '|e': makesMany,
        }),
        person('Nora malt. Sie ist eine [Malerin].', { '>chen': makesSmall }),
        person('Mia reitet. Sie ist eine [Reiterin].', { '>lein': makesSmall }),
        capitalise('Der Maler malt ein Bild.'),
        capitalise('Meine Freundin winkt der Königin zu.'),
      ],
      [
        person('Emil taucht. Er ist ein [Taucher].', {
          '>in': makesWoman,
          '|en': makesVerb,
        }),
        person('Luka schwimmt. Er ist ein guter [Schwimmer].', {
          '>in': makesWoman,
          '|en': makesVerb,
        }),
        person('Er ist ein Held. Sie ist eine [Heldin].', {
          '>er': makesMan,
          '|en': makesMany,
        }),
        person('Papa ist Pilot. Mama ist [Pilotin].', {
          '>er': makesMan,
          '|en': makesMany,
        }),
        person('Lena turnt. Sie ist eine [Turnerin].', { '>chen': makesSmall }),
        person('Samira siegt. Sie ist die [Siegerin].', {
          '>lein': makesSmall,
        }),
        capitalise('Der Reiter reitet in den Wald.'),
        capitalise('Unsere Lehrerin lacht den Fahrer an.'),
      ],
    ],
  },
  {
    title: '-ig oder -lich?',
    rounds: [
      [
        suffix('Am Schuh klebt Sand. Er ist sand[ig].', 'lich', 'running-shoe'),
        suffix('Mia hat Glück. Sie ist glück[lich].', 'ig', 'four-leaf-clover'),
        suffix('In der Suppe ist viel Salz. Sie ist salz[ig].', 'lich', 'salt'),
        lastSound(
          'Unsere Nachbarin ist freundli[ch].',
          'g',
          'freundliche – freundlich',
        ),
        lastSound(
          'Ali traut sich viel. Er ist muti[g].',
          'ch',
          'mutige – mutig',
        ),
        lastSound(
          'Lena turnt viel. Sie ist sportli[ch].',
          'g',
          'sportliche – sportlich',
        ),
        unmask(
          {
            'mit Nachsilbe': ['Tierchen', 'Bärchen'],
            'ohne Nachsilbe': ['Kuchen', 'Knochen'],
          },
          { Kuchen: noCow },
        ),
        unmask({
          'mit Nachsilbe': ['saftig', 'eisig', 'Kindlein'],
          'ohne Nachsilbe': ['Zweig'],
        }),
      ],
      [
        suffix('Heute weht viel Wind. Es ist wind[ig].', 'lich', 'wind-face'),
        suffix('Im Pilz ist Gift. Er ist gift[ig].', 'lich', 'mushroom'),
        suffix('Der Hase hat Angst. Er ist ängst[lich].', 'ig', 'rabbit'),
        lastSound('Der Clown ist lusti[g].', 'ch', 'lustige – lustig'),
        lastSound(
          'Der Bus ist heute pünktli[ch].',
          'g',
          'pünktliche – pünktlich',
        ),
        lastSound(
          'Unser Hund ist ganz friedli[ch].',
          'g',
          'friedliche – friedlich',
        ),
        unmask({
          'mit Nachsilbe': ['Sternchen', 'Hütchen'],
          'ohne Nachsilbe': ['Drachen', 'Honig'],
        }),
        unmask({
          'mit Nachsilbe': ['mutig'],
          'ohne Nachsilbe': ['Teig', 'klein', 'allein'],
        }),
      ],
    ],
  },
  {
    title: 'Mit Nachsilben schreiben',
    rounds: [
      [
        write('Der [Maler] mischt die Farben.'),
        write('Auf dem Blatt sitzt ein [Tierchen].', 'lady-beetle'),
        write('Am Himmel blinkt ein [Sternchen].', 'star'),
        write('Wir pflanzen ein [Bäumchen].', 'deciduous-tree'),
        write('Nora ist meine [Freundin].'),
        write('Der Ritter ist sehr [mutig].'),
        write('Meine Füße sind ganz [sandig].', 'footprints'),
        write('Emil grüßt immer [freundlich].', 'waving-hand'),
      ],
      [
        write('Der [Reiter] sitzt auf dem Pferd.'),
        write('Im Schuh drückt ein [Steinchen].', 'rock'),
        write('Im Stall steht ein [Pferdchen].', 'horse'),
        write('Im Stroh piept ein [Mäuschen].', 'mouse'),
        write('Die [Königin] trägt eine Krone.'),
        write('Dein Witz ist [lustig].', 'face-with-tears-of-joy'),
        write('Am Meer ist es oft [windig].', 'wind-face'),
        write('Meine Oma ist sehr [sportlich].'),
      ],
    ],
  },
];
