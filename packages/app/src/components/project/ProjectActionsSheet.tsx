import { formatCount, type Project } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import { countProjectStations, deleteProject } from "../../db/projectRepository";
import { useDeleteWithFiles } from "../../hooks/useDeleteWithFiles";
import { useQuery } from "../../hooks/useQuery";
import { ConfirmSheet, ListCard, ListRow, Sheet } from "../ui";
import { ProjectFormSheet } from "./ProjectFormSheet";

interface ProjectActionsSheetProps {
  project: Project;
  onClose: () => void;
}

/** The menu of a project card, and the rename and delete steps that it leads to. */
export function ProjectActionsSheet({ project, onClose }: ProjectActionsSheetProps): ReactElement {
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const stationCount = useQuery(countProjectStations, project.id);
  const deleteWithFiles = useDeleteWithFiles();

  if (step === "rename") return <ProjectFormSheet project={project} onClose={onClose} />;
  if (step === "delete") {
    return (
      <ConfirmSheet
        title={`Delete “${project.name}”?`}
        message={`This deletes its ${formatCount(stationCount, "station")}, with all measurements, notes and photos. It cannot be undone.`}
        confirmLabel="Delete project"
        isDestructive
        onConfirm={() => {
          if (deleteWithFiles((database) => deleteProject(database, project.id))) onClose();
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={project.name} subtitle={project.description} onClose={onClose}>
      <ListCard>
        <ListRow icon="create-outline" title="Rename" onPress={() => setStep("rename")} />
        <ListRow
          icon="trash-outline"
          title="Delete"
          isDestructive
          onPress={() => setStep("delete")}
        />
      </ListCard>
    </Sheet>
  );
}
