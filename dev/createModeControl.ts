import type { DevControl } from './DevControl';

export interface ModeControl<Mode extends string> extends DevControl {
  getValue(): Mode;
}

/** A dev panel row that holds its own value. The first mode is the default. */
export function createModeControl<Mode extends string>(
  label: string,
  modes: readonly Mode[],
): ModeControl<Mode> {
  let currentMode = modes[0];
  return {
    label,
    options: modes,
    getValue: () => currentMode,
    setValue(option) {
      const mode = modes.find((candidate) => candidate === option);
      if (mode === undefined) throw new RangeError(`Control "${label}" has no option "${option}"`);
      currentMode = mode;
    },
  };
}
