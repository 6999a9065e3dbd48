import { parseRegExpLiteral, type AST } from "@eslint-community/regexpp";

/** A shorter literal occurs in most texts, so tracking it costs more time than it saves. */
const MIN_LITERAL_LENGTH = 3;

/** A literal that a text must contain, or terms of which it must meet `minCount`. */
export type Requirement = string | { minCount: number; terms: Requirement[] };

/** Throughout this module, undefined is the requirement that every text meets. */
function requireAll(candidates: (Requirement | undefined)[]): Requirement | undefined {
  const terms = candidates.filter((term) => term !== undefined);
  return terms.length > 1 ? { minCount: terms.length, terms } : terms[0];
}

function requireAny(terms: (Requirement | undefined)[]): Requirement | undefined {
  if (!terms.every((term) => term !== undefined)) return undefined;
  return terms.length > 1 ? { minCount: 1, terms } : terms[0];
}

/** Returns the runs of consecutive plain characters: "vap" and "ing" for /vape?ing/. */
function extractLiterals(elements: AST.Element[]): string[] {
  const literals = [];
  let literal = "";
  for (const element of elements) {
    if (element.type === "Character") {
      literal += String.fromCodePoint(element.value);
    } else {
      literals.push(literal);
      literal = "";
    }
  }
  return [...literals, literal].filter(({ length }) => length >= MIN_LITERAL_LENGTH);
}

function deriveFromNode(node: AST.Node): Requirement | undefined {
  switch (node.type) {
    case "Pattern":
    case "Group":
      return requireAny(node.alternatives.map(deriveFromNode));
    case "Alternative":
      return requireAll([...extractLiterals(node.elements), ...node.elements.map(deriveFromNode)]);
    case "Quantifier":
      return node.min > 0 ? deriveFromNode(node.element) : undefined;
    default:
      // Ignoring a node, such as a class or a lookahead, only lets more texts through.
      return undefined;
  }
}

/**
 * Returns a requirement that every text matching `pattern` meets, or undefined if there is none.
 * For /want(?:ed)? to (?:die|vanish)/ it is "want", " to " and one of "die" and "vanish".
 */
export function deriveRequirement(pattern: RegExp): Requirement | undefined {
  // Literals are compared by case. The ES2024 grammar also rejects inline flags, as in (?i:a).
  if (pattern.ignoreCase) return undefined;
  return deriveFromNode(parseRegExpLiteral(pattern, { ecmaVersion: 2024 }).pattern);
}
