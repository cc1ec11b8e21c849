import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

/** Draws the modules only. The parent supplies the light background and the quiet zone. */
export function QrCode({ value, size, color }: QrCodeProps): ReactElement {
  const { data: modules } = encode(value, { ecc: 'M', border: 0 });
  const path = modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.length} ${modules.length}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
