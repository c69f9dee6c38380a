/** The server that answers the API also serves this page. */
export function serverAddress(): string {
  return window.location.origin;
}
