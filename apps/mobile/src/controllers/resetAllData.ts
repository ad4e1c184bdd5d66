import type { ControllerContext } from "./context";
import type { Controllers } from "./controllers";

/** Rejects when the records could not be deleted. */
export async function resetAllData({ services }: ControllerContext, controllers: Controllers): Promise<void> {
  const { notifications, persistence, playback, purchases, steps, walk, widgets } = controllers;
  walk.endWalk();
  playback.stopPlayback();
  try {
    await persistence.deleteAllData();
  } catch (error) {
    // The screens still show the records, so those already deleted are written again.
    await persistence.saveNow();
    throw error;
  }
  steps.discardTracker();
  // A step reading can have started a verse during the deletion.
  playback.stopPlayback();

  await Promise.all([
    services.fileTransfer.clearCachedFiles().catch((error) => services.logger.logError("clearCachedFiles", error)),
    notifications.cancelAll(),
    widgets.publishSnapshot(),
  ]);
  void purchases.refreshEntitlement();
}
