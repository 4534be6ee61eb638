import { remember, say } from '../lines';
import { story, words } from '../stage/scenes';

export default {
  deriveA: [
    say(
      '^Die Könige ä und e klingen oft gleich. ^Ein verwandtes Wort hilft dir.',
      story('{ä} oder {e}'),
      story('@magnifying-glass-tilted-left', '{ä} oder {e}'),
    ),
    say(
      '^„H[ä]nde“ kommt von ^„Hand“, mit a.',
      words('H[ä]nde@open-hands'),
      words('H[ä]nde@open-hands → H(a)nd@raised-hand'),
    ),
    say(
      'Das a bekommt ^zwei Pünktchen. Du schreibst „Hände“ mit ä.',
      words('H(ä)nde@open-hands → H(a)nd@raised-hand'),
    ),
    say(
      '^Und „Z[e]lt“? Dazu findest du ^kein verwandtes Wort mit a.',
      words('Z[e]lt@tent'),
      words('Z[e]lt@tent → @person-shrugging'),
    ),
    say('^Darum schreibst du „Zelt“ mit e.', words('Z(e)lt@tent')),
    remember(
      'Gibt es ein verwandtes ^Wort mit a, schreibst du ^ä. Findest du ^keins, schreibst du ^meistens e.',
      '[Ä]pfel',
      '[Ä]pfel → (A)pfel',
      '(Ä)pfel → (A)pfel',
      '@nest-with-eggs N[e]st',
      '@nest-with-eggs N(e)st',
    ),
  ],

  deriveAu: [
    say(
      '^Die Könige äu und eu klingen gleich. ^Suche ein verwandtes Wort.',
      story('{äu} oder {eu}'),
      story('@magnifying-glass-tilted-left', '{äu} oder {eu}'),
    ),
    say(
      '^„H[äu]ser“ kommt von ^„Haus“, mit au.',
      words('H[äu]ser@houses'),
      words('H[äu]ser@houses → H(au)s@house'),
    ),
    say(
      'Das au bekommt ^zwei Pünktchen. Du schreibst „Häuser“ mit äu.',
      words('H(äu)ser@houses → H(au)s@house'),
    ),
    say(
      '^Und „F[eu]er“? Dazu findest du ^kein verwandtes Wort mit au.',
      words('F[eu]er@fire'),
      words('F[eu]er@fire → @person-shrugging'),
    ),
    say('^Darum schreibst du „Feuer“ mit eu.', words('F(eu)er@fire')),
    remember(
      'Gibt es ein verwandtes ^Wort mit au, schreibst du ^äu. Findest du ^keins, schreibst du ^meistens eu.',
      'M[äu]se',
      'M[äu]se → M(au)s',
      'M(äu)se → M(au)s',
      '@owl [Eu]le',
      '@owl (Eu)le',
    ),
  ],
};
