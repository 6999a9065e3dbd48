/** Canonical spelling, then the slang and misspellings that stand for it. */
const VARIANTS = {
  "going to": ["gonna", "gunna", "imma", "ima", "finna"],
  "kill myself": ["kms", "kys", "killmyself"],
  "self harm": ["selfharm", "selfharming", "selfharmed"],
  "want to": ["wanna", "wana", "wanta", "wantto"],
  be: ["b"],
  dead: ["ded"],
  die: ["dye"],
  dont: ["dnt"],
  dying: ["dieing"],
  kill: ["unalive", "unlive"],
  killing: ["killin", "unaliving"],
  life: ["lyf", "lyfe"],
  live: ["liv"],
  living: ["livin", "liveing"],
  myself: ["meself", "mysef", "maself"],
  nobody: ["noone", "no1"],
  suicide: ["sewerslide", "sewercide"],
  to: ["2"],
  want: ["wnt"],
  would: ["wud", "wld"],
};

const CANONICAL_SPELLINGS = new Map(
  Object.entries(VARIANTS).flatMap(([canonical, variants]) =>
    variants.map((variant) => [variant, canonical] as const),
  ),
);

/** Words that are recognised despite doubled or dropped repeats ("kil", "diiie") and digits ("k1ll"). */
const KEYWORDS: Record<string, RegExp> = {
  anymore: /^an+y?mo+re*$/,
  better: /^bet+(?:er|a|r)$/,
  dead: /^d+e+a+d+$/,
  die: /^d+i+e+$/,
  disappear: /^dis+ap+ea?re?$/,
  kill: /^k+[i*]*l+$/,
  myself: /^m+y+(?:s+e+l+f+e?|slef|sefl|slf|selv|esl?f)$/,
  overdose: /^over?do[sz]e?$/,
  suicide: /^s(?:u+[ie*]*|iu|oo+i?|ew[ie]|\*+i?)[cs]+[iy*]*e?d+(?:e*|i?[ae]l+y?|le|ality)$/,
};

const LOOKALIKE_LETTERS: Record<string, string> = {
  "0": "o",
  "1": "i",
  "3": "e",
  "4": "a",
  "5": "s",
  "@": "a",
  $: "s",
};

function normalizeWord(word: string): string {
  const letters = /[a-z]/.test(word)
    ? word.replace(/[01345@$]/g, (symbol) => LOOKALIKE_LETTERS[symbol] ?? symbol)
    : word;
  const keyword = Object.entries(KEYWORDS).find(([, pattern]) => pattern.test(letters));
  return CANONICAL_SPELLINGS.get(word) ?? keyword?.[0] ?? letters.replaceAll("*", "");
}

/**
 * Reduces English text to lower-case words in canonical spelling, without apostrophes, separated
 * by single spaces. Clause punctuation becomes the word ".".
 */
export function normalizeText(text: string): string {
  const words = text
    .replace(/['`´‘’ʼ]/g, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g, "")
    .toLowerCase()
    .replace(/([a-z])!(?=[a-z])/g, "$1i")
    .match(/[a-z0-9@$*]+|[.,;:!?]/g);

  return (words ?? [])
    .map((word) => (/[.,;:!?]/.test(word) ? "." : normalizeWord(word)))
    .join(" ")
    .replace(/ +/g, " ")
    .replace(/\bmy self\b(?! (?:esteem|respect|control|worth|confidence|image))/g, "myself")
    .replace(/\bany (?:more|longer)\b/g, "anymore")
    .replace(/\bno one\b/g, "nobody")
    .replace(/\b(?:do|did|does) not\b/g, "dont")
    .replace(/\bcan ?not\b/g, "cant");
}
