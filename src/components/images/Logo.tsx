import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/use-colors';
import { FILLS } from '../../themes/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  const colors = useColors();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M20 84V44a28 28 0 0 1 56 0v40"
        stroke={FILLS.green.background}
        strokeWidth={10}
      />
      <Path d="M36 56l9 9 16-19" stroke={colors.text} strokeWidth={8} />
    </Svg>
  );
}
