import { dictation, gap, pairs, related, sort, typedGap } from '../builders';
import type { SetDraft } from '../types';

const rule =
  'Suche ein verwandtes Wort mit au. Findest du keins, schreibst du meistens eu.';
const family =
  'Verwandte Wörter klingen ähnlich und haben etwas miteinander zu tun.';

const findRelative = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: family,
});
const findHelper = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: family,
  spoken: true,
});
const join = pairs({ prompt: 'Verbinde die verwandten Wörter.', hint: family });
// A word without a sentence is hard to read with a gap. Hearing it gives
// nothing away, since äu and eu sound the same.
const fillPlural = gap({
  prompt: 'Fehlt äu oder eu?',
  hint: 'Bilde die Einzahl. Hat sie ein au, schreibst du äu.',
  spoken: true,
});
const group = sort({
  prompt: 'Sortiere: Fehlt äu oder eu?',
  hint: rule,
  spoken: true,
});
const fill = gap({ prompt: 'Fehlt äu oder eu?', hint: rule });
const complete = typedGap({
  prompt: 'Schreibe äu oder eu in die Lücke.',
  hint: rule,
});
const write = dictation({
  prompt: 'Hör zu und schreibe das Wort.',
  hint: rule,
});

export default (): SetDraft[] => [
  {
    title: 'Verwandte Wörter',
    rounds: [
      [
        findRelative('Mäuse', 'Maus', ['Mauer', 'Meise']),
        findRelative('Bäume', 'Baum', ['Bauch', 'Beule']),
        findRelative('Freunde', 'Freund', ['Frau', 'Frosch']),
        findRelative('Häuser', 'Haus', ['Haut', 'Heu']),
        findRelative('Kreuze', 'Kreuz', ['Kraut', 'Kerze']),
        join({ Bäuche: 'Bauch', Beulen: 'Beule', Bräute: 'Braut' }),
        join({
          Sträucher: 'Strauch',
          Scheunen: 'Scheune',
          Schläuche: 'Schlauch',
        }),
        join({
          Läufer: 'laufen',
          Leuchte: 'leuchten',
          Käufer: 'kaufen',
          Freude: 'freuen',
        }),
      ],
    ],
  },
  {
    title: 'Die Einzahl hilft',
    rounds: [
      [
        fillPlural('viele H[äu]ser', ['eu'], { summary: 'Häuser – Haus' }),
        fillPlural('viele Fr[eu]nde', ['äu'], { summary: 'Freunde – Freund' }),
        fillPlural('viele Z[äu]ne', ['eu'], { summary: 'Zäune – Zaun' }),
        fillPlural('viele Tr[äu]me', ['eu'], { summary: 'Träume – Traum' }),
        fillPlural('viele [Eu]len', ['Äu'], { summary: 'Eulen – Eule' }),
        fillPlural('viele Flugz[eu]ge', ['äu'], {
          summary: 'Flugzeuge – Flugzeug',
        }),
        fillPlural('zwei F[äu]ste', ['eu'], { summary: 'Fäuste – Faust' }),
        fillPlural('zwei B[eu]len', ['äu'], { summary: 'Beulen – Beule' }),
      ],
    ],
  },
  {
    title: 'Die Wortfamilie hilft',
    rounds: [
      [
        findHelper('er tr[äu]mt', 'Traum', ['Traube', 'Raum']),
        findHelper('er h[eu]lt', 'heulen', ['hauen', 'heben']),
        findHelper('der R[äu]ber', 'rauben', ['rauschen', 'reiben']),
        findHelper('f[eu]rig', 'Feuer', ['Faust', 'Ferien']),
        fill('Mia l[äu]ft durch den Park.', ['eu'], {
          summary: 'läuft – laufen',
        }),
        fill('Mein Fahrrad ist ganz n[eu].', ['äu'], {
          summary: 'neu: kein Wort mit au',
        }),
        fill('Das Spiel ist aber t[eu]er!', ['äu'], {
          summary: 'teuer: kein Wort mit au',
        }),
        fill('Die Seife sch[äu]mt im Wasser.', ['eu'], {
          summary: 'schäumt – Schaum',
        }),
      ],
    ],
  },
  {
    title: 'Knifflige Wörter',
    rounds: [
      [
        group({ äu: ['R[äu]me', 'L[äu]se'], eu: ['F[eu]er', 'Kr[eu]z'] }),
        group({
          äu: ['Kr[äu]ter'],
          eu: ['Sch[eu]ne', 'B[eu]tel', 'Spielz[eu]g'],
        }),
        group({
          äu: ['M[äu]schen', 'B[äu]mchen', 'L[äu]ferin'],
          eu: ['Fr[eu]ndin'],
        }),
        group({
          äu: ['aufr[äu]men', 's[äu]bern'],
          eu: ['fr[eu]en', 'st[eu]ern'],
        }),
        fill('Der Verk[äu]fer gibt mir zehn Cent zurück.', ['eu'], {
          summary: 'Verkäufer – verkaufen',
        }),
        fill('Wir erleben ein Abent[eu]er.', ['äu'], {
          summary: 'Abenteuer: kein Wort mit au',
        }),
        fill('Morgen bekomme ich mein Z[eu]gnis.', ['äu'], {
          summary: 'Zeugnis: kein Wort mit au',
        }),
        fill('Die Schule ist ein großes Geb[äu]de.', ['eu'], {
          summary: 'Gebäude – bauen',
        }),
      ],
    ],
  },
  {
    title: 'Selbst schreiben',
    rounds: [
      [
        complete('Vom Lachen tun uns die B[äu]che weh.', {
          summary: 'Bäuche – Bauch',
        }),
        complete('Im Bus sitzen viele L[eu]te.', {
          summary: 'Leute: kein Wort mit au',
        }),
        complete('Samira wird bald n[eu]n.', {
          summary: 'neun: kein Wort mit au',
        }),
        complete('Ben l[äu]ft schneller als ich.', {
          summary: 'läuft – laufen',
        }),
        write('Im Park stehen hohe [Bäume].', { summary: 'Bäume – Baum' }),
        write('Das Heft kostet einen [Euro].', {
          summary: 'Euro: kein Wort mit au',
        }),
        write('Zwei [Mäuse] knabbern am Käse.', { summary: 'Mäuse – Maus' }),
        write('Im Ofen brennt ein [Feuer].', {
          summary: 'Feuer: kein Wort mit au',
        }),
      ],
    ],
  },
];
