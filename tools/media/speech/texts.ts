import { allTasks } from '../../../src/content/catalogue';
import { spokenTextsOf } from '../../../src/content/speech';
import { spellingTips } from '../../../src/content/spellingTips';
import { topics } from '../../../src/content/topics';
import spoken from '../../../src/i18n/spoken';

/** Every text that the app can say, once. */
export function clipTexts(): string[] {
  return [
    ...new Set([
      ...allTasks().flatMap(spokenTextsOf),
      ...topics.map(topic => topic.hintText),
      ...Object.values(spoken),
      ...Object.values(spellingTips).map(({ tip }) => tip),
    ]),
  ];
}
