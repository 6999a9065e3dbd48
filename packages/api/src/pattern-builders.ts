// These build regular expression sources for the output of `normalizeText`, which has no
// apostrophes and the word "." between clauses. Every gap is bounded, which bounds backtracking.

export function anyOf(...alternatives: string[]): string {
  return `(?:${alternatives.join("|")})`;
}

/** Matches up to `wordCount` further words of the same clause. */
export function skipWords(wordCount: number): string {
  return `(?: [a-z0-9]+){0,${wordCount}}`;
}

/** Matches `first` and `second` in either order, at most `wordCount` words or stops apart. */
export function matchNearby(first: string, second: string, wordCount: number): string {
  const gap = `(?: [a-z0-9.]+){0,${wordCount}} `;
  return anyOf(`(?:${first})${gap}(?:${second})`, `(?:${second})${gap}(?:${first})`);
}

export function compilePhrases(phrases: string[], flags?: string): RegExp {
  return new RegExp(`\\b${anyOf(...phrases)}\\b`, flags);
}
