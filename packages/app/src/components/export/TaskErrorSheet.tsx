import type { ReactElement } from "react";
import { Button, LAYOUT, Notice, Sheet } from "../ui";
import type { Task } from "./useTask";

/** Shows why `task` failed. A failed export or restore never changes the notebook. */
export function TaskErrorSheet({
  title,
  task,
}: {
  title: string;
  task: Task;
}): ReactElement | null {
  if (!task.error) return null;
  return (
    <Sheet
      title={title}
      subtitle="Your notebook is unchanged."
      onClose={task.clearError}
      footer={<Button label="OK" onPress={task.clearError} style={LAYOUT.fill} />}
    >
      <Notice tone="error" message={task.error} />
    </Sheet>
  );
}
