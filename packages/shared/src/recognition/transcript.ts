/** Joins transcribed phrases with single spaces, skipping empty ones. */
export function joinPhrases(...phrases: string[]): string {
  return phrases
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .join(" ");
}
