/** Tailwind exposes each palette entry in kebab case: `bg-danger-tint`, `text-text-muted`. */
const light = {
  background: '#ffffff',
  header: '#e7ecec',
  input: '#e7ecec',
  neutralTint: '#e7ecec',
  card: '#eaf7f7',
  tint: '#cceded',
  border: '#b2d7d7',
  primary: '#008080',
  onPrimary: '#ffffff',
  onGradient: '#ffffff',
  onWhite: '#1c2b2b',
  text: '#1c2b2b',
  textMuted: '#526363',
  link: '#126363',
  danger: '#a20021',
  dangerTint: '#fbe9ec',
  warning: '#8a4b00',
  warningTint: '#fff1dc',
  success: '#1b6e1b',
  successTint: '#e2f3e2',
  chartBar: '#8cc6c6',
  /** Red on the white surfaces of an alarm screen, which are the same in both schemes. */
  alarm: '#a20021',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0c1717',
  header: '#142424',
  input: '#142424',
  neutralTint: '#253636',
  card: '#162929',
  tint: '#1d3f3f',
  border: '#294848',
  primary: '#4cc4c0',
  onPrimary: '#062222',
  onGradient: '#ffffff',
  onWhite: '#1c2b2b',
  text: '#eaf4f4',
  textMuted: '#9db4b4',
  link: '#7fd8d4',
  danger: '#ff8fa0',
  dangerTint: '#3b141c',
  warning: '#ffbd66',
  warningTint: '#38270d',
  success: '#84d684',
  successTint: '#16331a',
  chartBar: '#35605f',
  alarm: '#a20021',
};

export const PALETTES = { light, dark };

/** Dark to light. Text stays on the first two stops. */
export const GRADIENTS = {
  primary: ['#126363', '#008080', '#4aa5a5'],
  danger: ['#6b0016', '#a20021', '#b81d3a'],
  warning: ['#633500', '#8a4b00', '#b9772a'],
  neutral: ['#3d4b4b', '#526363', '#7a8a8a'],
} as const;

export type GradientTone = keyof typeof GRADIENTS;

/** The foreground and background of a badge, notice or icon tile. */
export const TONES = {
  primary: { foreground: 'link', background: 'tint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
