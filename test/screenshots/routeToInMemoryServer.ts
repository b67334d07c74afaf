import type { Page } from '@playwright/test';
import { BASE_URL, type InMemoryConnection } from '../server/InMemoryServer';

/** Answers the page's API requests from `connection`, so that a scene can choose each response. */
export async function routeToInMemoryServer(
  page: Page,
  connection: InMemoryConnection,
): Promise<void> {
  await page.route(
    (url) => url.pathname.startsWith('/api/'),
    async (route) => {
      const request = route.request();
      const { pathname, search, searchParams } = new URL(request.url());
      if (pathname.endsWith('/credential')) {
        return route.fulfill({ json: { idToken: searchParams.get('subject') } });
      }
      const url = `${BASE_URL}${pathname.replace('/api', '')}${search}`;
      const options = {
        method: request.method(),
        headers: request.headers(),
        body: request.postData(),
      };
      const response = await connection.fetch(new Request(url, options)).catch(() => null);
      return response
        ? route.fulfill({ status: response.status, body: await response.text() })
        : route.abort();
    },
  );
}
