/** Interface text that has a clip: `npm run media` speaks every value. */
export default {
  pickerHelp:
    'Tippe auf dein Tier. Ist dein Name nicht dabei, bitte einen Erwachsenen um Hilfe.',
  pathHelp:
    'Tippe auf ein Thema. Du darfst überall anfangen. Der leuchtende Kreis zeigt, was gut als Nächstes passt.',
  topicHelp:
    'Schau dir zuerst das Video an. Wähle dann eine Übung. In jeder Übung kannst du drei Sterne sammeln.',
  videoHelp:
    'Mit dem großen Knopf hältst du das Video an und spielst es weiter. Mit dem runden Pfeil beginnt es von vorn.',
  resultHelp:
    'Sterne bekommst du für Aufgaben, die du gleich und ohne Hilfe löst. Deine besten Sterne bleiben immer.',
  trophiesHelp:
    'Hier stehen deine Pokale. Bei den grauen Pokalen steht, wie du sie bekommst.',
  stopWarning: 'Wenn du jetzt aufhörst, gibt es für diese Übung keine Sterne.',
  lookAtSolution: 'Schau dir in Ruhe an, wie es richtig ist.',
};
