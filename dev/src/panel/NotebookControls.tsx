import type { ReactElement } from "react";
import { useState } from "react";
import { useStore } from "zustand";
import { appServices } from "../appServices";
import {
  insertGeneratedProject,
  insertSampleNotebook,
  type SampleIds,
} from "../sample/sampleNotebook";
import { ControlGroup, NumberInput } from "./controls";

export function NotebookControls(): ReactElement {
  const { services } = useStore(appServices);
  const [stationCount, setStationCount] = useState(1000);
  const [insertedIds, setInsertedIds] = useState<SampleIds>();

  return (
    <ControlGroup title="Notebook">
      {services && (
        <>
          <button onClick={() => setInsertedIds(services.notebook.write(insertSampleNotebook))}>
            Load sample notebook
          </button>
          <NumberInput label="Station count" value={stationCount} onChange={setStationCount} />
          <button
            onClick={() =>
              setInsertedIds(
                services.notebook.write((database) =>
                  insertGeneratedProject(database, stationCount),
                ),
              )
            }
          >
            Generate a large project
          </button>
        </>
      )}
      {insertedIds && <p data-inserted-ids={JSON.stringify(insertedIds)}>Added to the notebook.</p>}
    </ControlGroup>
  );
}
