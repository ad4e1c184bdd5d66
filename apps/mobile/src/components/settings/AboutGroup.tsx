import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRuntime } from "../../providers/RuntimeProvider";
import { FileTextIcon, HeartIcon, ShieldCheckIcon, Text } from "../ui";
import { LinkRow, ListGroup } from "./GroupedList";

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
