/** A picked file is an object URL, which holds on to the file until it is revoked. */
export function discardTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
