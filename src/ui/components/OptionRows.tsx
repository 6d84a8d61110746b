import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
}

interface OptionRowsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice as rows with a tick, for use inside a `Section`. */
export function OptionRows<Value>({
  options,
  value,
  onChange,
}: OptionRowsProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map((option, optionIndex) => (
        <Fragment key={String(option.value)}>
          {optionIndex > 0 && <Divider />}
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
