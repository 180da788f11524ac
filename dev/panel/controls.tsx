import type { PropsWithChildren, ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { Fakes } from '../createFakes';

export interface PanelProps {
  fakes: Fakes;
}

interface ControlProps<State> {
  label: string;
  store: StoreApi<State>;
  field: keyof State;
}

function useControl<State>({
  store,
  field,
}: ControlProps<State>): [unknown, (value: unknown) => void] {
  return [
    useStore(store, (state) => state[field]),
    (value) => store.setState({ [field]: value } as Partial<State>),
  ];
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <fieldset
      style={{ display: 'grid', gap: 8, minWidth: 0, borderRadius: 8, border: '1px solid #555' }}
    >
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function ToggleControl<State>(props: ControlProps<State>): ReactElement {
  const [value, setValue] = useControl(props);
  return (
    <label>
      <input
        type="checkbox"
        checked={Boolean(value)}
        onChange={(event) => setValue(event.target.checked)}
      />{' '}
      {props.label}
    </label>
  );
}

/** Edits a string or a number. */
export function TextControl<State>(props: ControlProps<State>): ReactElement {
  const [value, setValue] = useControl(props);
  const isNumber = typeof value === 'number';
  return (
    <label style={{ display: 'grid' }}>
      {props.label}
      <input
        type={isNumber ? 'number' : 'text'}
        value={String(value)}
        onChange={({ target }) => setValue(isNumber ? Number(target.value) : target.value)}
      />
    </label>
  );
}

export function SelectControl<State>({
  options,
  ...props
}: ControlProps<State> & { options: readonly string[] }): ReactElement {
  const [value, setValue] = useControl(props);
  return (
    <label>
      {props.label}{' '}
      <select value={String(value)} onChange={(event) => setValue(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
