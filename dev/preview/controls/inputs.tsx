import { type ReactNode, useId, useState } from 'react';

interface SelectInputProps<Value> {
  label: string;
  options: readonly Value[];
  /** Shown as a disabled option when it is not one of `options`. */
  value: string;
  onChange: (value: Value) => void;
}

export function SelectInput<const Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectInputProps<Value>): ReactNode {
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
        {options.every((option) => option !== value) && <option disabled>{value}</option>}
      </select>
    </div>
  );
}

interface AngleInputProps {
  label: string;
  minDeg: number;
  maxDeg: number;
  valueDeg: number;
  onChange: (valueDeg: number) => void;
}

export function AngleInput({
  label,
  minDeg,
  maxDeg,
  valueDeg,
  onChange,
}: AngleInputProps): ReactNode {
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <span>{valueDeg}°</span>
      <input
        id={id}
        type="range"
        min={minDeg}
        max={maxDeg}
        value={valueDeg}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </div>
  );
}

interface FileInputProps {
  label: string;
  accept: string;
  /** A rejection is shown below the input. */
  onChoose: (file: File) => Promise<void>;
}

/** Empties itself once `onChoose` settles, so that the same file can be chosen again. */
export function FileInput({ label, accept, onChoose }: FileInputProps): ReactNode {
  const id = useId();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleChange(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    setErrorMessage(null);
    await onChoose(file).catch((error: unknown) => setErrorMessage(String(error)));
    input.value = '';
  }

  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="file"
        accept={accept}
        onChange={(event) => void handleChange(event.target)}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
}
