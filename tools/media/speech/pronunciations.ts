/** Words that the voice gets wrong by itself, in lower case, with their IPA. */
export const pronunciations: Record<string, string> = {
  häuschen: 'ˈhɔʏs.çən',
  häschen: 'ˈhɛːs.çən',
  mäuschen: 'ˈmɔʏs.çən',
};
