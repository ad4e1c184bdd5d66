import { XMLParser } from "fast-xml-parser";

/** With `preserveOrder`, each node is `{ "#text": text }` or `{ [elementName]: children }`. */
interface OsisNode {
  [name: string]: string | OsisNode[];
}

// `title` covers psalm titles, acrostic letters and the colophons of the epistles. The line and
// paragraph elements are empty milestones. The source drops the space beside a note.
const ELEMENTS_REPLACED_BY_SPACE = new Set(["note", "title", "speaker", "l", "lb", "div"]);

// Without the punctuation that follows it, "Selah" is a place name.
const SELAH = /(?:(?:Higgaion|Meditation)\.\s+)?Selah[.:—]/g;

const parser = new XMLParser({ preserveOrder: true, trimValues: false, parseTagValue: false });

function collectText(nodes: OsisNode[]): string {
  return nodes
    .flatMap((node) => Object.entries(node))
    .map(([name, content]) => {
      if (typeof content === "string") return content;
      // The element means small capitals, and a few hold "Lord" or "Jah".
      if (name === "divineName") return collectText(content).replace(/^\w+/, (word) => word.toUpperCase());
      return ELEMENTS_REPLACED_BY_SPACE.has(name) ? " " : collectText(content);
    })
    .join("");
}

export function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .replace(/ (?=[,.;:?!’”)—])|(?<=[‘“(—]) /g, "")
    .replace(/”(?=\p{L})/gu, "” ")
    .trim();
}

/** Returns the words of one verse, without headings, notes, pilcrows or "Selah". */
export function extractVerseText(markup: string): string {
  const nodes: OsisNode[] = parser.parse(`<verse>${markup}</verse>`);
  return normalizeSpacing(collectText(nodes).replaceAll("¶", "").replace(SELAH, ""));
}
