import {
  dictation,
  gap,
  pairs,
  pick,
  related,
  sort,
  typedGap,
} from '../builders';
import type { SetDraft } from '../types';

const rule =
  'Suche ein verwandtes Wort mit a. Findest du keins, schreibst du meistens e.';
const singular = 'Bilde die Einzahl: Wie heißt es, wenn nur eins da ist?';

const findSingular = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: singular,
});
const findRelative = related({
  prompt: 'Welches Wort ist verwandt?',
  hint: 'Verwandte Wörter klingen ähnlich und haben etwas miteinander zu tun.',
  spoken: true,
});
const join = pairs({
  prompt: 'Verbinde die verwandten Wörter.',
  hint: singular,
});
const fillPlural = gap({
  prompt: 'Fehlt ä oder e?',
  hint: 'Bilde die Einzahl. Hat sie ein a, schreibst du ä.',
});
const fill = gap({ prompt: 'Fehlt ä oder e?', hint: rule });
const group = sort({ prompt: 'Sortiere: Fehlt ä oder e?', hint: rule });
const byHeart = pick({
  prompt: 'Welches Wort hat kein verwandtes Wort mit a?',
  hint: 'Suche zu jedem Wort ein verwandtes mit a. Übrig bleibt das Merkwort.',
});
const complete = typedGap({
  prompt: 'Schreibe ä oder e in die Lücke.',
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
        findSingular('Äpfel', 'Apfel', ['Ampel', 'Affe']),
        findSingular('Hände', 'Hand', ['Hemd', 'Wand']),
        findSingular('Felder', 'Feld', ['Falter', 'Feder']),
        findSingular('Zähne', 'Zahn', ['Zahl', 'Zehe']),
        findSingular('Berge', 'Berg', ['Bart', 'Zwerg']),
        join({ Bälle: 'Ball', Betten: 'Bett', Bänke: 'Bank' }),
        join({ Hälse: 'Hals', Helden: 'Held', Hemden: 'Hemd' }),
        join({ Wälder: 'Wald', Wellen: 'Welle', Wände: 'Wand', Wege: 'Weg' }),
      ],
    ],
  },
  {
    title: 'Die Einzahl hilft',
    rounds: [
      [
        fillPlural('viele Bl[ä]tter', ['e'], { summary: 'Blätter – Blatt' }),
        fillPlural('viele Z[e]lte', ['ä'], { summary: 'Zelte – Zelt' }),
        fillPlural('viele Gr[ä]ser', ['e'], { summary: 'Gräser – Gras' }),
        fillPlural('viele G[ä]nse', ['e'], { summary: 'Gänse – Gans' }),
        fillPlural('viele St[e]rne', ['ä'], { summary: 'Sterne – Stern' }),
        fillPlural('viele N[e]ster', ['ä'], { summary: 'Nester – Nest' }),
        fillPlural('viele S[ä]tze', ['e'], { summary: 'Sätze – Satz' }),
        fillPlural('viele K[e]rzen', ['ä'], { summary: 'Kerzen – Kerze' }),
      ],
    ],
  },
  {
    title: 'Verben und Adjektive',
    rounds: [
      [
        findRelative('er schl[ä]ft', 'schlafen', ['schlagen', 'schleppen']),
        findRelative('er b[e]llt', 'bellen', ['baden', 'stellen']),
        findRelative('w[ä]rmer', 'warm', ['wach', 'wenig']),
        findRelative('schn[e]ller', 'schnell', ['schmal', 'hell']),
        fill('Nora f[ä]ngt den Ball.', ['e'], { summary: 'fängt – fangen' }),
        fill('Emil l[e]rnt ein Gedicht.', ['ä'], { summary: 'lernt – lernen' }),
        fill('Die Sonne ist h[e]ller als der Mond.', ['ä'], {
          summary: 'heller – hell',
        }),
        fill('Wir z[ä]hlen bis hundert.', ['e'], { summary: 'zählen – Zahl' }),
      ],
    ],
  },
  {
    title: 'Ableiten oder merken?',
    rounds: [
      [
        group({ ä: ['M[ä]nner', 'D[ä]cher'], e: ['F[e]nster', 'Pf[e]rde'] }),
        group({ ä: ['L[ä]nder'], e: ['T[e]ller', 'W[e]spen', 'Zw[e]rge'] }),
        group({ ä: ['Gl[ä]ser', 'M[ä]ntel', 'K[ä]mme'], e: ['H[e]rzen'] }),
        group({
          ä: ['er tr[ä]gt', 'er f[ä]hrt'],
          e: ['er kl[e]bt', 'er r[e]chnet'],
        }),
        group({ ä: ['l[ä]nger', 'st[ä]rker', 'kr[ä]ftig'], e: ['fr[e]cher'] }),
        byHeart('Käse', ['Kälte', 'Äste'], {
          summary: 'Käse ist ein Merkwort.',
        }),
        byHeart('Käfer', ['Kälber', 'Väter'], {
          summary: 'Käfer ist ein Merkwort.',
        }),
        byHeart('Tränen', ['Nägel', 'Bäcker'], {
          summary: 'Träne ist ein Merkwort.',
        }),
      ],
    ],
  },
  {
    title: 'Selbst schreiben',
    rounds: [
      [
        complete('Heute ist es k[ä]lter als gestern.', {
          summary: 'kälter – kalt',
        }),
        complete('Die Schn[e]cke kriecht langsam.', {
          summary: 'Schnecke: kein Wort mit a',
        }),
        complete('Meine Schw[e]ster ist schon zehn.', {
          summary: 'Schwester: kein Wort mit a',
        }),
        complete('Luka w[ä]scht sich die Haare.', {
          summary: 'wäscht – waschen',
        }),
        write('Meine [Hände] sind ganz kalt.', { summary: 'Hände – Hand' }),
        write('Ida teilt die [Hefte] aus.', { summary: 'Hefte – Heft' }),
        write('Im Korb liegen drei [Äpfel].', { summary: 'Äpfel – Apfel' }),
        write('Auf dem See schwimmen [Enten].', { summary: 'Enten – Ente' }),
      ],
    ],
  },
];
