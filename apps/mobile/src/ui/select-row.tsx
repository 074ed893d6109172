import { useState, type ReactElement } from 'react';
import type { Option } from './chip';
import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { OptionSheet } from './sheet';

interface SelectRowProps<Value> {
  label: string;
  icon?: IconComponent;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A list row that shows the current choice and opens an `OptionSheet`. */
export function SelectRow<Value extends string | number>({
  label,
  icon,
  ...choice
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow title={label} icon={icon} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...choice} title={label} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
