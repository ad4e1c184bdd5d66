import type { WalkSession } from "@lampway/core";
import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";

import { ReturnToToday } from "../src/components/shell/ReturnToToday";
import { GuidedWalk } from "../src/components/walk/GuidedWalk";
import { WalkSummary } from "../src/components/walk/WalkSummary";
import { useAppStore } from "../src/hooks/useAppStore";
import { useRuntime } from "../src/providers/RuntimeProvider";

export default function WalkRoute(): ReactNode {
  const { walk } = useRuntime();
  const phase = useAppStore("walks", (state) => state.activeWalk?.phase);
  const tier = useAppStore("entitlement", (state) => state.tier);
  const [endedSession, setEndedSession] = useState<WalkSession | null>(null);

  function endWalk(): void {
    const session = walk.endWalk();
    // The second call of a double tap finds no walk in progress.
    if (session !== null) setEndedSession(session);
  }

  if (endedSession) return <WalkSummary session={endedSession} />;
  if (phase) return <GuidedWalk phase={phase} onEnd={endWalk} />;
  // A link never starts a walk.
  return tier === "free" ? <Redirect href="/upgrade" /> : <ReturnToToday />;
}
