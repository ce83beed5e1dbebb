import type { AreaGroup } from "@pendage/map";
import { formatByteCount } from "@pendage/shared";
import { format, isThisYear, isToday } from "date-fns";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useLayerCatalog } from "../../stores/mapPreferences";
import { SPACE } from "../../theme";
import { Button, Card, Icon, IconButton, LAYOUT, Text, Touchable } from "../ui";
import { describeAreaStatus, listLayerNames } from "./areaStatus";
import { AreaStatusView } from "./AreaStatusView";
import { AreaThumbnail } from "./AreaThumbnail";
import { useAreaActions } from "./useAreaActions";

interface AreaCardProps {
  group: AreaGroup;
  onRename: () => void;
  onDelete: () => void;
}

function formatDate(timestamp: string): string {
  if (isToday(timestamp)) return "today";
  return format(timestamp, isThisYear(timestamp) ? "d MMM" : "d MMM yyyy");
}

/** Formats the size, zooms and date of `group`: "38 MB · zoom 10–16 · 8 Jan". */
export function formatAreaSummary({ bytes, minZoom, maxZoom, createdAt }: AreaGroup): string {
  const zooms = minZoom === maxZoom ? minZoom : `${minZoom}–${maxZoom}`;
  return `${formatByteCount(bytes)} · zoom ${zooms} · ${formatDate(createdAt)}`;
}

export function AreaCard({ group, onRename, onDelete }: AreaCardProps): ReactElement {
  const catalog = useLayerCatalog();
  const { runStatusAction } = useAreaActions();
  const status = describeAreaStatus(group, catalog);
  const summary = formatAreaSummary(group);
  return (
    <Card>
      <View style={styles.heading}>
        <AreaThumbnail group={group} />
        <Touchable
          accessibilityLabel={`Rename ${group.name}, ${summary}`}
          onPress={() => onRename()}
          style={styles.titles}
        >
          <View style={LAYOUT.row}>
            <Text variant="strong" numberOfLines={2} style={LAYOUT.shrink}>
              {group.name}
            </Text>
            <Icon name="create-outline" size={16} color="onSurfaceVariant" />
          </View>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="onSurfaceVariant"
          accessibilityLabel={`Delete ${group.name}`}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      <View style={LAYOUT.row}>
        <Icon name="layers-outline" size={16} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.fill}>
          {listLayerNames(group, catalog).join(", ")}
        </Text>
      </View>
      <AreaStatusView group={group} status={status}>
        {status.action && (
          <Button
            variant="link"
            label={status.action}
            accessibilityLabel={`${status.action} ${group.name}`}
            onPress={() => runStatusAction(group, status.action)}
          />
        )}
        <Button
          variant="link"
          label="Show on map"
          accessibilityLabel={`Show ${group.name} on map`}
          onPress={() => router.push(`/offline-areas/${group.id}`)}
        />
      </AreaStatusView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  titles: { flex: 1, minHeight: 56, justifyContent: "center" },
  deleteButton: { marginHorizontal: -SPACE.sm },
});
