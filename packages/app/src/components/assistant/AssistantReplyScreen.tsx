import { appendAssistantReply, type AssistantKind } from "@pendage/shared";
import { useEffect, useState, type ReactElement } from "react";
import { useStationText } from "../../hooks/useStationText";
import { Button, DiscardGuard, LAYOUT, navigateBack, Notice, Screen, TextField } from "../ui";

interface AssistantReplyScreenProps {
  title: string;
  subtitle: string;
  stationId: string;
  kind: AssistantKind;
  reply: string;
}

export function AssistantReplyScreen({
  stationId,
  kind,
  reply,
  ...header
}: AssistantReplyScreenProps): ReactElement {
  const [notes, setNotes] = useStationText(stationId, "notes");
  const [text, setText] = useState(reply);
  const [isInserted, setIsInserted] = useState(false);

  // Leaves after the render that removes the guard.
  useEffect(() => {
    if (isInserted) navigateBack();
  }, [isInserted]);

  function insertReply(): void {
    setNotes(appendAssistantReply(notes, kind, text));
    setIsInserted(true);
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          label="Add to notes"
          isDisabled={isInserted || !text.trim()}
          onPress={insertReply}
          style={LAYOUT.fill}
        />
      }
    >
      <Notice message="Written by an AI that has not seen the outcrop, so check it. It goes at the end of your notes, marked as the assistant’s." />
      <TextField
        label="Assistant’s reply"
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={setText}
        style={{ minHeight: 280 }}
      />
      <DiscardGuard hasChanges={!isInserted} />
    </Screen>
  );
}
