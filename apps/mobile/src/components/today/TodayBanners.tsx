import type { ReactNode } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Banner, FootprintsIcon, TriangleAlertIcon } from "../ui";

export function StepSourceBanner(): ReactNode {
  const { steps } = useRuntime();
  const status = useAppStore("status", (state) => state.stepSourceStatus);
  const openSystemSettings = useOpenSystemSettings();

  switch (status) {
    case "denied":
      return (
        <Banner
          icon={FootprintsIcon}
          title="Steps unavailable — enable in Settings"
          action={{ label: "Open Settings", onPress: openSystemSettings }}
        />
      );
    case "undetermined":
      return (
        <Banner
          icon={FootprintsIcon}
          title="Lampway needs your permission to count steps"
          action={{ label: "Count my steps", onPress: steps.requestPermission }}
        />
      );
    case "noSensor":
      return (
        <Banner
          icon={FootprintsIcon}
          title="Steps unavailable"
          message="This phone has no step counter, so new verses can’t unseal on it."
        />
      );
    case "liveOnly":
      return (
        <Banner
          icon={FootprintsIcon}
          title="Counting while Lampway is open"
          message="This phone keeps no step history, so leave the app running as you walk."
        />
      );
    default:
      return null;
  }
}

export function WriteFailureBanner(): ReactNode {
  const { persistence } = useRuntime();
  const hasWriteFailed = useAppStore("status", (state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <Banner
      icon={TriangleAlertIcon}
      title="Your latest changes aren’t saved yet"
      message="Your phone may be full. Free some space, and we’ll keep trying."
      action={{ label: "Try again", onPress: persistence.saveNow }}
    />
  );
}

export function DamageBanner(): ReactNode {
  const { persistence } = useRuntime();
  const hasDamageNotice = useAppStore("status", (state) => state.hasDamageNotice);
  if (!hasDamageNotice) return null;
  return (
    <Banner
      icon={TriangleAlertIcon}
      title="Some saved data couldn’t be read"
      message="We set it aside and opened the rest. A backup, if you have one, can fill the gap."
      action={{ label: "OK", onPress: persistence.dismissDamageNotice }}
    />
  );
}
