/** A canonical spelling, and a pattern for its slang, misspellings and stretched forms. */
const SPELLING_VARIANTS = {
  "going to": "gonna|gunna|imm?a|finna",
  "kill myself": "kms|kys|killmyself",
  "self harm": "selfharm[a-z]*|my self harm[a-z]*",
  "want to": "wann?a|wantt?[ao]|want too",
  about: "bout|abt",
  anymore: "an+y?mo+re*|any (?:more|longer)",
  be: "b",
  better: "bet+(?:er|a|r)",
  cant: "can ?not",
  dead: "d+e+a+d+|ded",
  die: "d+i+e+|dye(?= \\.| ?$)",
  disappear: "dis+ap+ea?re?",
  dont: "dnt|do not",
  dying: "dieing",
  kill: "k+[i*]*l+|k\\*+l*",
  killing: "kil+ing?",
  life: "lyfe?",
  live: "liv",
  living: "livin|liveing",
  myself:
    "m+[yea](?:s+e+l+f+e?|slef|sefl|se?lf|sef|selv|eslf)|my self(?! (?:esteem|respect|control|worth|confidence|image))",
  km: "\\d+ kms",
  nobody: "no ?one|noi",
  overdose: "over? ?do[sz]e?",
  suicide:
    "s(?:u+[ie*]*|iu|oo+i?|ew[ie]|\\*+i?)[cs]+[iy*]*e?d+(?:e*|i?[ae]l+y?|le|ality)|sewer ?[sc]l?id[eal]+",
  to: "2",
  thinking: "thinkin|thinkng",
  want: "wnt",
  without: "w o|with out|wihtout|withot",
  would: "wud|wld",
};

const CANONICAL_SPELLINGS = Object.keys(SPELLING_VARIANTS);
const VARIANT_PATTERN = new RegExp(
  `\\b(?:(${Object.values(SPELLING_VARIANTS).join(")|(")}))\\b`,
  "g",
);

const LOOKALIKE_LETTERS: Record<string, string> = {
  "0": "o",
  "1": "i",
  "3": "e",
  "4": "a",
  "5": "s",
  "@": "a",
  $: "s",
};

function removeDiacritics(text: string): string {
  return text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
}

function replaceLookalikes(text: string): string {
  return text.replace(/[01345@$]/g, (symbol) => LOOKALIKE_LETTERS[symbol] ?? symbol);
}

/** `VARIANT_PATTERN` has one capture group per canonical spelling, in the same order. */
function getCanonicalSpelling(variant: string, ...groups: unknown[]): string {
  return CANONICAL_SPELLINGS[groups.indexOf(variant)] ?? variant;
}

/**
 * Reduces English text to lower-case words in canonical spelling, without apostrophes, separated
 * by single spaces. Clause punctuation becomes the word ".".
 */
export function normalizeText(text: string): string {
  return text
    .replace(/['`´‘’ʼ\u00ad\u200b-\u200f\u2060\ufeff]/g, "")
    .replace(/[\u0080-\uffff]+/g, removeDiacritics)
    .toLowerCase()
    .replace(/\b([a-z]{1,3})!(?=[a-z])/g, "$1i")
    .replace(/[a-z][\d@$]+|[\d@$]+(?=[a-z])/g, replaceLookalikes)
    .replace(/[.,;:!?]+/g, " . ")
    .replace(/[^a-z\d*.]{2,}|[^a-z\d*. ]/g, " ")
    .replace(VARIANT_PATTERN, getCanonicalSpelling)
    .replaceAll("*", "")
    .trim();
}
