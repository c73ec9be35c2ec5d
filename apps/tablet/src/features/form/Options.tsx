import { capitalise } from '@inclusive/core/text/words';
import type { Option } from '@inclusive/core/tools/tool';
import { Chip, ChipGroup } from '../../ui/Chip';

export const optionLabel = ({ label, value }: Option): string => label ?? capitalise(value);

interface OptionsProps<T extends Option> {
  label: string;
  options: readonly T[];
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: (option: T) => boolean;
  disabled?: boolean;
  onChoose: (option: T) => void;
  onNeedsHelp: () => void;
}

/** An option that opens help does so at once, and is never stored or sent. */
export function Options<T extends Option>(props: OptionsProps<T>) {
  const { label, options, role, isSelected, disabled, onChoose, onNeedsHelp } = props;
  return (
    <ChipGroup label={label} role={role === 'radio' ? 'radiogroup' : 'group'}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={role}
          label={optionLabel(option)}
          picture={option.picture}
          selected={isSelected?.(option)}
          disabled={disabled}
          onPress={() => (option.opensHelp ? onNeedsHelp() : onChoose(option))}
        />
      ))}
    </ChipGroup>
  );
}
