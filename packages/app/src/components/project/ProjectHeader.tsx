import { formatCount, type Project } from "@pendage/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { countProjectMeasurements, countProjectStations } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { Header, IconButton, ListCard, ListRow, Sheet } from "../ui";

export function ProjectHeader({ project }: { project: Project }): ReactElement {
  const stationCount = useQuery(countProjectStations, project.id);
  const measurementCount = useQuery(countProjectMeasurements, project.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuItems = [
    { title: "Export", icon: "share-outline", href: `/export/${project.id}` },
    { title: "Checklist", icon: "checkbox-outline", href: "/checklist" },
    { title: "Offline areas", icon: "cloud-done-outline", href: "/offline-areas" },
    { title: "Settings", icon: "settings-outline", href: "/settings" },
  ] as const;

  return (
    <>
      <Header
        title={project.name}
        subtitle={`${formatCount(stationCount, "station")} · ${formatCount(measurementCount, "measurement")}`}
        onBack={() => router.dismissTo("/")}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel="Project menu"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <Sheet
          title={project.name}
          subtitle={project.description}
          onClose={() => setIsMenuOpen(false)}
        >
          <ListCard>
            {menuItems.map(({ title, icon, href }) => (
              <ListRow
                key={title}
                title={title}
                icon={icon}
                onPress={() => {
                  setIsMenuOpen(false);
                  router.navigate(href);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
