export function revealFocusedField(body: HTMLElement): void {
  body.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
}
