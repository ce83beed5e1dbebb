import { useState, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import { Panel } from "./panel/Panel";
import "./preview.css";
import { databaseStatus } from "./services/database";

/** Frames the app as a phone beside the panel. At phone width the panel opens from an edge handle. */
export function PreviewShell({ children }: { children: ReactNode }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isSaving = useStore(databaseStatus, (status) => status.pendingWriteCount > 0);
  return (
    <div className="preview" data-saving={isSaving}>
      <div className="phone">{children}</div>
      <aside className={isPanelOpen ? "panel open" : "panel"} aria-label="Simulated phone">
        <Panel />
      </aside>
      <button
        className="handle"
        aria-label={isPanelOpen ? "Hide panel" : "Show panel"}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      />
    </div>
  );
}
