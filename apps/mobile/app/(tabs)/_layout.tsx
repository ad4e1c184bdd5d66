import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "../../src/components/shell/TabBar";
import { ToastLayer } from "../../src/components/shell/ToastLayer";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ToastLayer position="bottom">{children}</ToastLayer>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
