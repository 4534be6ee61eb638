import { remember, say } from '../lines';
import { baskets, story, words } from '../stage/scenes';

export default {
  nouns: [
    say(
      '^Menschen, ^Tiere, ^Pflanzen und ^Dinge haben Namen.',
      story('@child'),
      story('@child @dog'),
      story('@child @dog', '@tulip'),
      story('@child @dog', '@tulip @soccer-ball'),
    ),
    say(
      'Diese Wörter heißen ^Nomen oder Namenwörter.',
      story('@child @dog @tulip @soccer-ball', 'Nomen'),
    ),
    say(
      '^Ein Hund ist ein Tier. ^„Hund“ ist also ein Nomen.',
      words('@dog'),
      words('@dog', '[H]und'),
    ),
    say('Darum beginnt es mit einem ^großen H.', words('@dog', '(H)und')),
    say(
      '^Ein Ball ist ein Ding. Auch dieses Nomen schreibst du ^groß.',
      words('@soccer-ball', '[B]all'),
      words('@soccer-ball', '(B)all'),
    ),
    say(
      'Genauso ist es bei ^„Kind“ und ^„Tulpe“.',
      words('@child (K)ind'),
      words('@child (K)ind', '@tulip (T)ulpe'),
    ),
    remember(
      'Wörter für Menschen, Tiere, ^Pflanzen und Dinge sind Nomen. Du schreibst sie ^groß.',
      'Oma@old-woman Katze@cat',
      'Rose@rose Bett@bed',
      '(R)ose@rose (B)ett@bed',
    ),
  ],

  articles: [
    say(
      '^Nomen haben Begleiter: ^der, ^die oder ^das. Sie heißen Artikel.',
      story('@handshake'),
      story('@handshake', '#der'),
      story('@handshake', '#der #die'),
      story('@handshake', '#der #die #das'),
    ),
    say(
      '^Welcher Artikel passt zu „Mond“?\nEs heißt: ^der Mond.',
      baskets({ der: [], die: [], das: [] }, '@crescent-moon Mond'),
      baskets({ der: ['Mond'], die: [], das: [] }),
    ),
    say(
      '^Und zu „Haus“?\nEs heißt: ^das Haus.',
      baskets({ der: ['Mond'], die: [], das: [] }, '@house Haus'),
      baskets({ der: ['Mond'], die: [], das: ['Haus'] }),
    ),
    say(
      '^Und zu „Ente“?\nEs heißt: ^die Ente.',
      baskets({ der: ['Mond'], die: [], das: ['Haus'] }, '@duck Ente'),
      baskets({ der: ['Mond'], die: ['Ente'], das: ['Haus'] }),
    ),
    say(
      '^Auch „ein“ und „eine“ sind Artikel: ^ein Haus, ^eine Ente.',
      words('@house [ein] Haus', '@duck [eine] Ente'),
      words('@house (ein) Haus', '@duck [eine] Ente'),
      words('@house (ein) Haus', '@duck (eine) Ente'),
    ),
    remember(
      'Artikel ^begleiten Nomen: der, die, das, ^ein und eine.',
      '@dog Hund',
      '@dog (der) Hund',
      '@dog (ein) Hund',
    ),
  ],

  nounTest: [
    say(
      '^Groß oder klein? ^Die Nomenprobe verrät es dir.',
      story('HUT', 'OFT'),
      story('@test-tube HUT', '@test-tube OFT'),
    ),
    say(
      '^Passt ein Artikel direkt vor „Hut“? Ja: ^der Hut.',
      words('@top-hat HUT'),
      words('@top-hat (der) Hut'),
    ),
    say(
      'Gibt es viele davon? Ja: ^viele Hüte.',
      words('@top-hat der Hut', '@top-hat @top-hat (viele) Hüte'),
    ),
    say(
      '^„Hut“ ist ein Nomen. Du schreibst es groß.',
      words('@top-hat', '(H)ut'),
    ),
    say(
      '^Und „oft“? ^Kein Artikel passt, und zählen kannst du es nicht.',
      words('@thinking-face', 'OFT'),
      words('@person-gesturing-no', 'OFT'),
    ),
    say(
      'Es ist also ^kein Nomen. Du schreibst es ^klein.',
      words('oft'),
      words('(o)ft'),
    ),
    remember(
      'Passt ein ^Artikel direkt davor? Gibt es eins und ^viele? Dann ist es ^ein Nomen.',
      'BALL',
      '(der) Ball',
      '(viele) Bälle',
      'viele (B)älle',
    ),
  ],

  plurals: [
    say(
      '^Die meisten Nomen gibt es in der Einzahl und ^in der Mehrzahl.',
      story('@fish'),
      story('@fish @fish @fish'),
    ),
    say('^Ein Fisch: Das ist die Einzahl.', words('@fish', 'ein Fisch')),
    say(
      '^Viele Fische: Das ist die Mehrzahl. ^Hier wird das Wort länger.',
      words('@fish @fish @fish', 'viele Fische'),
      words('@fish @fish @fish', 'viele Fisch(e)'),
    ),
    say(
      '^Manchmal ändert sich auch der König: ein Baum, ^viele Bäume.',
      words('@deciduous-tree', 'ein B(au)m'),
      words('@deciduous-tree @deciduous-tree @deciduous-tree', 'viele B(äu)me'),
    ),
    say(
      'In der Mehrzahl heißt der Artikel „die“: ^die Bäume, die Fische.',
      words('(die) Bäume', '(die) Fische'),
    ),
    remember(
      'Eins ist die Einzahl. ^Viele sind die Mehrzahl.',
      '@star Stern',
      '@star @star @star Stern(e)',
    ),
  ],

  sentenceStarts: [
    say(
      '^Woran siehst du, wo ein Satz anfängt? ^Am großen Buchstaben!',
      story('@cloud-with-rain', 'Es regnet heute.'),
      story('@cloud-with-rain', '(E)s regnet heute.'),
    ),
    say(
      '^Es regnet heute. Hier schreibst du ^„heute“ klein.',
      words('@cloud-with-rain', 'Es regnet heute.'),
      words('@cloud-with-rain', 'Es regnet (h)eute.'),
    ),
    say(
      'Am Satzanfang schreibst du es groß: ^Heute regnet es.',
      words('@cloud-with-rain', '(H)eute regnet es.'),
    ),
    say(
      '^Nach dem Punkt beginnt ein neuer Satz: ^Wir malen.',
      words('@cloud-with-rain', 'Heute regnet es(.)'),
      words('@artist-palette', 'Heute regnet es(.)', '[W]ir malen.'),
    ),
    say(
      'Auch sein erstes Wort schreibst du ^groß.',
      words('@artist-palette', 'Heute regnet es.', '(W)ir malen.'),
    ),
    remember(
      'Nach einem Punkt beginnt ^ein neuer Satz. Das erste Wort im Satz schreibst du ^groß.',
      'Wir malen(.)',
      '[D]as macht Spaß.',
      '(D)as macht Spaß.',
    ),
  ],

  sentenceTypes: [
    say(
      '^Am Satzende steht immer ein Zeichen. ^Aber welches?',
      story('#. #? #!'),
      story('@thinking-face', '#. #? #!'),
    ),
    say(
      '^Der Hund schläft. Hier erzählst du etwas. Du setzt ^einen Punkt.',
      words('@dog @zzz', 'Der Hund schläft[.]'),
      words('@dog @zzz', 'Der Hund schläft(.)'),
    ),
    say(
      '^Wo ist mein Ball? Hier fragst du etwas. Du setzt ^ein Fragezeichen.',
      words('@thinking-face @soccer-ball', 'Wo ist mein Ball[?]'),
      words('@thinking-face @soccer-ball', 'Wo ist mein Ball(?)'),
    ),
    say(
      '^Tom ruft laut: Hurra! Nach einem Ausruf setzt du ^ein Ausrufezeichen.',
      words('@boy @megaphone', 'Hurra[!]'),
      words('@boy @megaphone', 'Hurra(!)'),
    ),
    remember(
      'Erzählst du, setzt du einen Punkt. ^Fragst du, ein Fragezeichen. ^Rufst du, ein Ausrufezeichen.',
      'Ich male(.)',
      'Malst du(?)',
      'Juhu(!)',
    ),
  ],
};
