/** A name without its case and punctuation, so that "Mercedes Benz" is "MERCEDES-BENZ" and "Citroën" is "Citroen". */
export function nameKey(name: string): string {
  return name
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}
