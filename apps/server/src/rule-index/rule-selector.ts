import { LiteralTrie } from "./literal-trie";
import { deriveRequirement, type Requirement } from "./requirement";

/** One requirement, which is met once `count` reaches `minCount`. */
interface Counter {
  minCount: number;
  count: number;
  /** The search that `count` belongs to. Comparing it saves resetting every counter. */
  searchId: number;
  parents: Counter[];
}

function incrementCounter(counter: Counter, searchId: number): void {
  counter.count = counter.searchId === searchId ? counter.count + 1 : 1;
  counter.searchId = searchId;
  if (counter.count !== counter.minCount) return;
  for (const parent of counter.parents) incrementCounter(parent, searchId);
}

function isMet(counter: Counter, searchId: number): boolean {
  return counter.searchId === searchId && counter.count >= counter.minCount;
}

/**
 * Indexes `rules` by the literals that their patterns require. The returned function leaves out
 * the rules whose literals `text` lacks, and never a rule that matches it.
 */
export function createRuleSelector<Rule extends { pattern: RegExp }>(rules: Rule[]) {
  const literalCounters = new LiteralTrie<Counter>();
  // Patterns repeat the same word lists, so equal requirements share a counter.
  const countersByKey = new Map<string, Counter>();

  function addCounter(requirement: Requirement): Counter {
    const key = JSON.stringify(requirement);
    const existingCounter = countersByKey.get(key);
    if (existingCounter) return existingCounter;

    const isLiteral = typeof requirement === "string";
    const minCount = isLiteral ? 1 : requirement.minCount;
    const counter: Counter = { minCount, count: 0, searchId: 0, parents: [] };
    countersByKey.set(key, counter);
    if (isLiteral) literalCounters.insert(requirement, counter);
    else for (const term of requirement.terms) addCounter(term).parents.push(counter);
    return counter;
  }

  const ruleCounters = rules.map(({ pattern }) => {
    const requirement = deriveRequirement(pattern);
    return requirement === undefined ? undefined : addCounter(requirement);
  });
  let searchId = 0;

  return function selectRules(text: string): Rule[] {
    searchId += 1;
    for (const counter of literalCounters.findValues(text)) incrementCounter(counter, searchId);
    return rules.filter((_, index) => {
      const counter = ruleCounters[index];
      return !counter || isMet(counter, searchId);
    });
  };
}
