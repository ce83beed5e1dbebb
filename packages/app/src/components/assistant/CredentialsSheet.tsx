import isDeepEqual from "fast-deep-equal";
import { useState, type ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import type {
  AssistantForm,
  AssistantFormErrors,
  AssistantProfile,
} from "../../services/Assistant";
import { FormSheet, TextField, type TextFieldProps } from "../ui";

interface CredentialsSheetProps {
  profile: AssistantProfile | null;
  onSaved: () => void;
  onClose: () => void;
}

export function CredentialsSheet({
  profile,
  onSaved,
  onClose,
}: CredentialsSheetProps): ReactElement {
  const { assistant } = useServices();
  const initialForm = { endpoint: profile?.endpoint ?? "", model: profile?.model ?? "", key: "" };
  const [form, setForm] = useState<AssistantForm>(initialForm);
  const [errors, setErrors] = useState<AssistantFormErrors>({});

  function getFieldProps(name: keyof AssistantForm): Partial<TextFieldProps> {
    return {
      value: form[name],
      error: errors[name],
      autoCapitalize: "none",
      autoCorrect: false,
      autoComplete: "off",
      onChangeText(text) {
        setForm((current) => ({ ...current, [name]: text }));
        setErrors((current) => ({ ...current, [name]: undefined }));
      },
    };
  }

  async function saveForm(): Promise<void> {
    const formErrors = await assistant
      .saveCredentials(form)
      .catch(() => ({ key: "Not saved: the phone’s secure storage refused it. Try again." }));
    if (formErrors) setErrors(formErrors);
    else onSaved();
  }

  return (
    <FormSheet
      title="Your provider"
      subtitle="Any service with a chat-completions API"
      submitLabel="Save"
      hasChanges={!isDeepEqual(form, initialForm)}
      onSubmit={() => void saveForm()}
      onClose={onClose}
    >
      <TextField
        label="Endpoint"
        placeholder="https://api.example.com/v1"
        keyboardType="url"
        {...getFieldProps("endpoint")}
      />
      <TextField
        label="Model name"
        placeholder="As your provider spells it"
        {...getFieldProps("model")}
      />
      <TextField
        label="API key"
        placeholder={profile?.maskedKey ?? "Paste your key"}
        hint={
          profile
            ? `Leave empty to keep the key saved for ${profile.host}.`
            : "Encrypted on this phone, and sent only to this endpoint."
        }
        secureTextEntry
        {...getFieldProps("key")}
      />
    </FormSheet>
  );
}
