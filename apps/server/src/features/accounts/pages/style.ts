import { palettes, type Palette } from '@companion/config/tokens.ts';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');
}

// The font is the web build's, so a browser fetches it once for both.
export const STYLE = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(/fonts/inter-latin.woff2); }
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page); color: var(--ink); font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere; -webkit-font-smoothing: antialiased; -webkit-tap-highlight-color: transparent;
}
main { display: grid; gap: 20px; max-width: 440px; margin: auto; padding: clamp(20px, 10vw - 20px, 10vh) 20px 32px; }
main, form, section, header { grid-template-columns: minmax(0, 1fr); }
header { display: grid; gap: 4px; }
h1 { font-size: min(2rem, 13vw); line-height: 1.25; font-weight: 700; letter-spacing: -0.02em; }
header p, .note { color: var(--secondary); }
strong { color: var(--ink); font-weight: 600; }
.brand { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; margin-bottom: 16px; font-weight: 600; }
.brand svg { flex: none; width: 40px; height: 40px; padding: 8px; border-radius: 12px; background: var(--accent); }
.brand span { flex: 1 1 6em; }
.brand small {
  padding: 4px 12px; border-radius: 99px; background: var(--caution-tint); color: var(--caution); font-size: 0.75rem;
}
.card { display: grid; gap: 16px; padding: 20px; border: 1px solid var(--outline); border-radius: 28px; background: var(--card); }
section { display: grid; gap: 12px; }
label { display: block; font-size: 0.875rem; line-height: 1.43; font-weight: 600; }
.field { display: grid; gap: 6px; }
.field > input {
  width: 100%; min-height: 52px; padding: 12px 16px; border: 1px solid var(--field-outline); border-radius: 16px;
  background: var(--card); color: inherit; font: inherit;
}
.field > input[readonly] { border-color: transparent; background: var(--inset); color: var(--secondary); }
.field > input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
.field > input:focus-visible { outline-offset: -1px; }
.check { display: flex; align-items: center; margin-left: -12px; font-weight: 500; }
.check input { appearance: none; flex: none; display: grid; place-content: center; width: 48px; height: 48px; border-radius: 16px; }
.check input::before {
  content: ''; width: 20px; height: 20px; border: 2px solid var(--field-outline); border-radius: 8px;
  color: var(--on-action); font: 700 16px/20px system-ui; text-align: center;
}
.check input:checked::before { content: '✓'; border-color: var(--danger); background: var(--danger); }
.note, .error, .alert { font-size: 0.875rem; line-height: 1.43; }
.error, .alert { color: var(--danger); font-weight: 500; }
.alert { padding: 12px 16px; border-radius: 16px; background: var(--danger-tint); }
.divider, section .note { text-align: center; }
button, a {
  display: grid; place-items: center; width: 100%; min-height: 52px; padding: 8px 16px; border: 1px solid transparent;
  border-radius: 16px; background: none; color: var(--action); font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer;
}
.primary { background: var(--action); color: var(--on-action); }
.danger { background: var(--danger); color: var(--on-action); }
.outlined { border-color: var(--outline); background: var(--card); color: var(--ink); }
.tinted { background: var(--action-tint); }
.card a { min-height: 48px; margin: -8px 0 -12px; font-size: 0.875rem; }
.divider { display: flex; align-items: center; gap: 12px; color: var(--faint); font-size: 0.875rem; }
.divider::before, .divider::after { content: ''; flex: 1; border-top: 1px solid var(--outline); }
:focus-visible { outline: 2px solid var(--action); outline-offset: 2px; }
:is(button, a):hover { filter: brightness(0.96); }
:is(button, a):active { transform: scale(0.97); }
@media (prefers-reduced-motion: no-preference) { button, a { transition: transform 160ms; } }
`;
