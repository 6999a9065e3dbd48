interface TrieNode<Value> {
  children: Map<number, TrieNode<Value>>;
  value?: Value;
}

/** Finds which of many literals a text contains, in a time that does not grow with their count. */
export class LiteralTrie<Value> {
  readonly #root: TrieNode<Value> = { children: new Map() };

  insert(literal: string, value: Value): void {
    let node = this.#root;
    for (let index = 0; index < literal.length; index += 1) {
      const charCode = literal.charCodeAt(index);
      const child = node.children.get(charCode) ?? { children: new Map() };
      node.children.set(charCode, child);
      node = child;
    }
    node.value = value;
  }

  /** Returns the value of each literal in `text`, once per occurrence. */
  findValues(text: string): Value[] {
    const values = [];
    for (let start = 0; start < text.length; start += 1) {
      let node: TrieNode<Value> | undefined = this.#root;
      for (let index = start; node && index < text.length; index += 1) {
        node = node.children.get(text.charCodeAt(index));
        if (node?.value !== undefined) values.push(node.value);
      }
    }
    return values;
  }
}
