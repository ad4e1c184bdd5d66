import type { ReactNode } from "react";

import { AboutGroup } from "../../src/components/settings/AboutGroup";
import { DataGroup } from "../../src/components/settings/DataGroup";
import { PlusGroup } from "../../src/components/settings/PlusGroup";
import { ListeningGroup, WalkingGroup } from "../../src/components/settings/PreferenceGroups";
import { PageTitle, ScrollScreen } from "../../src/components/ui";

export default function SettingsRoute(): ReactNode {
  return (
    <ScrollScreen isAboveTabBar>
      <PageTitle overline="Everything stays on this phone" title="Settings" />
      <WalkingGroup />
      <ListeningGroup />
      <PlusGroup />
      <DataGroup />
      <AboutGroup />
    </ScrollScreen>
  );
}
