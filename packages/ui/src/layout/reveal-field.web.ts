export function revealField(field: HTMLElement): void {
  field.scrollIntoView({ block: 'nearest' });
}
