import { formatByteCount } from "@pendage/shared";
import type { ReactElement } from "react";
import type { ExportResult } from "../../services/export/exportFiles";
import { Button, Icon, LAYOUT, ListCard, ListRow, Notice, Sheet } from "../ui";
import { ProgressDialog } from "./ProgressDialog";
import { TaskErrorSheet } from "./TaskErrorSheet";
import type { FileExport } from "./useFileExport";

interface FileExportSheetsProps {
  fileExport: FileExport;
  /** What is being made, capitalized: "Export" or "Backup". */
  noun: string;
  /** When set, the last button asks the user to confirm: no platform reports a cancelled share. */
  onConfirmSaved?: () => void;
}

function ResultSheet({
  fileExport,
  noun,
  onConfirmSaved,
  result: { files, warnings },
}: FileExportSheetsProps & { result: ExportResult }): ReactElement {
  const { sharedPaths, shareFile, dismissResult } = fileExport;
  const nextFile = files.find(({ path }) => !sharedPaths.includes(path));
  const shareLabel =
    nextFile && files.length > 1
      ? `Share ${files.indexOf(nextFile) + 1} of ${files.length}`
      : "Share";

  return (
    <Sheet
      title={`${noun} ready`}
      subtitle={
        files.length > 1
          ? `It is in ${files.length} files. Share each one, and keep them together.`
          : "Save it to your files or a drive, or send it."
      }
      onClose={dismissResult}
      footer={
        nextFile ? (
          <Button
            label={shareLabel}
            icon="share-outline"
            onPress={() => void shareFile(nextFile)}
            style={LAYOUT.fill}
          />
        ) : (
          <Button
            label={onConfirmSaved ? "I have saved it" : "Done"}
            onPress={() => {
              onConfirmSaved?.();
              dismissResult();
            }}
            style={LAYOUT.fill}
          />
        )
      }
    >
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {fileExport.hasShareFailed && (
        <Notice tone="error" message="The share sheet could not be opened. Try again." />
      )}
      <ListCard>
        {files.map((file) => (
          <ListRow
            key={file.path}
            icon={sharedPaths.includes(file.path) ? "checkmark" : "document-outline"}
            title={file.name}
            subtitle={formatByteCount(Math.max(file.byteCount, 1000))}
            accessibilityLabel={`Share ${file.name}`}
            trailing={<Icon name="share-outline" color="primary" />}
            onPress={() => void shareFile(file)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/** The progress, the failure or the files of `fileExport`, over the current screen. */
export function FileExportSheets(props: FileExportSheetsProps): ReactElement {
  const { task, result } = props.fileExport;
  return (
    <>
      <ProgressDialog title={`Preparing the ${props.noun.toLowerCase()}`} task={task} />
      {result && <ResultSheet {...props} result={result} />}
      <TaskErrorSheet title={`${props.noun} failed`} task={task} />
    </>
  );
}
