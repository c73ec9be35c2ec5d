import { capitalise } from '@inclusive/core/text/words';
import type { Option } from '@inclusive/core/tools/tool';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';

const CARD_WIDTH = 112;
const CHIP_WIDTH = 210;

const optionLabel = ({ label, value }: Option): string => label ?? capitalise(value);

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
  const asCards = useTheme().side === 'student';
  // Pictures line up in a grid, which is calmer to scan than ragged rows.
  const columnWidth = options.every(({ picture }) => picture) ? (asCards ? CARD_WIDTH : CHIP_WIDTH) : undefined;
  return (
    <ChipGroup label={label} role={role === 'radio' ? 'radiogroup' : 'group'} columnWidth={columnWidth}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={role}
          label={optionLabel(option)}
          picture={option.picture}
          selected={isSelected?.(option)}
          disabled={disabled}
          style={!!columnWidth && { flexGrow: 1 }}
          upright={asCards && !!columnWidth}
          onPress={() => (option.opensHelp ? onNeedsHelp() : onChoose(option))}
        />
      ))}
    </ChipGroup>
  );
}
