import { adjective, built, noun, verb } from './entries';

export default () => [
  noun('das Ba-by', 'Ba-bys', 'baby'),
  noun('der Bart', 'Bär-te'),
  noun('die Fa-brik', 'Fa-bri-ken', 'factory'),
  noun('das Ge-tränk', 'Ge-trän-ke'),
  noun('der Krug', 'Krü-ge'),
  noun('das Mi-kro-skop', 'Mi-kro-sko-pe', 'microscope'),
  noun('der Mut', null),
  noun('das Sieb', 'Sie-be'),
  built('die Ge-sund-heit', 'Gesund>heit'),
  built('die Ü-bung', 'Üb>ung'),
  adjective('schräg'),
  verb('len-ken'),
  verb('mer-ken'),
  verb('pie-pen'),
  verb('pum-pen'),
  verb('qua-ken'),
  verb('stin-ken'),
  verb('stop-pen'),
  verb('tan-ken'),
];
