// In ems, a little over those of Helvetica, Arial and Roboto, so that a page's text never needs more room than planned.
function widthOf(character: string): number {
  if (/[ .,:;!|'ijlft()I]/.test(character)) return 0.35;
  if (/[mwMW@%—]/.test(character)) return 1.02;
  if (/[A-Z&À-Þ]/.test(character)) return 0.78;
  if (character === '\t') return 3;
  return character < '\u0250' ? 0.59 : 1.25;
}

/** Where a print engine will at most break the text. Joined again, the lines are exactly the text. */
export function wrapLines(text: string, lineEms: number): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  const endLine = (): void => {
    lines.push(line);
    [line, used] = ['', 0];
  };
  for (const word of text.match(/[^ \n]+ *| +|\n/g) ?? []) {
    const characters = [...word];
    const width = characters.reduce((sum, character) => sum + widthOf(character), 0);
    if (word !== '\n' && line && used + width > lineEms) endLine();
    for (const character of characters) {
      if (character !== '\n' && used + widthOf(character) > lineEms) endLine();
      line += character;
      used += widthOf(character);
    }
    if (word === '\n') endLine();
  }
  return line ? [...lines, line] : lines;
}
