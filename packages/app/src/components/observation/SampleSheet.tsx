import { sampleSchema, type Sample } from "@pendage/shared";
import { useState, type ReactElement } from "react";
import {
  deleteSample,
  findNextSampleCode,
  insertSample,
  isSampleCodeUsed,
  upsertSample,
} from "../../db/sampleRepository";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useWrite } from "../../hooks/useWrite";
import { useServices } from "../../providers/ServicesContext";
import { TextField } from "../ui";
import { EntrySheet } from "./EntrySheet";

interface SampleSheetProps {
  stationId: string;
  /** Null adds a sample with the next automatic code. */
  sample: Sample | null;
  onClose: () => void;
}

export function SampleSheet({ stationId, sample, onClose }: SampleSheetProps): ReactElement {
  const { notebook } = useServices();
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo(deleteSample, upsertSample);
  const [initialCode] = useState(
    () => sample?.code ?? findNextSampleCode(notebook.database, stationId).code,
  );
  const [code, setCode] = useState(initialCode);
  const [description, setDescription] = useState(sample?.description ?? "");
  const [codeError, setCodeError] = useState<string>();

  function findCodeError(): string | undefined {
    const parsedCode = sampleSchema.shape.code.safeParse(code);
    if (!parsedCode.success) return parsedCode.error.issues[0]?.message;
    const isDuplicate =
      parsedCode.data !== initialCode &&
      isSampleCodeUsed(notebook.database, stationId, parsedCode.data);
    return isDuplicate ? "Another sample in this project has this code" : undefined;
  }

  function saveSample(): boolean {
    const error = findCodeError();
    setCodeError(error);
    if (error) return false;
    const values = { code: code.trim(), description };
    return write((database) =>
      sample
        ? upsertSample(database, { ...sample, ...values })
        : insertSample(database, stationId, values),
    ).success;
  }

  return (
    <EntrySheet
      noun="sample"
      hasChanges={code !== initialCode || description !== (sample?.description ?? "")}
      onSave={saveSample}
      onRemove={sample ? () => deleteWithUndo(sample, sample.code) : undefined}
      onClose={onClose}
    >
      <TextField
        label="Sample code"
        hint="Write this on the bag."
        autoCapitalize="characters"
        autoCorrect={false}
        value={code}
        error={codeError}
        onChangeText={(text) => {
          setCode(text);
          setCodeError(undefined);
        }}
      />
      <TextField
        label="Sample description"
        placeholder="What it is, which bed it came from, and what it is for"
        multiline
        value={description}
        onChangeText={setDescription}
      />
    </EntrySheet>
  );
}
