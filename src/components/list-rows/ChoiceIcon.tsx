import {
  CircleDotIcon,
  CircleIcon,
  SquareCheckIcon,
  SquareIcon,
} from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';

const CHECKED_ICONS = { radio: CircleDotIcon, checkbox: SquareCheckIcon };
const UNCHECKED_ICONS = { radio: CircleIcon, checkbox: SquareIcon };

interface ChoiceIconProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceIcon({ role, isChecked }: ChoiceIconProps) {
  const { accentText, secondaryText } = useColors();
  const Icon = isChecked ? CHECKED_ICONS[role] : UNCHECKED_ICONS[role];
  return (
    <Icon
      size={24}
      strokeWidth={isChecked ? 3 : 2}
      color={isChecked ? accentText : secondaryText}
    />
  );
}
