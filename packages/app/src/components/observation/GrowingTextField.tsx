import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme";
import { TextField, type TextFieldProps } from "../ui";

/** A field that starts one line high and grows with its text. Its section carries the label. */
export function GrowingTextField(props: TextFieldProps): ReactElement {
  return (
    <TextField isLabelHidden multiline scrollEnabled={false} style={styles.input} {...props} />
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE } });
