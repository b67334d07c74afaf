import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../i18n/languages';

const DirectionContext = createContext<Direction>('ltr');

/** Returns the layout direction of the nearest DirectionView. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Lays out its children in `direction`. Tables use it to stay left-to-right in a mirrored screen. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  // The phone reads the style and react-native-web reads `dir`, which ViewProps does not declare.
  const directionProps = { dir: direction, style: [{ direction }, style] };
  return (
    <DirectionContext value={direction}>
      <View {...props} {...directionProps} />
    </DirectionContext>
  );
}
