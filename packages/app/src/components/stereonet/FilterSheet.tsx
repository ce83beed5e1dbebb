import { createSearchPredicate, formatCount, normalizeSearchText } from "@pendage/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import { Button, LAYOUT, ListCard, ListRow, SearchField, Sheet, Text } from "../ui";

const MIN_SEARCHABLE_COUNT = 13;
const MAX_ROW_COUNT = 100;

export interface FilterOption {
  key: string;
  label: string;
  measurementCount: number;
  leading?: ReactNode;
}

interface FilterSheetProps {
  title: string;
  allLabel: string;
  options: readonly FilterOption[];
  /** Empty means all. */
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
  onClose: () => void;
}

/** Selects any number of `options`. A long list gets a search field. */
export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { options, selectedKeys, onChange } = props;
  const [query, setQuery] = useState("");
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const matchesQuery = createSearchPredicate(query);
  const matches = options.filter((option) => matchesQuery(normalizeSearchText(option.label)));

  function toggleKey(key: string): void {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    onChange(selectedKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      isTall={isSearchable}
      header={isSearchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      footer={<Button label="Done" onPress={props.onClose} style={LAYOUT.fill} />}
    >
      <ListCard>
        <ListRow
          title={props.allLabel}
          isSelected={selectedKeys.length === 0}
          onPress={() => onChange([])}
        />
        {matches.slice(0, MAX_ROW_COUNT).map((option) => (
          <ListRow
            key={option.key}
            title={option.label}
            subtitle={formatCount(option.measurementCount, "measurement")}
            leading={option.leading}
            isMultiple
            isSelected={selectedKeys.includes(option.key)}
            onPress={() => toggleKey(option.key)}
          />
        ))}
      </ListCard>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text variant="caption" color="onSurfaceVariant" style={LAYOUT.centeredText}>
          {matches.length === 0
            ? "Nothing with measurements matches this search."
            : `Search to find the other ${matches.length - MAX_ROW_COUNT}.`}
        </Text>
      )}
    </Sheet>
  );
}
