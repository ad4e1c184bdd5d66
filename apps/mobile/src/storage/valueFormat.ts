import { z } from "zod/v3";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(`The value of key "${key}" has format version ${version}; the highest supported is ${FORMAT_VERSION}`);
  }
}

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns the envelope's unvalidated data, or undefined when `text` is not an envelope. */
export function parseEnvelope(key: string, text: string): unknown {
  let envelope: z.infer<typeof envelopeSchema>;
  try {
    envelope = envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
  if (envelope.version > FORMAT_VERSION) throw new NewerFormatError(key, envelope.version);
  return envelope.data;
}
