import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp, typeQuery } from './renderApp';

/** Searches for `query` and opens the result whose label starts with `rowLabel`. */
export async function openEntry(
  rowLabel: string,
  query = rowLabel,
  services = createTestServices(),
): Promise<TestServices> {
  await renderApp(services);
  typeQuery(query);
  await press('button', new RegExp(`^${rowLabel}, `));
  await screen.findByRole('button', { name: /^Add .* to favourites$/ });
  return services;
}
