export interface Voice {
  id: string;
  /** A name fit to show, such as "Samantha" or "Voice 2". */
  name: string;
  /** Accent and quality, such as "United Kingdom · Enhanced". */
  description: string;
}

export interface Utterance {
  text: string;
  /** Null selects the default English voice. */
  voiceId: string | null;
  rate: number;
  onStart(): void;
  onDone(): void;
  onError(error: unknown): void;
}

export interface SpeechEngine {
  /** Lists the English voices that need no network. */
  getVoices(): Promise<Voice[]>;
  /** May fail without calling any callback, and `stop` may call `onDone`. */
  speak(utterance: Utterance): void;
  stop(): Promise<void>;
}
