import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../theme';
import { useDirection } from './DirectionView';
import { resolveColor, type TextColor } from './Text';

export type IconName = LucideIconName;

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'chevron-left',
  'chevron-right',
  'arrow-right',
  'log-in',
  'log-out',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon. Arrows are mirrored in a right-to-left layout. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Lucide name={name} size={size} color={resolveColor(colors, color)} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
