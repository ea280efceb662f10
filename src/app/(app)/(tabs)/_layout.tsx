import Tabs from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { DraftBar } from "@/pages/sessions/components/draft-bar/DraftBar";
import { TabBar } from "@/pages/shell/components/tab-bar/TabBar";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <DraftBar origin="past" />
          <DraftBar origin="timer" />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
