const LETTER_COUNT = 26;

/** Formats a number from 1 as letters: 1 is "A", 26 is "Z" and 27 is "AA". */
function formatLetters(sampleNumber: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + ((sampleNumber - 1) % LETTER_COUNT));
  const prefixNumber = Math.floor((sampleNumber - 1) / LETTER_COUNT);
  return prefixNumber > 0 ? formatLetters(prefixNumber) + letter : letter;
}

/** Formats the automatic code of a sample: ("ST-014", 1) is "ST-014-A". */
export function formatSampleCode(stationCode: string, sampleNumber: number): string {
  return `${stationCode}-${formatLetters(sampleNumber)}`;
}
