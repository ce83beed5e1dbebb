import { useId, useState, type ReactElement, type ReactNode } from "react";

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export const PERMISSION_LABELS = {
  granted: "Granted",
  undetermined: "Not asked yet",
  denied: "Denied",
  blocked: "Denied for good",
};

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="control">
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function NumberInput({ label, value, onChange }: ControlProps<number>): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <label className="control">
      {label}
      <input
        type="number"
        step="any"
        value={draft ?? value}
        onBlur={() => setDraft(null)}
        onChange={({ target }) => {
          setDraft(target.value);
          if (Number.isFinite(target.valueAsNumber)) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function Select<Value extends string>(
  props: ControlProps<Value> & { options: Record<Value, string> },
): ReactElement {
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{props.label}</label>
      <select
        id={id}
        value={props.value}
        onChange={({ target }) => props.onChange(target.value as Value)}
      >
        {Object.entries<string>(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </div>
  );
}
