import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * The first of these programs on PATH, or else in one of `otherFolders`.
 * @type {(names: string[], otherFolders?: string[]) => string | undefined}
 */
export function findProgram(names, otherFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter).filter(Boolean), ...otherFolders];
  const ending = process.platform === 'win32' ? '.exe' : '';
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name + ending))).find(existsSync);
}
