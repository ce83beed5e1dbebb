import type { DateTimeInputProps } from "@pendage/app/src/services/system";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACE, useAppTheme } from "@pendage/app/src/theme";
import { format } from "date-fns/format";
import type { ReactElement } from "react";

export function BrowserDateTimeInput({ value, onChange }: DateTimeInputProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      max="9999-12-31T23:59"
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${colors.outlineVariant}`,
        borderRadius: RADIUS.card,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: dark ? "dark" : "light",
        font: `16px ${FONT_FAMILY.regular}`,
      }}
    />
  );
}
