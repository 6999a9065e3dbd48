// Reads Swift source from stdin and prints its outline as JSON. See swift.ts.
const { readFileSync } = require("node:fs");

const { Language, Parser } = require("web-tree-sitter");

function findErrorLines(node) {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  if (!node.hasError) return [];
  const lines = node.children.flatMap(findErrorLines);
  return lines.length > 0 ? lines : [node.startPosition.row + 1];
}

function isDecodable(declaration) {
  return declaration
    .descendantsOfType("inheritance_specifier")
    .some(({ text }) => text === "Decodable");
}

function getProperties(declaration) {
  return Object.fromEntries(
    declaration
      .descendantsOfType("property_declaration")
      .map((property) => [
        property.childForFieldName("name").text,
        property.descendantsOfType("type_annotation")[0].lastChild.text,
      ]),
  );
}

async function printOutline() {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(require.resolve("tree-sitter-wasms/out/tree-sitter-swift.wasm")),
  );
  const { rootNode } = parser.parse(readFileSync(0, "utf8"));
  const decodableStructs = Object.fromEntries(
    rootNode
      .descendantsOfType("class_declaration")
      .filter(isDecodable)
      .map((struct) => [struct.childForFieldName("name").text, getProperties(struct)]),
  );
  console.log(JSON.stringify({ syntaxErrorLines: findErrorLines(rootNode), decodableStructs }));
}

void printOutline();
