/** Names can come from the server, so none may reach outside its folder. */
export function plainFileName(name: string): string {
  if (!/^[\w-][\w.-]{0,199}$/.test(name)) throw new Error(`"${name}" cannot be used as a file name.`);
  return name;
}
