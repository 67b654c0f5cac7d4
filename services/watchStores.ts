import { shallow } from "zustand/vanilla/shallow"

interface Subscribable {
  subscribe: (listener: () => void) => unknown
}

/** Calls `onChange` when an update to `stores` changes `getValue()`, by shallow comparison. */
export function watchStores<Value>(
  stores: readonly Subscribable[],
  getValue: () => Value,
  onChange: (value: Value) => void,
): void {
  let previousValue = getValue()

  function compareValue(): void {
    const value = getValue()
    if (shallow(value, previousValue)) return
    previousValue = value
    onChange(value)
  }

  for (const store of stores) store.subscribe(compareValue)
}
