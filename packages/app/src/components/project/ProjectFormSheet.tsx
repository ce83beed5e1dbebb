import { projectNameSchema, type Project } from "@pendage/shared";
import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { insertProject, updateProject } from "../../db/projectRepository";
import { useWrite } from "../../hooks/useWrite";
import { FormSheet, TextField } from "../ui";

interface ProjectFormSheetProps {
  /** The project to edit. Without it, the sheet creates a project and opens it. */
  project?: Project;
  onClose: () => void;
}

export function ProjectFormSheet({ project, onClose }: ProjectFormSheetProps): ReactElement {
  const write = useWrite();
  const [name, setName] = useState(project?.name ?? "");
  const [description, setDescription] = useState(project?.description ?? "");
  const [nameError, setNameError] = useState<string>();
  const isSaved = useRef(false);

  function saveProject(): void {
    const parsedName = projectNameSchema.safeParse(name);
    setNameError(parsedName.error?.issues[0]?.message);
    if (!parsedName.success || isSaved.current) return;

    const details = { name: parsedName.data, description };
    const result = write((database) =>
      project ? updateProject(database, project.id, details) : insertProject(database, details),
    );
    if (!result.success) return;
    isSaved.current = true;
    onClose();
    if (result.data) router.navigate(`/project/${result.data.id}`);
  }

  return (
    <FormSheet
      title={project ? "Rename project" : "New project"}
      submitLabel={project ? "Save" : "Create project"}
      hasChanges={name !== (project?.name ?? "") || description !== (project?.description ?? "")}
      onSubmit={saveProject}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Trip or map area"
        autoFocus
        value={name}
        error={nameError}
        onChangeText={(text) => {
          setName(text);
          setNameError(undefined);
        }}
        returnKeyType="done"
        onSubmitEditing={saveProject}
      />
      <TextField
        label="Description"
        placeholder="Optional"
        multiline
        value={description}
        onChangeText={setDescription}
      />
    </FormSheet>
  );
}
