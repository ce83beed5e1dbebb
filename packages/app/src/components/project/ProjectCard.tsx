import { formatCount, formatTimeAgo, type Project } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { countProjectStations } from "../../db/projectRepository";
import { listRecentAttitudes } from "../../db/stationListRepository";
import { useQuery } from "../../hooks/useQuery";
import { SPACE } from "../../theme";
import { MiniNet } from "../stereonet/MiniNet";
import { Card, IconButton, LAYOUT, Text, Touchable } from "../ui";
import { ProjectAgeBar } from "./ProjectAgeBar";

/** More poles than this cannot be told apart on a 64-point net. */
const MAX_POLE_COUNT = 150;

interface ProjectCardProps {
  project: Project;
  onOpenMenu: (projectId: string) => void;
}

export function ProjectCard({ project, onOpenMenu }: ProjectCardProps): ReactElement {
  const stationCount = useQuery(countProjectStations, project.id);
  const attitudes = useQuery(listRecentAttitudes, project.id, MAX_POLE_COUNT);
  const lastEdit = formatTimeAgo(new Date(project.lastEditedAt), new Date());
  const summary = `${formatCount(stationCount, "station")} · edited ${lastEdit}`;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${project.name}, ${summary}`}
        onPress={() => router.navigate(`/project/${project.id}`)}
        style={styles.link}
      >
        <MiniNet attitudes={attitudes} size={64} />
        <View style={LAYOUT.fill}>
          <Text variant="header" weight="semibold" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
          <ProjectAgeBar projectId={project.id} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="onSurfaceVariant"
        accessibilityLabel={`Options for ${project.name}`}
        onPress={() => onOpenMenu(project.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, marginBottom: SPACE.md },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: SPACE.lg,
    paddingLeft: SPACE.lg,
  },
});
