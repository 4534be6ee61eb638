import { fingerprintOf, recordAll } from '../recorder';
import { scriptOf } from './script';

/** Changes whenever the text's sound would. */
export function recipeOf(text: string): string {
  return fingerprintOf(scriptOf(text));
}

/** For each printed text, the path of a trimmed and levelled mono WAV. */
export async function synthesize(
  texts: string[],
): Promise<Map<string, string>> {
  const wavs = await recordAll(texts.map(scriptOf));
  return new Map(texts.map((text, index) => [text, wavs[index]]));
}
