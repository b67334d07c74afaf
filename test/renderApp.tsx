import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestServices, type TestServices } from './createTestServices';

type Role = Parameters<typeof screen.findByRole>[0];

/** Renders the whole app and waits for its first screen. The same `services` again is a restart. */
export async function renderApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />);
  await screen.findByRole('searchbox');
  return services;
}

/** Waits until the control is enabled, then presses it. */
export async function press(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}
