import { type ReactElement, type ReactNode, useId, useState } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function CheckboxControl({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function TextControl({
  label,
  value,
  onChange,
}: ControlProps<string>): ReactElement {
  return (
    <label className="control">
      {label}
      <input value={value} onChange={event => onChange(event.target.value)} />
    </label>
  );
}

export function PercentControl({
  label,
  value,
  onChange,
}: ControlProps<number>): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="range"
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

interface SelectControlProps<Value extends string> extends ControlProps<Value> {
  /** The label of each value. */
  options: Record<Value, string>;
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  const selectId = useId();
  return (
    <div className="control">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

interface FileControlProps {
  label: string;
  /** Throws to refuse the file; the panel shows the error's message. */
  onLoad(file: File): Promise<void>;
}

export function FileControl({ label, onLoad }: FileControlProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function loadSelectedFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (file === undefined) return;
    // Clearing the input lets the same file be selected again.
    input.value = '';
    setErrorMessage(null);
    onLoad(file).catch((error: Error) =>
      setErrorMessage(`${file.name}: ${error.message}`),
    );
  }

  return (
    <>
      <label className="control">
        {label}
        <input type="file" onChange={event => loadSelectedFile(event.target)} />
      </label>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </>
  );
}
