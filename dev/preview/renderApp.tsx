import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../src/App';
import { browserServices } from './services';

export async function renderApp(rootElement: HTMLElement) {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const directionProps = { dir: browserServices.layoutDirection.isRtl ? 'rtl' : 'ltr' };
  // Modals render outside the root view and inherit their direction from the document.
  document.dir = directionProps.dir;
  createRoot(rootElement).render(
    <View style={{ flex: 1 }} {...directionProps}>
      <App services={browserServices} />
    </View>,
  );
}
