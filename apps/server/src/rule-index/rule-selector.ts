import { AhoCorasick } from "@monyone/aho-corasick/fast";

import { deriveRequirement, type Requirement } from "./requirement";

/** Tracks one requirement, which is met once `count` reaches `minCount`. */
interface Counter<Rule> {
  minCount: number;
  count: number;
  /** The search that `count` belongs to. Comparing it saves resetting every counter. */
  searchId: number;
  /** The counters that have this requirement as a term. */
  parents: Counter<Rule>[];
  /** The rules that have this as their whole requirement. */
  rules: Rule[];
}

interface Search<Rule> {
  id: number;
  selectedRules: Rule[];
}

function incrementCounter<Rule>(counter: Counter<Rule>, search: Search<Rule>): void {
  counter.count = counter.searchId === search.id ? counter.count + 1 : 1;
  counter.searchId = search.id;
  if (counter.count !== counter.minCount) return;
  for (const rule of counter.rules) search.selectedRules.push(rule);
  for (const parent of counter.parents) incrementCounter(parent, search);
}

/**
 * Indexes `rules` by the literals that their patterns require. The returned function leaves out
 * the rules whose literals `text` lacks, and never a rule that matches it.
 */
export function createRuleSelector<Rule extends { pattern: RegExp }>(rules: Rule[]) {
  // Patterns repeat the same word lists, so equal requirements share a counter.
  const countersByKey = new Map<string, Counter<Rule>>();
  const countersByLiteral = new Map<string, Counter<Rule>>();

  function addCounter(requirement: Requirement): Counter<Rule> {
    const key = JSON.stringify(requirement);
    const existingCounter = countersByKey.get(key);
    if (existingCounter) return existingCounter;

    const isLiteral = typeof requirement === "string";
    const minCount = isLiteral ? 1 : requirement.minCount;
    const counter: Counter<Rule> = { minCount, count: 0, searchId: 0, parents: [], rules: [] };
    countersByKey.set(key, counter);
    if (isLiteral) countersByLiteral.set(requirement, counter);
    else for (const term of requirement.terms) addCounter(term).parents.push(counter);
    return counter;
  }

  const unindexedRules: Rule[] = [];
  for (const rule of rules) {
    const requirement = deriveRequirement(rule.pattern);
    if (requirement === undefined) unindexedRules.push(rule);
    else addCounter(requirement).rules.push(rule);
  }

  const literalMatcher = new AhoCorasick([...countersByLiteral.keys()]);
  let searchCount = 0;

  return function selectRules(text: string): Rule[] {
    searchCount += 1;
    const search = { id: searchCount, selectedRules: [...unindexedRules] };
    for (const { keyword } of literalMatcher.matchInText(text)) {
      const counter = countersByLiteral.get(keyword);
      if (counter) incrementCounter(counter, search);
    }
    return search.selectedRules;
  };
}
