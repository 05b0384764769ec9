import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import type { IconName } from '../../../components/common/Icon';
import { Radio } from '../../../components/common/Radio';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/common/Sheet';

interface OptionChipProps<Value> {
  title: string;
  icon: IconName;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Shows the current value, and opens a sheet to choose another. */
export function OptionChip<Value extends string | number>({
  title,
  icon,
  values,
  value,
  getLabel,
  onChange,
}: OptionChipProps<Value>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label={getLabel(value)} icon={icon} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {values.map(option => (
              <Radio
                key={option}
                label={getLabel(option)}
                isSelected={option === value}
                onSelect={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
