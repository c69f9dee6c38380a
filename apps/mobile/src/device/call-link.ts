/** Only digits and a leading plus reach the dialer, so a stored number cannot carry a service code. */
export function callLink(number: string): string {
  return `tel:${number.trim().startsWith('+') ? '+' : ''}${number.replace(/\D/g, '')}`;
}
