import type { MistakeKind } from '../content/types';

/** For adults: what each kind of mistake is, and how they can help. */
export default {
  capital: {
    title: 'Groß und klein verwechselt',
    help: 'Fragen Sie: Passt der, die oder das davor? Ein Nomen beginnt groß, mitten im Wort bleibt alles klein.',
  },
  joint: {
    title: 'Fehler zwischen zwei Bausteinen',
    help: 'Lassen Sie jeden Baustein einzeln sprechen und auf einen Zettel schreiben. Beim Zusammenschieben bleibt jeder Buchstabe stehen; manchmal kommt einer dazu (Geburt-s-tag).',
  },
  prefix: {
    title: 'Vorsilbe falsch',
    help: 'Sammeln Sie gemeinsam Wörter mit derselben Vorsilbe. Sie wird immer gleich geschrieben: ver- und vor- mit v, ab- mit b.',
  },
  ending: {
    title: 'Endung falsch',
    help: 'Lassen Sie erst den Stamm schreiben und dann das Wortende anhängen. Sprechen Sie Reihen: ich male, du malst, wir malen.',
  },
  extend: {
    title: 'b/p, d/t, g/k oder g/ch verwechselt',
    help: 'Am Ende eines Bausteins hört man den Unterschied nicht. Verlängern Sie ihn gemeinsam: Handschuh, Hand, Hän-de.',
  },
  derive: {
    title: 'ä/e oder äu/eu verwechselt',
    help: 'Suchen Sie gemeinsam ein verwandtes Wort mit a oder au: Bäumchen kommt von Baum.',
  },
  double: {
    title: 'Einfach und doppelt verwechselt',
    help: 'Schwingen Sie ein Wort derselben Familie in Silben: ren-nen. Der Stamm bleibt gleich, also auch in „rennt“.',
  },
  king: {
    title: 'Vokal (König) fehlt',
    help: 'Lassen Sie Silbenbögen unter das Wort malen. In jedem Bogen muss ein Vokal stehen.',
  },
  order: {
    title: 'Bausteine vertauscht',
    help: 'Drehen Sie Wörter um und sprechen Sie über den Sinn: Kuhmilch ist Milch, eine Milchkuh ist eine Kuh. Vorsilben stehen vorn, Endungen hinten.',
  },
  article: {
    title: 'Artikel falsch',
    help: 'Decken Sie das erste Nomen ab. Das letzte bestimmt den Artikel: die Tür, also die Haustür. Wörter mit -chen und -lein haben immer „das“.',
  },
  boundary: {
    title: 'Bausteine nicht erkannt',
    help: 'Schreiben Sie verwandte Wörter untereinander und lassen Sie einkreisen, was gleich bleibt. Bausteine sind keine Silben: spiel|en, nicht spie-len.',
  },
  family: {
    title: 'Wortfamilie nicht erkannt',
    help: 'Sammeln Sie Wörter zu einem Stamm: fahren, Fahrer, Abfahrt. Dazu gehört nur, was im Stamm und in der Bedeutung passt.',
  },
  meaning: {
    title: 'Bedeutung passt nicht',
    help: 'Lassen Sie den Satz mit dem gewählten Wort laut lesen und erklären oder vorspielen, was es bedeutet.',
  },
  suffix: {
    title: 'Fehler bei Nachsilben',
    help: 'Sammeln Sie Wörter mit derselben Nachsilbe. Bei -ig und -lich hilft Verlängern: mutige, freundliche.',
  },
  other: {
    title: 'Andere Fehler',
    help: 'Lassen Sie das Wort langsam sprechen und in Bausteine zerlegen. Vergleichen Sie dann gemeinsam mit der Lösung.',
  },
} satisfies Record<MistakeKind, { title: string; help: string }>;
