import { isDeepStrictEqual } from "node:util";

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function subtractItems(items: readonly unknown[], otherItems: readonly unknown[]): unknown[] {
  return items.filter((item) => !otherItems.some((otherItem) => isDeepStrictEqual(item, otherItem)));
}

/** Returns one message for each difference below `keyPath`. Arrays are compared as sets. */
export function listDifferences(keyPath: string, actual: unknown, expected: unknown): string[] {
  if (Array.isArray(actual) && Array.isArray(expected)) {
    return [
      ...subtractItems(actual, expected).map((item) => `${keyPath}: unexpected ${JSON.stringify(item)}`),
      ...subtractItems(expected, actual).map((item) => `${keyPath}: missing ${JSON.stringify(item)}`),
    ];
  }
  if (isRecord(actual) && isRecord(expected)) {
    const keys = Object.keys({ ...expected, ...actual });
    return keys.flatMap((key) => listDifferences(`${keyPath}.${key}`, actual[key], expected[key]));
  }
  if (actual === expected) return [];
  return [`${keyPath}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}
