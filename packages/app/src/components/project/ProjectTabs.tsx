import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { findProject } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { useAppTheme } from "../../theme";
import { MissingRecordScreen } from "../ui";
import { ProjectHeader } from "./ProjectHeader";
import { PROJECT_TABS, ProjectTabBar } from "./ProjectTabBar";

export function ProjectTabs({ projectId }: { projectId: string }): ReactElement {
  const project = useQuery(findProject, projectId);
  const { colors } = useAppTheme();
  if (!project) return <MissingRecordScreen noun="project" />;

  return (
    <>
      <ProjectHeader project={project} />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={({ state, navigation }) => (
          <ProjectTabBar
            activeRouteName={state.routes[state.index]?.name}
            onSelect={(routeName) => navigation.navigate(routeName, { projectId })}
          />
        )}
      >
        {PROJECT_TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} initialParams={{ projectId }} />
        ))}
      </Tabs>
    </>
  );
}
