const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 day" or "1,200 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Returns "4:05", or "1:04:05" from one hour on. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes.padStart(2, "0")}:${seconds}`;
}

/** Returns "45 sec", "32 min" or "1h 5m". */
export function formatWalkDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  if (minutes === 0) return `${Math.floor(durationMs / 1000)} sec`;
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}
