export default {
  count: 'Du hast {{number}} von {{total}} Pokalen.',
  earned: 'Gewonnen!',
  notEarned: 'noch nicht gewonnen',
};
