import { colors } from '../../theme';

/** The colours of whatever the child has marked, by the state of the board. */
export default {
  open: { line: colors.title, fill: colors.answerBox },
  wrong: { line: colors.help, fill: colors.helpFill },
  solved: { line: colors.right, fill: colors.rightFill },
};
