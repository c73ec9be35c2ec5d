import { capitalise } from '@inclusive/core/text/words';
import type { Option } from '@inclusive/core/tools/tool';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useTheme } from '../../ui/theme';
import { ReadButton } from '../read-aloud/ReadButton';
import { useReading } from '../read-aloud/useReading';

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
  const reading = useReading([label, ...options.map(optionLabel)]);
  return (
    <>
      {asCards && <ReadButton reading={reading} about={label} />}
      <ChipGroup label={label} role={role === 'radio' ? 'radiogroup' : 'group'} columnWidth={columnWidth}>
        {options.map((option, index) => (
          <Chip
            key={option.value}
            role={role}
            label={optionLabel(option)}
            picture={option.picture}
            selected={isSelected?.(option)}
            disabled={disabled}
            spoken={reading.line === index + 1}
            style={!!columnWidth && { flexGrow: 1 }}
            upright={asCards && !!columnWidth}
            onPress={() => (option.opensHelp ? onNeedsHelp() : onChoose(option))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
