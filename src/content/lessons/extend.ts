import { dictation, gap, sort, typedGap, type Extras } from '../builders';
import { readLine } from '../builders/line';

type Options = {
  hint: string;
  /** The hint of tasks whose clue shows the extended form. */
  guidedHint: string;
  dictationHint: string;
  cluePrefix?: string;
  getExtendedForm: (word: string) => string;
};

/** Builders for topics whose solutions show a word beside its extended form. */
export function createExtendBuilders({
  hint,
  guidedHint,
  dictationHint,
  cluePrefix = '',
  getExtendedForm,
}: Options) {
  const buildGuidedGap = gap({
    prompt: 'Welcher Buchstabe fehlt?',
    hint: guidedHint,
  });
  const buildGap = gap({ prompt: 'Schwinge weiter. Was fehlt?', hint });
  const buildSort = sort({
    prompt: 'Sortiere: Welcher Buchstabe fehlt?',
    hint,
  });
  const buildTypedGap = typedGap({
    prompt: 'Schreibe den Buchstaben, der fehlt.',
    hint,
  });
  const buildDictation = dictation({
    prompt: 'Hör zu und schreibe das Wort.',
    hint: dictationHint,
  });

  function getSummary(text: string) {
    const { word } = readLine(text);
    return `${getExtendedForm(word)} – ${word}`;
  }

  return {
    fillGuidedGap: (text: string, wrong: string) =>
      buildGuidedGap(text, [wrong], {
        clue: cluePrefix + getExtendedForm(readLine(text).word),
        summary: getSummary(text),
      }),
    fillGap: (text: string, wrong: string, extras?: Extras) =>
      buildGap(text, [wrong], {
        ...extras,
        summary: extras?.summary ?? getSummary(text),
      }),
    sortWords: (baskets: Record<string, string[]>) =>
      buildSort(baskets, {
        summary: Object.values(baskets).flat().map(getSummary).join('\n'),
      }),
    typeLetter: (text: string) =>
      buildTypedGap(text, { summary: getSummary(text) }),
    writeWord: (text: string) =>
      buildDictation(text, { summary: getSummary(text) }),
  };
}
