import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { sizes, useTheme } from '../../../theme';
import { resolveTextColor, type TextColor } from '../Typography';

/** Font Awesome ships the Bluetooth glyph only in its brand font. */
export type IconName = FontAwesome6SolidIconName | 'bluetooth-b';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({
  name,
  size = sizes.iconMedium,
  color = 'secondaryText',
}: IconProps): ReactElement {
  const glyphProps = {
    size,
    color: resolveTextColor(useTheme(), color),
    'aria-hidden': true,
  };
  return name === 'bluetooth-b' ? (
    <FontAwesome6 iconStyle="brand" name={name} {...glyphProps} />
  ) : (
    <FontAwesome6 iconStyle="solid" name={name} {...glyphProps} />
  );
}
