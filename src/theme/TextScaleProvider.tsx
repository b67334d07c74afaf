import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { FontScaleSetting } from '../services/types';
import { getTextScale, TextScaleContext } from './TextScaleContext';

export function TextScaleProvider({
  setting,
  children,
}: PropsWithChildren<{ setting: FontScaleSetting }>): ReactElement {
  const { width } = useWindowDimensions();
  const systemFontScale = useSyncExternalStore(setting.subscribe, setting.getFontScale);
  const textScale = useMemo(() => getTextScale(width, systemFontScale), [width, systemFontScale]);
  return <TextScaleContext value={textScale}>{children}</TextScaleContext>;
}
