export interface ProgressProps {
  /** From 0 to 100; other values are clamped. */
  percent: number;
  /** The accessible name. */
  label: string;
}

export function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, Math.round(percent) || 0));
}

export function getProgressAccessibilityProps({
  percent,
  label,
}: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': clampPercent(percent),
  } as const;
}
