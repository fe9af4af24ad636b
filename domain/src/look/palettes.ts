// Shared by the app and by the pages and mail that the server draws.

const light = {
  page: '#FAF9FA',
  surface: '#FFFFFF',
  sunken: '#F2EFF2',
  line: '#E8E4E8',
  outline: '#918891',
  ink: '#1B141A',
  muted: '#675F67',
  accent: '#B0215F',
  'accent-tint': '#FCECF3',
  'on-accent': '#FFFFFF',
  success: '#0B6E4A',
  'success-tint': '#E4F6ED',
  warning: '#8A4B00',
  'warning-tint': '#FDF1D8',
  danger: '#B72222',
  'danger-tint': '#FDEBEA',
  info: '#1B5CA8',
  'info-tint': '#E8F1FC',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#121013',
  surface: '#1C191E',
  sunken: '#28242B',
  line: '#322D35',
  outline: '#766D78',
  ink: '#F5F1F4',
  muted: '#ABA2AB',
  accent: '#F58CB8',
  'accent-tint': '#3A1B29',
  'on-accent': '#1F0A14',
  success: '#6FD7A8',
  'success-tint': '#142F25',
  warning: '#F3C06A',
  'warning-tint': '#352810',
  danger: '#FB9A92',
  'danger-tint': '#3C1B1A',
  info: '#8EBEF7',
  'info-tint': '#16283F',
};

export const palettes = { light, dark };
