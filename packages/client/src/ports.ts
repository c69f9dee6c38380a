/** One open SQLite file. */
export interface SqlConnection {
  /** Runs any statement, and gives its rows. */
  all(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** One account's files. */
export interface FileShelf {
  /** Atomic and durable. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  removeAll(): Promise<void>;
}

/** One saved piece of text. */
export interface TextSlot {
  read(): Promise<string | null>;
  /** Null clears it. */
  write(text: string | null): Promise<void>;
}

/** What the client needs of the device on which it runs. */
export interface DevicePorts {
  openDatabase(accountId: string): Promise<SqlConnection>;
  deleteDatabase(accountId: string): Promise<void>;
  files(accountId: string): FileShelf;
  newId(): string;
  sha256Hex(bytes: Uint8Array): Promise<string>;
  now(): Date;
}
