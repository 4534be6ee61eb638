import { built, noun, plain } from './entries';

export default () => [
  built('die Auf-ga-be', 'Auf<gabe'),
  built('die Ba-de-wan-ne', 'Bad~e+wanne', 'bathtub'),
  noun('der Com-pu-ter', 'Com-pu-ter', 'desktop-computer'),
  noun('der Eu-ro', 'Eu-ros'),
  built('der Früh-ling', 'Früh>ling'),
  built('der Hub-schrau-ber', 'Hub+schraub>er', 'helicopter'),
  noun('der Ka-len-der', 'Ka-len-der', 'spiral-calendar'),
  built('die Ko-kos-nuss', 'Kokos+nuss', 'coconut'),
  noun('die La-ter-ne', 'La-ter-nen'),
  noun('die Lei-ter', 'Lei-tern', 'ladder'),
  plain('die Leu-te'),
  noun('die Mar-me-la-de', 'Mar-me-la-den'),
  plain('neun'),
  noun('der Part-ner', 'Part-ner'),
  built('die Schild-krö-te', 'Schild+kröte', 'turtle'),
  noun('der Schmet-ter-ling', 'Schmet-ter-lin-ge', 'butterfly'),
];
