import { transformAsync, type PluginItem } from '@babel/core';
import type { Plugin } from 'vite';

/** Returns a Vite and Rolldown plugin that runs `plugins` over the modules matching `include`. */
export function createBabelPlugin(name: string, include: RegExp, plugins: PluginItem[]): Plugin {
  return {
    name,
    transform: {
      filter: { id: include },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id.split('?')[0],
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins,
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
