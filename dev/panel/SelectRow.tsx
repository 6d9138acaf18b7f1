import type { ReactElement } from 'react';

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>): ReactElement {
  const { label, value, optionLabels, onChange } = props;

  return (
    <label className="row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
