export const lightColors = {
  background: '#FFFFFF',
  surface: '#F7F7F3',
  surfaceRaised: '#EDEDE8',
  border: '#E5E5E0',
  controlBorder: '#8A8A8A',
  text: '#0A0A0A',
  textSecondary: '#555555',
  textMuted: '#696969',
  accent: '#EFA04E',
  textOnAccent: '#0A0A0A',
  accentText: '#96530A',
  accentBackground: '#FDF1E2',
  success: '#55653F',
  successBackground: '#EDF1E6',
  danger: '#B0431A',
  dangerBackground: '#FCECE5',
  inverseBackground: '#0A0A0A',
  inverseText: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#242424',
  surface: '#2E2E2E',
  surfaceRaised: '#383838',
  border: '#3D3D3D',
  controlBorder: '#7A7A7A',
  text: '#EDEDE8',
  textSecondary: '#B8B8B8',
  textMuted: '#A3A3A3',
  accent: '#EFA04E',
  textOnAccent: '#0A0A0A',
  accentText: '#EFA04E',
  accentBackground: '#3D3226',
  success: '#A9B794',
  successBackground: '#2F3429',
  danger: '#F28B62',
  dangerBackground: '#3F2C25',
  inverseBackground: '#F5F5F0',
  inverseText: '#0A0A0A',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};
