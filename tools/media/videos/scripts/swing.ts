import { remember, say, swing } from '../lines';
import { baskets, story, words } from '../stage/scenes';

export default {
  kings: [
    say(
      '^Diese Buchstaben sind Könige: ^a, e, i, o, u.',
      story('a e i o u'),
      story('{a} {e} {i} {o} {u}'),
    ),
    say(
      'Auch ^ä, ö, ü, au und ei gehören dazu.',
      story('{ä} {ö} {ü}', '{au} {ei}'),
    ),
    swing(
      '^Schwinge mit: ^Tomate.',
      'toː.maː.tə',
      words('@tomato', 'Tomate'),
      words('@tomato', 'To·ma·te'),
    ),
    say(
      'Drei Silben, drei Könige: ^o, a und e.',
      words('@tomato', 'T{o}·m{a}·t{e}'),
    ),
    swing(
      '^Und jetzt: ^Raupe.',
      'raʊ.pə',
      words('@bug', 'Raupe'),
      words('@bug', 'Rau·pe'),
    ),
    say('Hier heißen die Könige ^au und e.', words('@bug', 'R{au}·p{e}')),
    remember(
      'Jede Silbe hat ^einen König. Könige heißen auch ^Vokale oder Selbstlaute.',
      'Pi·rat',
      'P{i}·r{a}t',
      'V{o}·k{a}·l{e}',
    ),
  ],

  syllables: [
    say(
      '^Wörter kannst du schwingen. Sprich langsam und ^male Bögen in die Luft.',
      story('@speaking-head', 'Biber'),
      story('@speaking-head @waving-hand', 'Bi·ber'),
    ),
    swing(
      '^Mach mit: ^Banane.',
      'baː.naː.nə',
      words('@banana', 'Banane'),
      words('@banana', 'Ba·na·ne'),
    ),
    say(
      'Das waren drei Bögen. „Banane“ hat also ^drei Silben.',
      words('@banana', 'Ba·na·ne #3'),
    ),
    swing(
      '^Nun dieses Wort: ^Esel.',
      'ʔeː.zəl',
      words('@donkey', 'Esel'),
      words('@donkey', 'E·sel'),
    ),
    say(
      '„Esel“ hat ^zwei Silben. Schon ^das E allein ist eine Silbe.',
      words('@donkey', 'E·sel #2'),
      words('@donkey', '(E)·sel #2'),
    ),
    remember(
      'Sprich langsam und ^schwinge mit dem Arm. Jeder Bogen ist ^eine Silbe.',
      'Schokolade',
      'Scho·ko·la·de',
      'Scho·ko·la·de #4',
    ),
  ],

  listening: [
    say(
      '^So vergisst du keinen Buchstaben: erst hören, ^dann schwingen, ^dann schreiben.',
      story('@ear'),
      story('@ear @waving-hand'),
      story('@ear @waving-hand @pencil'),
    ),
    swing(
      '^Du hörst „Rakete“. Schwinge und schreibe: ^Rakete.',
      'raː.keː.tə',
      words('@rocket'),
      words('@rocket', 'Ra·ke·te'),
    ),
    say(
      'Prüfe zum Schluss: ^Hat jede Silbe einen König?',
      words('@rocket', 'R{a}·k{e}·t{e}'),
    ),
    swing(
      '^Du hörst „Palme“. Schwinge und schreibe: ^Palme.',
      'pal.mə',
      words('@palm-tree'),
      words('@palm-tree', 'Pal·me'),
    ),
    say(
      'Beim Schwingen hörst du auch ^das l.',
      words('@palm-tree', 'Pa(l)·me'),
    ),
    remember(
      'Sprich das Wort nach und schwinge es. ^Schreibe dann Silbe für Silbe.',
      '@watermelon',
      '@watermelon Me·lo·ne',
    ),
  ],

  lastSyllables: [
    say(
      '^Viele Wörter enden auf -el, -er oder -en. ^Das e hörst du dabei kaum.',
      story('-el -er -en'),
      story('-{e}l -{e}r -{e}n'),
    ),
    swing(
      '^Schwinge deutlich: ^Igel.',
      'ʔiː.gɛl',
      words('@hedgehog', 'Ig[e]l'),
      words('@hedgehog', 'I·g[e]l'),
    ),
    say(
      '^Jede Silbe braucht einen König. Hinten ist es ^das e.',
      words('@hedgehog', '{I}·g[e]l'),
      words('@hedgehog', '{I}·g{e}l'),
    ),
    swing(
      '^Und jetzt: ^Besen.',
      'beː.zɛn',
      words('@broom', 'Bes[e]n'),
      words('@broom', 'Be·s[e]n'),
    ),
    say(
      '^Auch hier steckt hinten ein e, genau wie in ^„Feder“.',
      words('@broom', 'B{e}·s{e}n'),
      words('@broom B{e}·s{e}n', '@feather F{e}·d{e}r'),
    ),
    remember(
      'Auch die letzte Silbe hat ^einen König, selbst wenn du ihn kaum hörst.',
      '@bird V{o}·g[e]l',
      '@bird V{o}·g{e}l',
    ),
  ],

  syllableWords: [
    say(
      '^Diese Silben sind durcheinander. ^Lies jede Silbe laut.',
      story('#pe #Rau'),
      story('@speaking-head', '#pe #Rau'),
    ),
    say(
      '^Das ist eine Raupe. Welche Silbe hörst du zuerst? ^Sie kommt nach vorn.',
      words('@bug', '#pe #Rau'),
      words('@bug', '#Rau #pe'),
    ),
    swing('Schwinge zur Probe: ^Raupe.', 'raʊ.pə', words('@bug', '=Rau·+pe')),
    say(
      '^Das ist eine Zitrone. Das Wort hat drei Silben. ^Ordne sie.',
      words('@lemon', '#tro #ne #Zi'),
      words('@lemon', '#Zi #tro #ne'),
    ),
    swing(
      'Schwinge wieder: ^Zitrone.',
      'tsiː.troː.nə',
      words('@lemon', '=Zi·+tro·+ne'),
    ),
    remember(
      'Lege die Silben ^so, wie du das Wort ^sprichst.',
      '#me #Blu',
      '#Blu #me',
      '=Blu·+me',
    ),
  ],

  shortLong: [
    say(
      '^Ein König kann kurz oder lang klingen. ^Hör genau hin.',
      story('@crown'),
      story('@crown @ear'),
    ),
    say(
      '^Hütte. Das ü klingt kurz. ^Es bekommt einen Punkt.',
      baskets({ kurz: [], lang: [] }, '@hut Hütte'),
      baskets({ kurz: [], lang: [] }, '@hut H(ü*)tte'),
    ),
    say('^Ab in den Korb!', baskets({ kurz: ['H(ü*)tte'], lang: [] })),
    say(
      '^Hüte. Das ü klingt lang. ^Es bekommt einen Strich.^',
      baskets({ kurz: ['H(ü*)tte'], lang: [] }, '@top-hat @womans-hat Hüte'),
      baskets({ kurz: ['H(ü*)tte'], lang: [] }, '@top-hat @womans-hat H(ü_)te'),
      baskets({ kurz: ['H(ü*)tte'], lang: ['H(ü_)te'] }),
    ),
    say(
      '^In „Nase“ klingt das a lang.^',
      baskets({ kurz: ['H(ü*)tte'], lang: ['H(ü_)te'] }, '@nose N(a_)se'),
      baskets({ kurz: ['H(ü*)tte'], lang: ['N(a_)se', 'H(ü_)te'] }),
    ),
    say(
      '^In „Affe“ klingt es kurz.^',
      baskets(
        { kurz: ['H(ü*)tte'], lang: ['N(a_)se', 'H(ü_)te'] },
        '@monkey (A*)ffe',
      ),
      baskets({ kurz: ['(A*)ffe', 'H(ü*)tte'], lang: ['N(a_)se', 'H(ü_)te'] }),
    ),
    remember(
      'Sprich den König einmal ^kurz und einmal ^lang. Was klingt richtig?',
      'Hütte, Hüte',
      'H(ü*)tte, Hüte',
      'H(ü*)tte, H(ü_)te',
    ),
  ],

  doubles: [
    say(
      '^Nach einem kurzen König stehen meistens ^zwei Mitlaute.',
      story('(o*)'),
      story('(o*)[l][k]'),
    ),
    swing(
      '^Schwinge mit: ^Wolke.',
      'vɔl.kə',
      words('@cloud', 'W(o*)lke'),
      words('@cloud', 'W(o*)l·ke'),
    ),
    say(
      'Nach dem kurzen o hörst du ^l und k. Das sind schon zwei.',
      words('@cloud', 'W(o*)(l)·(k)e'),
    ),
    say(
      '^In „Wo[l][l]e“ hörst du nur einen Mitlaut: das l. ^Du schreibst es doppelt.',
      words('@yarn', 'W(o*)[l][l]e'),
      words('@yarn', 'W(o*)(l)(l)e'),
    ),
    swing(
      'Jede Silbe bekommt eins: ^Wolle.',
      'vɔl.lə',
      words('@yarn', 'W(o*)(l)·(l)e'),
    ),
    remember(
      'Hörst du nach einem ^kurzen König nur einen Mitlaut, ^schreibst du ihn meistens doppelt.',
      '@sun So[n][n]e',
      '@sun S(o*)[n][n]e',
      '@sun S(o*)(n)·(n)e',
    ),
  ],
};
