const letterNames: Record<string, string> = {
  a: 'ˈaː',
  b: 'ˈbeː',
  c: 'ˈtseː',
  d: 'ˈdeː',
  e: 'ˈeː',
  f: 'ˈɛf',
  g: 'ˈgeː',
  h: 'ˈhaː',
  i: 'ˈiː',
  j: 'ˈjɔt',
  k: 'ˈkaː',
  l: 'ˈɛl',
  m: 'ˈɛm',
  n: 'ˈɛn',
  o: 'ˈoː',
  p: 'ˈpeː',
  q: 'ˈkuː',
  r: 'ˈɛ.r',
  s: 'ˈɛs',
  t: 'ˈteː',
  u: 'ˈuː',
  v: 'ˈfaʊ',
  w: 'ˈveː',
  x: 'ˈɪks',
  y: 'ˈʏpsilɔn',
  z: 'ˈtsɛt',
  ä: 'ˈɛː',
  ö: 'ˈøː',
  ü: 'ˈyː',
  ß: 'ɛsˈtsɛt',
};

// Said as one sound, these would pass for others: äu for eu, -en for n, -ig for "ich".
const spelledGroups = [
  'äu',
  'eu',
  'ie',
  'ai',
  'aa',
  'ee',
  'oo',
  'qu',
  'el',
  'en',
  'et',
  'est',
  'ig',
];

/** Whether a lower-case word or affix is said letter by letter. */
export function isSpelled(printed: string): boolean {
  const letters = printed.replaceAll('-', '');
  return (
    /^(.|[^aeiouyäöü]+)$/.test(letters) ||
    spelledGroups.includes(letters) ||
    // Without their hyphen, these two are words.
    ['-er', '-es'].includes(printed)
  );
}

/** The names of lower-case letters, in IPA. */
export function spell(letters: string): string {
  return [...letters].map(letter => letterNames[letter]).join(' ');
}
