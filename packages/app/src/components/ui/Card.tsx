import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Divider } from "react-native-paper";
import { RADIUS, SPACE, useAppTheme } from "../../theme";

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A flat bordered surface with padding. */
export function Card({ children, style }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View style={[styles.card, colorStyle, style]}>{children}</View>;
}

/** A card without padding that draws a divider between its children, usually `ListRow`s. */
export function ListCard({ children, style }: CardProps): ReactElement {
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.sm },
  list: { padding: 0, gap: 0, overflow: "hidden" },
});
