import { ask, remember, say, swing } from '../lines';
import { family, named, story, words } from '../stage/scenes';

export default {
  compounds: [
    say(
      '^Es schneit, und dem Biber fehlt ^ein Han[d]schuh.',
      story('@cloud-with-snow'),
      story('@cloud-with-snow @gloves'),
    ),
    say(
      'Er schreibt einen Suchzettel. ^Aber braucht er hier ein d oder ein t?',
      story('@gloves', '=Han[d]+schuh'),
    ),
    say(
      '^In dem Wort stecken zwei Nomen: ^„Han[d]“ und „Schuh“.',
      words('@gloves', 'Han[d]+schuh'),
      words('+Han[d]@raised-hand +Schuh@running-shoe'),
    ),
    swing(
      'Schwinge das erste Nomen weiter: ^Hände.',
      'hɛn.də',
      words('+Han[d]@raised-hand +Schuh@running-shoe', 'Hän·(d)e'),
    ),
    say(
      'Jetzt hörst du ^das d.',
      words('+Han(d)@raised-hand +Schuh@running-shoe', 'Hän·(d)e'),
    ),
    say(
      'Baue die Nomen ^zusammen: Handschuh. Nur ^der erste Buchstabe bleibt groß.',
      words('@gloves', 'Hand+schuh'),
      words('@gloves', '(H)and+schuh'),
    ),
    say(
      '^Das Haus und ^die Tür ergeben zusammen ^die Haustür.',
      words('@house das +Haus'),
      words('@house das +Haus', '@door die +Tür'),
      words('@house @door', 'die Haus+tür'),
    ),
    say(
      'Eine Haustür ist ^eine Tür. ^Der Artikel kommt vom letzten Nomen.',
      family('die +Tür', 'die Haus+tür'),
      family('(die) +Tür', '(die) Haus+tür'),
    ),
    say(
      '^Aus „Sonne“ und „Blume“ wird ^die Sonnenblume.',
      words('+Sonne@sun +Blume@blossom'),
      words('@sunflower', 'Sonne~n+blume'),
    ),
    say(
      'Hier steckt noch ein n dazwischen. ^Dieser Baustein heißt Fuge.',
      named('@sunflower', 'Sonne~n+blume'),
    ),
    ask(
      'Jetzt du! Der Vogel und das Nest: Wie heißt das neue Nomen mit Artikel?',
      '@bird der +Vogel',
      '@empty-nest das +Nest',
    ),
    say(
      '^Es heißt: das Vogelnest.',
      words('@nest-with-eggs', '(das) Vogel+nest'),
    ),
    remember(
      'Zwei Nomen ergeben ^ein neues Nomen. Das letzte bestimmt ^den Artikel.',
      'der +Sand die +Burg',
      'die Sand+burg',
      '(die) Sand+burg',
    ),
  ],

  stems: [
    say(
      '^Der Biber sitzt im Bus. Er will ^das Wort „Fa[h]rer“ schreiben.',
      story('@bus'),
      story('@bus', '=Fa[h]r>er'),
    ),
    say(
      'Ein Buchstabe fehlt noch. ^Aber den kann er nicht hören.',
      story('@ear @red-question-mark', '=Fa[h]r>er'),
    ),
    say(
      '^Da fällt ihm ein verwandtes Wort ein: ^fahren.',
      story('@light-bulb'),
      story('@light-bulb', '=fahr|en'),
    ),
    say(
      '^Verwandte Wörter bilden eine Familie. Auch ^„abfahren“ gehört dazu.',
      family('=Fa[h]r>er', '=fahr|en'),
      family('=Fa[h]r>er', '=fahr|en', '=ab<fahr|en'),
    ),
    say(
      'In allen steckt ^derselbe Baustein: der Stamm.',
      family('Fa[h]r>er', 'fahr|en', 'ab<fahr|en'),
    ),
    say(
      '^Dieser Stamm hat ein h. Also schreibt der Biber ^auch „Fahrer“ mit h.',
      family('Fa[h]r>er', 'fa(h)r|en', 'ab<fa(h)r|en'),
      family('Fa(h)r>er', 'fa(h)r|en', 'ab<fa(h)r|en'),
    ),
    say(
      '^Und wie findest du den Stamm von „verkaufen“? ^Zerlege das Wort.',
      words('@shopping-bags', '=ver<kauf|en'),
      named('@shopping-bags', 'ver<kauf|en'),
    ),
    say(
      'Nimm ^die Vorsilbe und ^die Endung weg. Übrig bleibt der Stamm: kauf.',
      named('@shopping-bags', 'kauf|en'),
      named('@shopping-bags', '+kauf'),
    ),
    say(
      '^Manchmal ändert sich im Stamm der König: laufen, ^Läufer.',
      words('@person-running', 'l(au)f|en'),
      family('l(au)f|en', 'L(äu)f>er'),
    ),
    say(
      'Beide Wörter gehören ^trotzdem zur selben Familie.',
      family('lauf|en', 'Läuf>er'),
    ),
    ask(
      'Jetzt du! Spielen, Spieler, mitspielen: Wie heißt der Stamm?',
      '=spiel|en',
      '=Spiel>er',
      '=mit<spiel|en',
    ),
    say(
      '^Der Stamm heißt „spiel“. Er steckt in allen drei Wörtern.',
      family('spiel|en', 'Spiel>er', 'mit<spiel|en'),
    ),
    remember(
      'In einer Wortfamilie ^schreibst du den Stamm immer ^gleich oder ähnlich.',
      'wohn|en',
      'Wohn>ung',
      'Be<wohn>er',
    ),
  ],

  endings: [
    say(
      '^Der Biber freut sich auf Besuch. ^Er schreibt in den Kalender: ^Oma ko[mm]t.',
      story('@old-woman'),
      story('@old-woman @spiral-calendar'),
      story('@old-woman @spiral-calendar', 'Oma ko[mm]t'),
    ),
    say(
      'Aber schreibt man das ^mit einem oder ^mit zwei m?',
      story('#m', 'Oma ko[mm]t'),
      story('#m #mm', 'Oma ko[mm]t'),
    ),
    say(
      '^Ein Verb wie „malen“ hat ^zwei Bausteine: ^den Stamm und die Endung.',
      words('@artist-palette', '=mal|en'),
      words('@artist-palette', 'mal|en'),
      named('@artist-palette', '+mal |en'),
    ),
    say(
      'Schau, wie die Endung wechselt: ^Ich male.',
      named('@artist-palette', 'ich mal|e'),
    ),
    say('^Du malst.', named('@artist-palette', 'du mal|st')),
    say('^Er malt.', named('@artist-palette', 'er mal|t')),
    say('^Wir malen.', named('@artist-palette', 'wir mal|en')),
    say(
      '^Die Endung zeigt, wer etwas tut. ^Der Stamm bleibt hier gleich.',
      family('ich mal|e', 'du mal|st', 'er mal|t', 'wir mal|en'),
      family('ich (mal)|e', 'du (mal)|st', 'er (mal)|t', 'wir (mal)|en'),
    ),
    swing(
      '^Das hilft dem Biber. Er schwingt die Form mit „wir“: ^kommen.',
      'kɔm.mən',
      story('@light-bulb', 'Oma ko[mm]t'),
      story('Oma ko[mm]t', 'wir =kom·m|en'),
    ),
    say(
      '^Der Stamm hat also zwei m. Das gilt auch hier: ^Oma kommt.',
      family('Oma ko[mm]|t', 'wir ko(mm)|en'),
      family('Oma ko(mm)|t', 'wir ko(mm)|en'),
    ),
    ask(
      'Jetzt du! Wir spielen. Welche Endung bekommt das Verb bei „du“?',
      'wir spiel|en',
      'du +spiel [st]',
      '|e |st |t',
    ),
    say(
      '^Es heißt: du spielst. Die Endung ist -st.',
      named('@game-die', 'du spiel|st'),
    ),
    remember(
      'Die Endung ^wechselt. Der Stamm bleibt ^meistens gleich.',
      'ich lach|e',
      'du lach|st',
      'wir lach|en',
    ),
  ],

  prefixes: [
    say(
      '^Oje! Der Biber findet nicht mehr ^aus dem Wald heraus.',
      story('@deciduous-tree'),
      story('@evergreen-tree @deciduous-tree @evergreen-tree'),
    ),
    say(
      '^Er schreibt eine Nachricht: Ich habe mich ^[v]erlaufen.',
      story('@envelope'),
      story('@envelope', '=[v]er<lauf|en'),
    ),
    say(
      'Aber beginnt das Wort ^mit f oder ^mit v?',
      story('#f', '=[v]er<lauf|en'),
      story('#f #v', '=[v]er<lauf|en'),
    ),
    say(
      '^Zerlege das Wort. Vor dem Stamm steht ein Baustein: ^die Vorsilbe.',
      words('[v]er<lauf|en'),
      named('[v]er< lauf|en'),
    ),
    say(
      'Die Vorsilben ^ver- und vor- schreibst du immer ^mit v, wie ^„Vogel“.',
      named('[v]or<', '[v]er< lauf|en'),
      named('(v)or<', '(v)er< lauf|en'),
      named('(v)or< @bird (V)ogel', '(v)er< lauf|en'),
    ),
    say(
      'Jetzt kann der Biber sein Wort bauen: ^verlaufen.',
      story('@light-bulb', 'ver<lauf|en'),
    ),
    say(
      '^Eine Vorsilbe verändert, was ein Wort bedeutet. ^Nimm das Wort „packen“.',
      words('ein< aus<'),
      named('ein< aus<', 'pack|en'),
    ),
    say(
      '^Ein Geschenk kannst du ^einpacken.',
      named('ein< @wrapped-gift aus<', 'pack|en'),
      named('@wrapped-gift aus<', 'ein<pack|en'),
    ),
    say(
      'Und du kannst es wieder ^auspacken.',
      named('@teddy-bear', 'aus<pack|en'),
    ),
    say(
      '^Aus ver- und „reisen“ wird ^„verreisen“.',
      words('@luggage', 'ver< reis|en'),
      words('@luggage', 'ver<reis|en'),
    ),
    say(
      'Jeder Baustein behält ^sein r. Darum schreibst du zwei.',
      words('@luggage', 've(r)<(r)eis|en'),
    ),
    ask(
      'Jetzt du! Opa liest laut, und du hörst zu. Welche Vorsilbe passt?',
      '@open-book [vor] les|en',
      'ein< auf< vor<',
    ),
    say(
      '^Opa will dir etwas vorlesen. Auch hier schreibst du ^ein v.',
      named('@old-man @open-book', 'vor<les|en'),
      named('@old-man @open-book', '(v)or<les|en'),
    ),
    remember(
      'Eine Vorsilbe steht ^vor dem Stamm. Du schreibst sie ^immer gleich.',
      'sing|en',
      'vor<sing|en',
      'vor<turn|en',
    ),
  ],

  suffixes: [
    say(
      '^Der Biber pflanzt einen kleinen Baum. ^Auf dem Schild soll ^„B[äu]mchen“ stehen.',
      story('@deciduous-tree'),
      story('@deciduous-tree @placard'),
      story('@deciduous-tree @placard', '=B[äu]m>chen'),
    ),
    say(
      'Aber schreibt man das ^mit eu oder ^mit äu?',
      story('#eu', '=B[äu]m>chen'),
      story('#eu #äu', '=B[äu]m>chen'),
    ),
    say(
      '^Zerlege das Wort. Hinter dem Stamm steht ein Baustein: ^die Nachsilbe.',
      words('B[äu]m>chen'),
      named('+B[äu]m >chen'),
    ),
    say(
      '^Der Stamm kommt von „Baum“. Aus au wird ^äu: Bäumchen.',
      family('+B(au)m', '+B[äu]m >chen'),
      family('+B(au)m', 'B(äu)m>chen'),
    ),
    say(
      '^Die Nachsilben -chen und ^-lein machen alles klein.',
      words('>chen'),
      words('>chen >lein'),
    ),
    say(
      '^Aus dem Kind wird zum Beispiel ^ein Kindlein.',
      words('@child +Kind', '>chen >lein'),
      named('@baby', 'Kind>lein'),
    ),
    say(
      '^Mit -er und -in baust du Wörter für Menschen. ^Wer malt, ist ^ein Maler.',
      words('>er >in'),
      words('@artist-palette +mal', '>er >in'),
      words('@man-artist Mal>er', '>in'),
    ),
    say('Oder ^eine Malerin.', words('@woman-artist Mal>er>in')),
    say(
      '^Und wer Mut hat, der ist ^mutig.',
      named('@lion', '+Mut'),
      named('@lion', 'mut>ig'),
    ),
    say(
      'Dieses Wort sagt, wie jemand ist. ^Darum schreibst du es klein.',
      named('@lion', '(m)ut>ig'),
    ),
    ask(
      'Jetzt du! Wie heißt ein kleiner Hund? Achte auf den König.',
      '@dog +Hund',
      '>ig >chen >er',
    ),
    say(
      '^Das ist ein Hündchen. Aus dem u wird ^ein ü.',
      named('@dog', 'Hünd>chen'),
      named('@dog', 'H(ü)nd>chen'),
    ),
    remember(
      'Eine Nachsilbe steht ^hinter dem Stamm. Mit ihr entsteht ^ein neues Wort.',
      '+Freund',
      'Freund>in',
      'freund>lich',
    ),
  ],
};
