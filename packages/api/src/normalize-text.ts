/** Matches `word` with one insertion, deletion, substitution or transposition after its initial. */
function buildTypoPattern(word: string): string {
  const endings = Array.from(word.slice(1), (letter, offset) => {
    const [head, tail] = [word.slice(1, offset + 1), word.slice(offset + 2)];
    return `${head}(?:[a-z*]?${letter}?${tail}|${tail.charAt(0)}${letter}${tail.slice(1)})`;
  });
  return `${word.charAt(0)}(?:${endings.join("|")})`;
}

/** A canonical spelling, and a pattern for its slang, misspellings and stretched forms. */
const SPELLING_VARIANTS = {
  "going to": "gonna|gunna|imm?a|finna",
  "self harm": "self?harm[a-z]*|slef harm[a-z]*|self hram|my self harm[a-z]*",
  "kill myself": "kms|kys|kmsing|killmyself",
  "want to": "wann?a|wantt?[ao]|want too",
  about: "bout|abt",
  anymore: "an+y?mo+re*|any (?:more|longer)|ne ?more",
  be: "b",
  better: "bet+(?:er|a|r)",
  burden: `${buildTypoPattern("burden")}|birden`,
  cant: "can ?not",
  dead: "d+e+a+d+|ded",
  die: "d+i+e+|dye(?= \\.| ?$| (?:so|lol|tbh|already|sometimes))",
  disappear: `${buildTypoPattern("disappear")}|dis+ap+ea?re?`,
  dont: "dnt|do not",
  dying: "dieing|dyin|dyeing(?! (?:my|hair|fabric|wool|yarn|clothes))",
  exist: "exsist|excist|egsist",
  hate: "h8",
  kill: "k+[i*]*l+|k\\*+l*",
  killing: "kil+ing?",
  life: "lyfe?",
  live: "liv",
  living: "livin|liveing",
  myself: `${buildTypoPattern("myself")}|m+[yea]s+e+l+f+e?|mysel|my self(?! (?:esteem|respect|control|worth|confidence|image))`,
  km: "\\d+ kms",
  nobody: "no ?one|noi|no body",
  overdose: "over? ?do[sz]e[ds]?|ov[re]dose",
  suicide: `${buildTypoPattern("suicide")}|${buildTypoPattern("suicidal")}|s(?:u+[ie*]*|iu|oo+i?|ew[ie]|\\*+i?)[cs]+[iy*]*e?d+(?:e*|i?[ae]l+y?|le|ality)|sewer ?[sc]l?id[eal]+`,
  to: "2",
  thinking: "thinkng|thinkig",
  unalive: "un alive|unalve",
  want: "wnt|wnat|watn",
  wish: "wsh|whish|wsih",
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

function joinLetters(spelledWord: string): string {
  return spelledWord.replace(/[ .-]/g, "");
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
    .replace(/\b[a-z](?:[ .-][a-z]\b){2,}/g, joinLetters)
    .replace(/[.,;:!?]+/g, " . ")
    .replace(/[^a-z\d*.]{2,}|[^a-z\d*. ]/g, " ")
    .replace(
      /\b(tak|think|end|cutt|hurt|harm|hang|jump|wak|go|be|hop|wish|want|burn|plann|try)in\b/g,
      "$1ing",
    )
    .replace(VARIANT_PATTERN, getCanonicalSpelling)
    .replaceAll("*", "")
    .trim();
}
