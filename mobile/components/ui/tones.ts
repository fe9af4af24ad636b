export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** Each tone's text colour and its two fills. Tailwind needs class names written out whole. */
export const TONES = {
  neutral: { ink: 'muted', tint: 'bg-sunken', solid: 'bg-muted' },
  accent: { ink: 'accent', tint: 'bg-accent-tint', solid: 'bg-accent' },
  success: { ink: 'success', tint: 'bg-success-tint', solid: 'bg-success' },
  warning: { ink: 'warning', tint: 'bg-warning-tint', solid: 'bg-warning' },
  danger: { ink: 'danger', tint: 'bg-danger-tint', solid: 'bg-danger' },
  info: { ink: 'info', tint: 'bg-info-tint', solid: 'bg-info' },
} as const satisfies Record<Tone, object>;
