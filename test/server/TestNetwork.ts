import { InMemoryServer, type Fault, type InMemoryConnection } from './InMemoryServer';
import type { PageLimits } from './RecordStore';
import { TestDevice } from './TestDevice';

export type Device = TestDevice<InMemoryConnection>;

/** An in-memory server and its devices, on one clock that only the test advances. */
export class TestNetwork {
  nowMs = 1_000_000_000;
  readonly server: InMemoryServer;

  constructor(pullLimits?: PageLimits) {
    this.server = new InMemoryServer({ pullLimits, getNowMs: () => this.nowMs });
  }

  addGuestDevice(clockSkewMs = 0): Promise<Device> {
    return TestDevice.create(this.server.connect(), { getNowMs: () => this.nowMs + clockSkewMs });
  }

  /** Returns a device that has signed in as `subject` and synced. */
  async addDevice(subject: string, clockSkewMs = 0): Promise<Device> {
    const device = await this.addGuestDevice(clockSkewMs);
    await device.signIn(subject);
    await device.sync();
    device.connection.routes.length = 0;
    return device;
  }
}

/** Applies `fault` to one request to `route`, after `skipCount` of them have succeeded. */
export function failOnce(
  connection: InMemoryConnection,
  route: string,
  fault: Fault,
  skipCount = 0,
): void {
  let requestIndex = 0;
  connection.intercept = (requestedRoute) =>
    requestedRoute === route && requestIndex++ === skipCount ? fault : undefined;
}

/** Runs `action` while the response to the next request to `route` is in flight. */
export function runDuringNext(
  connection: InMemoryConnection,
  route: string,
  action: () => Promise<unknown>,
): void {
  connection.beforeResponse = async (requestedRoute) => {
    if (requestedRoute === route) {
      connection.beforeResponse = () => undefined;
      await action();
    }
  };
}
