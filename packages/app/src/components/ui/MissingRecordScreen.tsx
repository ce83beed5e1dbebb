import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Shown when a route names a record that does not exist. `noun` is lowercase: "station". */
export function MissingRecordScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        illustration="lens"
        title={`This ${noun} is not here`}
        message="It may have been deleted. The rest of your notebook is unchanged."
      >
        <Button label="Go to projects" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
