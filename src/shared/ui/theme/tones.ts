import type { TextColor } from '../Text';

export type Tone =
  | 'neutral'
  | 'info'
  | 'success'
  | 'warning'
  | 'destructive'
  | 'violet'
  | 'teal';

interface ToneStyle {
  /** Colour of text and icons. */
  color: TextColor;
  surfaceClass: string;
  borderClass: string;
  /** Saturated fill, for bars and dots. */
  fillClass: string;
}

export const TONES: Record<Tone, ToneStyle> = {
  neutral: {
    color: 'muted-foreground',
    surfaceClass: 'bg-muted',
    borderClass: 'border-muted-foreground',
    fillClass: 'bg-muted-foreground',
  },
  info: {
    color: 'info',
    surfaceClass: 'bg-info-surface',
    borderClass: 'border-chart-blue',
    fillClass: 'bg-chart-blue',
  },
  success: {
    color: 'success',
    surfaceClass: 'bg-success-surface',
    borderClass: 'border-success',
    fillClass: 'bg-chart-green',
  },
  warning: {
    color: 'warning',
    surfaceClass: 'bg-warning-surface',
    borderClass: 'border-warning',
    fillClass: 'bg-chart-amber',
  },
  destructive: {
    color: 'destructive',
    surfaceClass: 'bg-destructive-surface',
    borderClass: 'border-destructive',
    fillClass: 'bg-chart-red',
  },
  violet: {
    color: 'violet',
    surfaceClass: 'bg-violet-surface',
    borderClass: 'border-violet',
    fillClass: 'bg-chart-violet',
  },
  teal: {
    color: 'teal',
    surfaceClass: 'bg-teal-surface',
    borderClass: 'border-teal',
    fillClass: 'bg-teal',
  },
};
