import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { listProjects } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { Button, EmptyState, IconButton, LAYOUT, Screen } from "../ui";
import { ProjectActionsSheet } from "./ProjectActionsSheet";
import { ProjectCard } from "./ProjectCard";
import { ProjectFormSheet } from "./ProjectFormSheet";

export function HomeScreen(): ReactElement {
  const projects = useQuery(listProjects);
  const insets = useSafeAreaInsets();
  const [isCreating, setIsCreating] = useState(false);
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const menuProject = projects.find((project) => project.id === menuProjectId);

  return (
    <Screen
      isRoot
      isScrollable={false}
      title="Projects"
      actions={
        <>
          <IconButton
            icon="checkbox-outline"
            accessibilityLabel="Checklist"
            onPress={() => router.navigate("/checklist")}
          />
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      {projects.length === 0 ? (
        <ScrollView contentContainerStyle={LAYOUT.grow}>
          <EmptyState
            illustration="strata"
            title="Create your first project"
            message="A project holds the stations of one trip or map area. It all stays on this phone."
          >
            <Button icon="add" label="New project" onPress={() => setIsCreating(true)} />
            <Button
              variant="link"
              label="Restore from ZIP"
              onPress={() => router.navigate("/restore")}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <FlashList
            data={projects}
            keyExtractor={(project) => project.id}
            renderItem={({ item }) => <ProjectCard project={item} onOpenMenu={setMenuProjectId} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={LAYOUT.listUnderFloatingButton}
          />
          <Button
            variant="floating"
            icon="add"
            label="New project"
            onPress={() => setIsCreating(true)}
            style={[LAYOUT.bottomRight, { marginBottom: insets.bottom }]}
          />
        </>
      )}
      {isCreating && <ProjectFormSheet onClose={() => setIsCreating(false)} />}
      {menuProject && (
        <ProjectActionsSheet project={menuProject} onClose={() => setMenuProjectId(null)} />
      )}
    </Screen>
  );
}
