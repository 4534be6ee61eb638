const KING = /ei|au|eu|äu|ie|ai|aa|ee|oo|[aeiouäöü]/i;

/** Where a syllable's king stands, as [from, to). */
export function kingOf(syllable: string): [number, number] {
  const king = KING.exec(syllable.replace(/qu/i, 'qw'));
  if (!king) {
    throw new Error(`The syllable "${syllable}" has no king`);
  }
  return [king.index, king.index + king[0].length];
}
