const LETTER_WORDS = [
  ...'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike'.split(' '),
  ...'November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'.split(' '),
];

/** "1C4" as "1 · Charlie · 4", for reading over a bad line. */
export function spellAloud(text: string): string {
  return [...text].map((sign) => LETTER_WORDS.find((word) => word.startsWith(sign)) ?? sign).join(' · ');
}
