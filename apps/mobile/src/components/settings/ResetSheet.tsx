import { useEffect, useState, type ReactNode } from "react";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Banner, Button, Sheet, TriangleAlertIcon } from "../ui";

/** The sheet opens under the finger, so without a delay a double tap on the Settings row would confirm. */
const CONFIRMATION_DELAY_MS = 600;

export function ResetSheet(): ReactNode {
  const { resetAllData, services } = useRuntime();
  const closeScreen = useCloseScreen();
  const { isRunning, hasFailed, runAction } = useAsyncAction("resetAllData", resetAllData);
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => services.clock.startTimer(CONFIRMATION_DELAY_MS, () => setCanConfirm(true)), [services]);

  return (
    <Sheet
      title="Reset all data?"
      subtitle="This erases your history, streak, mood notes, kept verses and settings from this phone. It can’t be undone. A Plus purchase stays yours."
      onClose={closeScreen}
    >
      {hasFailed && <Banner icon={TriangleAlertIcon} title="We couldn’t erase your data" message="Please try again." />}
      <Button label="Reset everything" variant="danger" disabled={!canConfirm} isBusy={isRunning} onPress={runAction} />
      <Button label="Cancel" variant="secondary" onPress={closeScreen} />
    </Sheet>
  );
}
