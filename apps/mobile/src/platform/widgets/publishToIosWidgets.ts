import { ExtensionStorage } from "@bacons/apple-targets";
import type { WidgetSnapshot } from "@lampway/core";

// The widget extension in targets/widget reads the same group and key.
const APP_GROUP = "group.app.lampway.mobile";
const SNAPSHOT_KEY = "snapshot";

export async function publishToIosWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
  const storage = new ExtensionStorage(APP_GROUP);
  if (snapshot === null) storage.remove(SNAPSHOT_KEY);
  else storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}
