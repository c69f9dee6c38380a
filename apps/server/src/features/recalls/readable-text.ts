import { decodeHTML } from 'entities/decode';

const ACRONYMS =
  'ABS AWD CFR DOT ECM ECU EPS ESC FCA FMVSS GVWR HVAC LED LLC NHTSA ORC PCM SRS SUV TIPM TPMS TTY US USA VIN';
const PROPER_NAMES = [
  ...'January February March April June July August September October November December'.split(' '),
  ...['Canada', 'Mexico', 'Mopar', 'Takata', 'United States'],
  'Federal Motor Vehicle Safety Standard',
  'National Highway Traffic Safety Administration',
];

/** NHTSA's text without its markup, stray bytes and double spaces. */
export function plainText(raw: string): string {
  const untagged = raw.replace(/<\/?(?:a|b|i|u|em|strong|font|span)\b[^<>]*>/gi, '').replace(/<\/?[a-z][^<>]*>/gi, ' ');
  return decodeHTML(untagged)
    .replace(/(?<=\p{L})[\ufffd\x1a](?=[st]\b)/giu, '’')
    .replace(/[\s\p{Cc}\ufffd]+/gu, ' ')
    .replace(/ (?=[.,](?: |$))/g, '')
    .trim();
}

/** Gives a function that turns upper-case text into sentences, keeping the capitals of acronyms and of `names`. */
export function sentenceWriter(names: readonly string[] = []): (text: string) => string {
  const spellings = new Map(
    [...names, ...PROPER_NAMES, ...ACRONYMS.split(' ')].map((name) => [name.toLowerCase(), name]),
  );
  const known = [...spellings.keys()].sort((a, b) => b.length - a.length).map(RegExp.escape);
  const knownNames = new RegExp(`\\b(?:${known.join('|')})\\b`, 'g');
  return (text) => {
    // A few lower-case letters, as in a web address, do not make it mixed case.
    if ((text.match(/[a-z]/g)?.length ?? 0) * 10 > text.length) return text;
    return text
      .toLowerCase()
      .replace(/\((?:[a-z]{2,5})\)|\b[a-z]{1,3}\d\w*|\b\d+[a-z]{1,2}\d*\b(?<!\d(?:st|nd|rd|th))|\bu\.s\./g, (code) =>
        code.toUpperCase(),
      )
      .replace(knownNames, (name) => spellings.get(name) ?? name)
      .replace(/\bmay(?= \d)/g, 'May')
      .replace(/(?:^|(?<!\b(?:inc|co|corp|no|approx|lbs|e\.g|i\.e|U\.S))[.!?]["”)]? )["“(]?[a-z]/g, (start) =>
        start.toUpperCase(),
      );
  };
}
