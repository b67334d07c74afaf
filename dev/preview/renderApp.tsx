import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../src/App';
import { browserServices } from './services';
import { initialDirection } from './services/layoutDirection';

export async function renderApp(rootElement: HTMLElement) {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const directionProps = { dir: initialDirection };
  // Modals render outside the root view and inherit their direction from the document.
  document.dir = initialDirection;
  createRoot(rootElement).render(
    <View style={{ flex: 1 }} {...directionProps}>
      <App services={browserServices} />
    </View>,
  );
}
