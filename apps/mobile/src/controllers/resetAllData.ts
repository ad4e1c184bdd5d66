import type { ControllerContext } from "./context";
import type { Controllers } from "./controllers";

/** Rejects when the records could not be deleted. */
export async function resetAllData({ services }: ControllerContext, controllers: Controllers): Promise<void> {
  const { notifications, persistence, playback, purchases, steps, walk, widgets } = controllers;

  function stopAudio(): void {
    walk.endWalk();
    playback.stopPlayback();
  }

  stopAudio();
  try {
    // A pending step query can start a verse or a walk during the deletion.
    await persistence.deleteAllData(stopAudio);
  } catch (error) {
    // The screens still show the records, so those already deleted are written again.
    await persistence.saveNow();
    throw error;
  }
  steps.discardTracker();

  await Promise.all([
    services.fileTransfer.clearCachedFiles().catch((error) => services.logger.logError("clearCachedFiles", error)),
    notifications.cancelAll(),
    widgets.publishSnapshot(),
  ]);
  void purchases.refreshEntitlement();
}
