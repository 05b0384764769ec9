interface OptionGroupProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): React.JSX.Element {
  return (
    <fieldset>
      <legend>{label}</legend>
      {(Object.keys(options) as Value[]).map(option => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </fieldset>
  );
}
