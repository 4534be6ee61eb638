/**
 * Texts whose vowel length the child has to judge, and where the voice's long
 * vowel hardly outlasts its short ones. The stressed syllable is slowed down.
 */
export const drawnOut: Record<string, string[]> = {
  Beet: ['ˈbeːt'],
  Besen: ['ˈbeː', 'zən'],
  'die Biene': ['di', 'ˈbiː', 'nə'],
  Blume: ['ˈbluː', 'mə'],
  Blüte: ['ˈblyː', 'tə'],
  'der Brief': ['deɐ̯', 'ˈbriːf'],
  Bruder: ['ˈbruː', 'dɐ'],
  Esel: ['ˈeː', 'zəl'],
  Feder: ['ˈfeː', 'dɐ'],
  Flöte: ['ˈfløː', 'tə'],
  Fühler: ['ˈfyː', 'lɐ'],
  Krone: ['ˈkroː', 'nə'],
  Kuchen: ['ˈkuː', 'xən'],
  Löwe: ['ˈløː', 'və'],
  Miete: ['ˈmiː', 'tə'],
  Rose: ['ˈroː', 'zə'],
  Schule: ['ˈʃuː', 'lə'],
  'der Spiegel': ['deɐ̯', 'ˈʃpiː', 'gəl'],
  Vogel: ['ˈfoː', 'gəl'],
  Wiese: ['ˈviː', 'zə'],
  'die Ziege': ['di', 'ˈtsiː', 'gə'],
};
