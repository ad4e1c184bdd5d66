import type { ReactNode } from "react";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Banner, Button, Sheet, TriangleAlertIcon } from "../ui";

export function ResetSheet(): ReactNode {
  const closeScreen = useCloseScreen();
  const { isRunning, hasFailed, runAction } = useAsyncAction("resetAllData", useRuntime().resetAllData);

  return (
    <Sheet
      title="Reset all data?"
      subtitle="This erases your history, streak, mood notes, kept verses and settings from this phone. It can’t be undone. A Plus purchase stays yours."
      onClose={closeScreen}
    >
      {hasFailed && <Banner icon={TriangleAlertIcon} title="We couldn’t erase your data" message="Please try again." />}
      <Button label="Reset everything" variant="danger" isBusy={isRunning} onPress={runAction} />
      <Button label="Cancel" variant="secondary" onPress={closeScreen} />
    </Sheet>
  );
}
