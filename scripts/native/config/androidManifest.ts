import { XMLParser } from "fast-xml-parser";

/** Attribute names have no namespace prefix: `node` is `tools:node`. */
export interface ManifestElement {
  name: string;
  node?: string;
  value?: string;
  resource?: string;
  exported?: string;
  foregroundServiceType?: string;
  "meta-data"?: ManifestElement[];
}

type ApplicationChildTag = "activity" | "meta-data" | "provider" | "receiver" | "service";

export interface AndroidManifest {
  "uses-permission"?: ManifestElement[];
  application?: { allowBackup?: string; dataExtractionRules?: string } & Partial<
    Record<ApplicationChildTag, ManifestElement[]>
  >;
}

const REPEATABLE_TAGS = ["activity", "exclude", "meta-data", "provider", "receiver", "service", "uses-permission"];

const parser = new XMLParser({
  attributeNamePrefix: "",
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: (tagName) => REPEATABLE_TAGS.includes(tagName),
});

export function parseAndroidXml<Root>(xml: string, rootTag: string): Root {
  return parser.parse(xml)[rootTag] as Root;
}

/** Returns the permissions that Gradle's manifest merger keeps: all but those marked `tools:node="remove"`. */
export function mergePermissions(manifests: readonly AndroidManifest[]): string[] {
  const permissions = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removedNames = permissions.filter(({ node }) => node === "remove").map(({ name }) => name);
  return [...new Set(permissions.map(({ name }) => name))].filter((name) => !removedNames.includes(name));
}

export function getApplicationElements(
  manifests: readonly AndroidManifest[],
  tags: readonly ApplicationChildTag[],
): ManifestElement[] {
  return manifests.flatMap(({ application }) => tags.flatMap((tag) => application?.[tag] ?? []));
}
