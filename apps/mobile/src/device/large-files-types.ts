/** One of an account's files that is too large for memory, and so is written part by part. */
export interface FileDraft {
  append(bytes: Uint8Array): Promise<void>;
  saveAs(name: string): Promise<void>;
}

export interface ByteRange {
  offset: number;
  length: number;
}
