import { router } from "expo-router";
import type { ReactNode } from "react";

import { DownloadIcon, TrashIcon, UploadIcon } from "../ui";
import { LinkRow, ListGroup } from "./GroupedList";

export function DataGroup(): ReactNode {
  return (
    <ListGroup title="Your data">
      <LinkRow icon={UploadIcon} label="Export a backup" onPress={() => router.navigate("/backup/export")} />
      <LinkRow icon={DownloadIcon} label="Import a backup" onPress={() => router.navigate("/backup/import")} />
      <LinkRow
        icon={TrashIcon}
        label="Reset all data"
        isDestructive
        onPress={() => router.navigate("/settings/reset")}
      />
    </ListGroup>
  );
}
