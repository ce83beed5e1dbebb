import { CHART_ATTRIBUTION, GAZETTEER_ATTRIBUTION } from "@pendage/shared";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../providers/ServicesContext";
import { SPACE } from "../../theme";
import { Card, LAYOUT, ListCard, ListRow, Screen, Section, Text } from "../ui";

const CREDITS = {
  "Geological time": CHART_ATTRIBUTION,
  "World geology": "Macrostrat and the authors of each source map, CC BY 4.0.",
  "Maps of France": "© BRGM, © IGN, Licence Ouverte 2.0.",
  "World base map":
    "OpenFreeMap © OpenMapTiles, data from OpenStreetMap. Land outline: Natural Earth. Drawn by MapLibre.",
  "Place names": GAZETTEER_ATTRIBUTION,
  Declination: "World Magnetic Model 2025, NOAA NCEI and the British Geological Survey.",
  Altitude: "EGM96 geoid, NGA and NASA.",
  "Image recognition":
    "Built on Google’s COCO-SSD MobileNetV2, Apache 2.0, and trained on openly licensed photos.",
  "Type and icons": "Inter and Noto Sans, SIL Open Font License. Ionicons, MIT.",
};

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Image source={require("../../../assets/generated/icon.png")} style={styles.icon} />
        <Text variant="title">Pendage</Text>
        <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.centeredText}>
          French for dip · version {appVersion}
        </Text>
      </View>
      <Section title="Privacy">
        <Card>
          <Text>Your notebook stays on this phone. There is no account and no tracking.</Text>
          <Text variant="caption" color="onSurfaceVariant">
            Map servers see the area that you view or download. The assistant receives only what you
            confirm, at the address that you gave it. On an iPhone, your own iCloud backup includes
            the notebook.
          </Text>
        </Card>
      </Section>
      <Section title="Credits">
        <ListCard>
          {Object.entries(CREDITS).map(([subject, credit]) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.sm },
  icon: { width: 80, height: 80, borderRadius: 18, marginBottom: SPACE.sm },
});
