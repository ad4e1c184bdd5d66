import { hasUnsealedMilestone } from "@lampway/core";
import { useState, type ReactNode } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useToday } from "../../hooks/useToday";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Button, Sheet } from "../ui";
import { GoalEditor } from "./GoalEditor";

export function GoalSheet(): ReactNode {
  const { today } = useRuntime();
  const closeScreen = useCloseScreen();
  const [goalSteps, setGoalSteps] = useState(useAppStore("settings", (settings) => settings.goalSteps));
  const appliesFromTomorrow = useToday(hasUnsealedMilestone);

  function saveGoal(): void {
    void today.saveGoal(goalSteps);
    closeScreen();
  }

  return (
    <Sheet
      title="Daily goal"
      subtitle={
        appliesFromTomorrow
          ? "A seal has opened today, so a new goal applies from tomorrow."
          : "A new goal starts today."
      }
      onClose={closeScreen}
    >
      <GoalEditor value={goalSteps} onChange={setGoalSteps} />
      <Button label="Save" onPress={saveGoal} />
    </Sheet>
  );
}
