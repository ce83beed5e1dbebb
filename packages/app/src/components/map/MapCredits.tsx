import { listCredits, type MapLayer, type MapViewport } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../providers/ServicesContext";
import { showToast } from "../../stores/toastStore";
import { RADIUS, SPACE, useAppTheme } from "../../theme";
import { Button, Card, Sheet, Text, Touchable } from "../ui";

const NO_BREAK_SPACE = "\u00A0";

interface MapCreditsProps {
  layers: readonly MapLayer[];
  viewport: MapViewport;
}

/** The credit line of the visible layers. A tap opens their full terms. */
export function MapCredits({ layers, viewport }: MapCreditsProps): ReactElement {
  const { system } = useServices();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const credits = listCredits(layers, viewport);
  const creditLine = credits.map(({ text }) => text).join(" · ");

  function openUrl(url: string): void {
    system.openUrl(url).catch(() => showToast("No browser could open this page."));
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`Map credits: ${creditLine}`}
        hitSlop={{ top: SPACE.md, bottom: SPACE.lg }}
        onPress={() => setIsOpen(true)}
        style={[styles.line, { backgroundColor: colors.surface }]}
      >
        <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.text}>
          {creditLine.replaceAll("© ", `©${NO_BREAK_SPACE}`)}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Map credits" onClose={() => setIsOpen(false)}>
          {credits.map(({ text, terms, url }) => (
            <Card key={text}>
              <Text variant="strong">{text}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {terms}
              </Text>
              {url && (
                <Button
                  variant="link"
                  icon="open-outline"
                  label="Read the terms"
                  accessibilityLabel={`Read the terms of ${text}`}
                  onPress={() => openUrl(url)}
                  style={styles.link}
                />
              )}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: "flex-start",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderTopRightRadius: RADIUS.small,
    opacity: 0.9,
  },
  text: { fontSize: 10, lineHeight: 13 },
  link: { alignSelf: "flex-start", marginVertical: -SPACE.sm },
});
