import type { Plugin } from 'vite';

/** Declares the dictionary as binary. Without a content type, `vite preview` gzips it on every request. */
export const dictionaryContentTypePlugin: Plugin = {
  name: 'dictionary-content-type',
  configurePreviewServer(server) {
    server.middlewares.use((request, response, next) => {
      if (request.url?.endsWith('.sqlite')) {
        response.setHeader('Content-Type', 'application/vnd.sqlite3');
      }
      next();
    });
  },
};
