export const colors = {
  ground: '#EEF2FF',
  card: '#FFFFFF',
  softFill: '#DDE3F5',
  ink: '#1A2259',
  quiet: '#5A6AA8',
  title: '#2563EB',
  progress: '#4A6CF7',
  track: '#C7D4FF',
  activeTab: '#4F46E5',
  button: '#1A3A6B',
  disabled: '#A0AECC',
  answerBox: '#D6E8FB',
  answerBorder: '#89B8F0',
  right: '#15803D',
  rightFill: '#DCFCE7',
  help: '#C2410C',
  helpFill: '#FFF7ED',
  helpBorder: '#FED7AA',
  danger: '#B91C1C',
  dangerFill: '#FEF2F2',
  star: '#F59E0B',
  gold: '#F5C97A',
  scrim: 'rgba(26, 34, 89, 0.55)',
};

/** The fonts' PostScript names. Never combine them with `fontWeight`. */
export const fonts = { regular: 'Andika', bold: 'Andika-Bold' };

export const fontSizes = { small: 14, adult: 16, body: 18, lead: 22, word: 28 };

export const radii = { card: 24, tile: 16, pill: 999 };

export const shadows = {
  card: '0 3px 8px rgba(176, 186, 223, 0.4)',
  raised: '0 2px 0 #B0BADF',
};

export const layout = {
  gutter: 16,
  target: 48,
  maxWidth: 640,
  /** Below this window height, screens take their compact form. */
  shortHeight: 760,
};
