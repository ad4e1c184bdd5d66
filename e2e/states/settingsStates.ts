import { readFileSync } from "node:fs";

import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function openRow(app: PreviewApp, label: string) {
  await app.openScenario("month", "/settings");
  await app.pressButton(new RegExp(`^${label}`));
}

async function editGoalAfterUnseal(app: PreviewApp) {
  await app.openScenario("free", "/settings");
  await app.unsealAndReturn(2010);
  await app.pressButton(/^Daily goal/);
  await app.pressButton("10,000");
}

export const SETTINGS_STATES: ScreenStates = {
  "settings-list": (app) => app.openScenario("plus", "/settings"),
  "settings-goal": editGoalAfterUnseal,
  "settings-goal-from-tomorrow": async (app) => {
    await editGoalAfterUnseal(app);
    await app.pressButton("Save");
  },
  "settings-reminder": (app) => openRow(app, "Daily reminder"),
  "settings-translation": (app) => openRow(app, "Translation"),
  "settings-voice": (app) => openRow(app, "Voice"),
  "settings-no-voices": async (app) => {
    await app.openScenario("free", "/settings");
    await app.callControl("setDeviceState", { voices: [] });
    await app.pressButton(/^Voice/);
  },
  "settings-speed": (app) => openRow(app, "Reading speed"),
  "settings-notifications-refused": async (app) => {
    await app.openScenario("free", "/settings");
    await app.callControl("setDeviceState", { notificationPermission: "denied" });
  },
  "settings-confirm-reset": (app) => openRow(app, "Reset all data"),
  "settings-privacy": (app) => openRow(app, "Privacy"),
  "settings-terms": (app) => openRow(app, "Terms"),
  "settings-credits": (app) => openRow(app, "Credits"),
  "backup-export": (app) => openRow(app, "Export a backup"),
  "backup-preview": async (app) => {
    await openRow(app, "Export a backup");
    const download = app.page.waitForEvent("download");
    await app.pressButton("Export");
    await app.pressButton("Import a backup");
    await app.chooseBackupFile(readFileSync(await (await download).path(), "utf8"));
    await app.expectText("Saved on");
  },
  "backup-rejected": async (app) => {
    await openRow(app, "Import a backup");
    await app.chooseBackupFile('{"format":"lampway-backup","vers');
    await app.expectText("incomplete");
  },
};
