import { useEffect, useState, type ReactNode } from "react";

import { useRuntime } from "../../providers/RuntimeProvider";
import { IconButton, type IconComponent } from "../ui";

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepperButtonProps {
  icon: IconComponent;
  label: string;
  disabled: boolean;
  onStep(): void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function StepperButton({ onStep, ...props }: StepperButtonProps): ReactNode {
  const { clock } = useRuntime().services;
  const [isHeld, setIsHeld] = useState(false);
  // A button that is disabled while it is held may get no release event.
  if (isHeld && props.disabled) setIsHeld(false);

  useEffect(() => {
    // Each step renders a new `onStep`, which starts the next timer.
    if (isHeld) return clock.startTimer(REPEAT_INTERVAL_MS, onStep);
  }, [isHeld, onStep, clock]);

  return (
    <IconButton
      {...props}
      size={48}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
