import type { ReactNode } from "react";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Banner, Button, Sheet, ShieldCheckIcon, TriangleAlertIcon, UploadIcon } from "../ui";

export function ExportSheet(): ReactNode {
  const { backup } = useRuntime();
  const closeScreen = useCloseScreen();
  const { isRunning, hasFailed, runAction } = useAsyncAction("exportBackup", () =>
    backup.exportBackup().then(closeScreen),
  );

  return (
    <Sheet
      title="Export a backup"
      subtitle="One file with your days, kept verses, walks and settings, to take to a new phone."
      onClose={closeScreen}
    >
      <Banner
        icon={ShieldCheckIcon}
        title="It holds your mood notes"
        message="Anyone who has the file can read them, so keep it somewhere private."
      />
      {hasFailed && (
        <Banner
          icon={TriangleAlertIcon}
          title="We couldn’t make the backup"
          message="Check that your phone has free space, then try again."
        />
      )}
      <Button label="Export" icon={UploadIcon} isBusy={isRunning} onPress={runAction} />
    </Sheet>
  );
}
