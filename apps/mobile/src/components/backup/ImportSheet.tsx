import { formatLocalDate, type Backup, type BackupParseResult } from "@lampway/core";
import { useState, type ReactNode } from "react";

import { formatDateWithYear } from "../../formatting/dates";
import { formatNumber } from "../../formatting/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useShowToast } from "../../hooks/useShowToast";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Banner, Button, DownloadIcon, MetricRow, Sheet, Text, TriangleAlertIcon } from "../ui";
import { getRejectionMessage } from "./getRejectionMessage";

function BackupPreview({ backup }: { backup: Backup }): ReactNode {
  const runtime = useRuntime();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { isRunning, hasFailed, runAction } = useAsyncAction("importBackup", async () => {
    const isSaved = await runtime.backup.importBackup(backup);
    showToast(
      isSaved ? "Your backup is imported." : "Your backup is imported, but isn’t saved yet. We’ll keep trying.",
    );
    closeScreen();
  });

  return (
    <>
      <Text variant="bodyStrong">Saved on {formatDateWithYear(formatLocalDate(Date.parse(backup.exportedAt)))}</Text>
      <MetricRow
        metrics={[
          { label: "Days", value: formatNumber(backup.days.length) },
          { label: "Kept", value: formatNumber(backup.keptVerses.length) },
          { label: "Walks", value: formatNumber(backup.walks.length) },
        ]}
      />
      {hasFailed && (
        <Banner
          icon={TriangleAlertIcon}
          title="We couldn’t import this backup"
          message="Nothing has changed. Please try again."
        />
      )}
      <Button label="Import" icon={DownloadIcon} isBusy={isRunning} onPress={runAction} />
    </>
  );
}

export function ImportSheet(): ReactNode {
  const { backup } = useRuntime();
  const [result, setResult] = useState<BackupParseResult | null>(null);
  const { isRunning, hasFailed, runAction } = useAsyncAction("pickBackup", async () => {
    setResult(null);
    setResult(await backup.pickBackup());
  });

  return (
    <Sheet
      title="Import a backup"
      subtitle="Its days, kept verses and walks are added to this phone. Nothing here is lost."
      onClose={useCloseScreen()}
    >
      {hasFailed && (
        <Banner
          icon={TriangleAlertIcon}
          title="We couldn’t open that file"
          message="If it is in a cloud drive, download it first."
        />
      )}
      {result?.status === "rejected" && <Banner icon={TriangleAlertIcon} {...getRejectionMessage(result.rejection)} />}
      {result?.status === "valid" ? (
        <BackupPreview backup={result.backup} />
      ) : (
        <Button label="Choose a file" isBusy={isRunning} onPress={runAction} />
      )}
    </Sheet>
  );
}
