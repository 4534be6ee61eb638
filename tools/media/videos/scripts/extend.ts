import { remember, say, swing } from '../lines';
import { family, story, words } from '../stage/scenes';

export default {
  extendNouns: [
    say(
      '^Am Wortende klingt d wie t. ^Ein b klingt dort wie p ^und ein g meistens wie k.',
      story('#d #t'),
      story('#d #t', '#b #p'),
      story('#d #t', '#b #p', '#g #k'),
    ),
    swing(
      '^Schwinge weiter: ein Hun[d], viele ^Hunde.',
      'hʊn.də',
      words('@dog', 'Hun[d]'),
      words('@dog @dog @dog', 'Hun[d] → Hun·(d)e'),
    ),
    say(
      'Jetzt hörst du das d. ^Also schreibst du „Hund“ mit d.',
      words('@dog @dog @dog', 'Hun(d) → Hun·(d)e'),
    ),
    swing(
      '^Ein Zel[t], viele ^Zelte.',
      'tsɛl.tə',
      words('@tent', 'Zel[t]'),
      words('@tent @tent @tent', 'Zel[t] → Zel·(t)e'),
    ),
    say(
      'Hier hörst du ein t. ^Also schreibst du „Zelt“ mit t.',
      words('@tent @tent @tent', 'Zel(t) → Zel·(t)e'),
    ),
    remember(
      'Bilde ^die Mehrzahl. Dann hörst du ^den richtigen Buchstaben.',
      '@mountain Ber[g]',
      'Ber[g] → Ber·(g)e',
      'Ber(g) → Ber·(g)e',
    ),
  ],

  adjectives: [
    say(
      '^Adjektive oder Wiewörter sagen, wie etwas ist: ^groß oder ^klein.',
      story('@elephant @mouse'),
      story('@elephant groß', '@mouse'),
      story('@elephant groß', '@mouse klein'),
    ),
    say(
      '^Die Banane ist gel[b]. Schreibst du am Ende b oder p?',
      words('@banana', 'gel[b]'),
    ),
    swing(
      'Schwinge weiter: ^gelbe.',
      'gɛl.bə',
      words('@banana', 'gel[b] → gel·(b)e'),
    ),
    say(
      'Die gelbe Banane. ^Jetzt hörst du das b.',
      words('@banana', 'gel(b) → gel·(b)e'),
    ),
    swing(
      '^Der Papagei ist bun[t]. Schwinge weiter: ^bunte.',
      'bʊn.tə',
      words('@parrot', 'bun[t]'),
      words('@parrot', 'bun[t] → bun·(t)e'),
    ),
    say(
      'Der bunte Papagei. ^Hier hörst du ein t.',
      words('@parrot', 'bun(t) → bun·(t)e'),
    ),
    remember(
      'Setze das Adjektiv ^vor ein Nomen. Dann hörst du ^den richtigen Buchstaben.',
      '@soccer-ball run[d]',
      'der run·(d)e Ball',
      '@soccer-ball run(d)',
    ),
  ],

  verbs: [
    say(
      '^Verben oder Tunwörter sagen, ^was jemand tut.',
      story('@person-swimming'),
      story('@person-swimming @woman-artist'),
    ),
    say(
      '^Der Biber schwimmt. Frage dich: Was tut der Biber?',
      words('@beaver @water-wave', 'Der Biber schwimmt.'),
    ),
    say(
      '^Er schwimmt. Das Verb heißt ^„schwimmen“.',
      words('@beaver @water-wave', 'Der Biber (schwimmt).'),
      words('@beaver @water-wave', '(schwimmen)'),
    ),
    say(
      '^Mia malt ein Bild. Was tut Mia?',
      words('@woman-artist @framed-picture', 'Mia malt ein Bild.'),
    ),
    say(
      '^Sie malt. Das Verb heißt ^„malen“.',
      words('@woman-artist @framed-picture', 'Mia (malt) ein Bild.'),
      words('@woman-artist @framed-picture', '(malen)'),
    ),
    say(
      '^Beide Verben beginnen mit einem kleinen Buchstaben.',
      words('@woman-artist (m)alen', '@person-swimming (s)chwimmen'),
    ),
    remember(
      'Verben sagen, ^was jemand tut. Du schreibst sie ^klein.',
      '@person-climbing',
      '@person-climbing klettern',
      '@person-climbing (k)lettern',
    ),
  ],

  verbForms: [
    say(
      '^Im Wörterbuch steht ein Verb in der Grundform: ^lachen.',
      story('@open-book'),
      story('@open-book', 'lachen'),
    ),
    say(
      'Im Satz verändert es sich: ^ich lache, ^du lachst, ^er lacht.',
      words('ich lach(e)'),
      family('ich lach(e)', 'du lach(st)'),
      family('ich lach(e)', 'du lach(st)', 'er lach(t)'),
    ),
    say(
      'Diese Formen passen zu einer Person. ^Sie heißen Personalformen.',
      family('(ich) lach(e)', '(du) lach(st)', '(er) lach(t)'),
    ),
    say(
      '^Du singst. Wie heißt die Grundform? Probiere es mit „wir“: ^wir singen.',
      words('@microphone', 'du sing(st)'),
      words('@microphone', 'wir sing(en)'),
    ),
    say('^Die Grundform heißt „singen“.', words('@microphone', 'singen')),
    remember(
      'Die Grundform klingt meistens wie ^die Form mit „wir“.',
      'ruf(en)',
      'wir ruf(en)',
    ),
  ],

  extendVerbs: [
    say(
      '^Auch in Verben klingt ein g manchmal wie k ^und ein b wie p.',
      story('#g #k'),
      story('#g #k', '#b #p'),
    ),
    swing(
      '^Der Vogel flie[g]t. Schwinge die Form mit „wir“: ^fliegen.',
      'fliː.gən',
      words('@bird', 'er flie[g]t'),
      words('@bird', 'er flie[g]t', 'wir flie·(g)en'),
    ),
    say(
      'Jetzt hörst du das g. ^Also schreibst du „fliegt“ mit g.',
      words('@bird', 'er flie(g)t', 'wir flie·(g)en'),
    ),
    swing(
      '^Der Bus hu[p]t. Schwinge weiter: ^hupen.',
      'huː.pən',
      words('@bus', 'er hu[p]t'),
      words('@bus', 'er hu[p]t', 'wir hu·(p)en'),
    ),
    say(
      'Hier hörst du ein p. ^Also schreibst du „hupt“ mit p.',
      words('@bus', 'er hu(p)t', 'wir hu·(p)en'),
    ),
    remember(
      'Schwinge ^die Form mit „wir“. Dann hörst du ^den richtigen Buchstaben.',
      'er ü[b]t',
      'er ü[b]t → wir ü·(b)en',
      'er ü(b)t → wir ü·(b)en',
    ),
  ],
};
