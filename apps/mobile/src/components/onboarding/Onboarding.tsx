import { DEFAULT_GOAL_STEPS } from "@lampway/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useBackButton } from "../../hooks/useBackButton";
import { useRuntime } from "../../providers/RuntimeProvider";
import { GoalEditor } from "../goal/GoalEditor";
import { Button, NavigationBar, PageTitle, ScrollScreen, Text } from "../ui";
import { IntroPage } from "./IntroPage";
import { PageDots } from "./PageDots";
import { PermissionExplanation } from "./PermissionExplanation";

const PAGES = ["seals", "moods", "listening", "goal", "motion", "notifications"] as const;

export function Onboarding(): ReactNode {
  const { notifications, settings, steps } = useRuntime();
  // Only an imported backup sets the onboarding date before this flow ends.
  const importedGoalSteps = useAppStore("settings", (state) => (state.onboardedDate === null ? null : state.goalSteps));
  const [goalSteps, setGoalSteps] = useState(DEFAULT_GOAL_STEPS);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const firstPageIndex = importedGoalSteps === null ? 0 : PAGES.indexOf("motion");
  const pageIndex = Math.max(requestedPageIndex, firstPageIndex);
  const page = PAGES[pageIndex] ?? "notifications";
  const showNextPage = (): void => setRequestedPageIndex(pageIndex + 1);
  const showPreviousPage = pageIndex > firstPageIndex ? (): void => setRequestedPageIndex(pageIndex - 1) : null;
  const finishOnboarding = (): Promise<void> => settings.completeOnboarding(importedGoalSteps ?? goalSteps);
  useBackButton(showPreviousPage);

  const dots = <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />;

  function renderSetupPage(content: ReactNode, buttons: ReactNode): ReactNode {
    return (
      <ScrollScreen
        key={page}
        header={showPreviousPage && <NavigationBar action="back" onPress={showPreviousPage} />}
        footer={
          <>
            {dots}
            {buttons}
          </>
        }
      >
        {content}
      </ScrollScreen>
    );
  }

  switch (page) {
    case "goal":
      return renderSetupPage(
        <>
          <PageTitle title="Choose a daily goal" subtitle="Pick what suits you. You can change it later." />
          <GoalEditor value={goalSteps} onChange={setGoalSteps} />
          <Text variant="small" color="textSecondary" align="center">
            Two verses a day are always free.
          </Text>
        </>,
        <Button label="Continue" onPress={showNextPage} />,
      );
    case "motion":
      return renderSetupPage(
        <PermissionExplanation permission="motion" />,
        <Button label="Continue" onPress={() => steps.requestPermission().then(showNextPage)} />,
      );
    case "notifications":
      return renderSetupPage(
        <PermissionExplanation permission="notifications" />,
        <>
          <Button
            label="Allow notifications"
            onPress={() => notifications.requestPermission().then(finishOnboarding)}
          />
          <Button label="Not now" variant="plain" onPress={finishOnboarding} />
        </>,
      );
    default:
      return (
        <IntroPage topic={page} onSwipe={(pageOffset) => setRequestedPageIndex(pageIndex + pageOffset)}>
          {dots}
          <Button label="Continue" onPress={showNextPage} />
          {showPreviousPage ? (
            <Button label="Back" variant="plain" onPress={showPreviousPage} />
          ) : (
            <Button label="Import a backup" variant="plain" onPress={() => router.navigate("/backup/import")} />
          )}
        </IntroPage>
      );
  }
}
