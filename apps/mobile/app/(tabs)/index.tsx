import type { ReactNode } from "react";

import { GreetingHeader } from "../../src/components/today/GreetingHeader";
import { ProgressCard } from "../../src/components/today/ProgressCard";
import { TodayActions } from "../../src/components/today/TodayActions";
import { DamageBanner, StepSourceBanner, WriteFailureBanner } from "../../src/components/today/TodayBanners";
import { TodayVerses } from "../../src/components/today/TodayVerses";
import { WeekCard } from "../../src/components/today/WeekCard";
import { ScrollScreen } from "../../src/components/ui";

export default function TodayRoute(): ReactNode {
  return (
    <ScrollScreen isAboveTabBar>
      <GreetingHeader />
      <WriteFailureBanner />
      <DamageBanner />
      <StepSourceBanner />
      <ProgressCard />
      <TodayActions />
      <TodayVerses />
      <WeekCard />
    </ScrollScreen>
  );
}
