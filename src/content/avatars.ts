/** A profile's `avatarId` is its place in this list, from 1. */
export const avatars = [
  { picture: 'fox', name: 'Fuchs' },
  { picture: 'owl', name: 'Eule' },
  { picture: 'panda', name: 'Panda' },
  { picture: 'frog', name: 'Frosch' },
  { picture: 'lion', name: 'Löwe' },
  { picture: 'unicorn', name: 'Einhorn' },
  { picture: 'cat-face', name: 'Katze' },
  { picture: 'dog-face', name: 'Hund' },
  { picture: 'rabbit-face', name: 'Hase' },
  { picture: 'penguin', name: 'Pinguin' },
  { picture: 'turtle', name: 'Schildkröte' },
  { picture: 't-rex', name: 'Dino' },
];
