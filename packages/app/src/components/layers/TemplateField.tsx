import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TextField } from "../ui";

interface TemplateFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

export function TemplateField(props: TemplateFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      label="Tile address"
      placeholder="https://example.org/{z}/{x}/{y}.png"
      hint="With {z}, {x} and {y}, or {bbox-epsg-3857} for a WMS. Web Mercator, 256 px."
      multiline
      submitBehavior="blurAndSubmit"
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 136, fontSize: 14, lineHeight: 19 } });
