import type { RefObject } from "react";
import type { View } from "react-native";

export interface PixelSize {
  width: number;
  height: number;
}

/** The share calls resolve when the sheet is used or dismissed, and reject when sharing is unavailable. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Renders the mounted view to a PNG of exactly `size` pixels and shares that file. */
  shareViewImage(viewRef: RefObject<View | null>, size: PixelSize): Promise<void>;
  copyText(text: string): Promise<void>;
}
