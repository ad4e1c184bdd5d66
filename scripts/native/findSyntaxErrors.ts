import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

function describeSyntaxError(node: SgNode): string | null {
  if (node.kind() === "ERROR") return `cannot parse "${node.text().split("\n")[0]}"`;
  // The parser recovers from a missing token by inserting a zero-width node, not an ERROR node.
  const { start, end } = node.range();
  return start.index === end.index ? `missing "${node.kind()}"` : null;
}

function collectSyntaxErrors(filePath: string, parent: SgNode): string[] {
  return parent.children().flatMap((node) => {
    const description = describeSyntaxError(node);
    if (description === null) return collectSyntaxErrors(filePath, node);
    const { line, column } = node.range().start;
    return [`${filePath}:${line + 1}:${column + 1}: ${description}`];
  });
}

/** Parses Swift or Kotlin, chosen by the extension of `filePath`. Parsing finds no wrong name or type. */
export function findSyntaxErrors(filePath: string, source: string): string[] {
  const language = path.extname(filePath) === ".swift" ? "swift" : "kotlin";
  return collectSyntaxErrors(filePath, parse(language, source).root());
}
