/** One row of the dev panel. */
export interface DevControl {
  readonly label: string;
  readonly options: readonly string[];
  getValue(): string;
  setValue(option: string): void;
}
