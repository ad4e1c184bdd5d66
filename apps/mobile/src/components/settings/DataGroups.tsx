import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRuntime } from "../../providers/RuntimeProvider";
import { DownloadIcon, FileTextIcon, HeartIcon, ShieldCheckIcon, Text, TrashIcon, UploadIcon } from "../ui";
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

export function AboutGroup(): ReactNode {
  const { system } = useRuntime().services;
  return (
    <>
      <ListGroup title="About">
        <LinkRow icon={ShieldCheckIcon} label="Privacy" onPress={() => router.navigate("/privacy")} />
        <LinkRow icon={FileTextIcon} label="Terms" onPress={() => router.navigate("/terms")} />
        <LinkRow icon={HeartIcon} label="Credits" onPress={() => router.navigate("/credits")} />
      </ListGroup>
      <Text variant="small" color="textSecondary" align="center">
        Lampway version {system.appVersion}
      </Text>
    </>
  );
}
