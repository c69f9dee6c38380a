export type Tone = 'neutral' | 'action' | 'good' | 'caution' | 'danger';
export type InkTone = Tone | 'ink' | 'secondary' | 'faint' | 'on-action';

// Written out in full, because Tailwind finds classes by reading the source.
export const TONES: Record<Tone, { tint: string; outline: string; solid: string; wash: string }> = {
  neutral: { tint: 'bg-inset', outline: 'border-outline', solid: 'bg-secondary', wash: 'bg-secondary/10' },
  action: { tint: 'bg-action-tint', outline: 'border-action/20', solid: 'bg-action', wash: 'bg-action/10' },
  good: { tint: 'bg-good-tint', outline: 'border-good/20', solid: 'bg-good', wash: 'bg-good/10' },
  caution: { tint: 'bg-caution-tint', outline: 'border-caution/20', solid: 'bg-caution', wash: 'bg-caution/10' },
  danger: { tint: 'bg-danger-tint', outline: 'border-danger/20', solid: 'bg-danger', wash: 'bg-danger/10' },
};

export const FLOATING_SHADOW = { boxShadow: '0 8px 24px rgba(6, 9, 21, 0.12)' };
export const RESTING_SHADOW = { boxShadow: '0 4px 16px rgba(6, 9, 21, 0.05)' };
