import type { Server } from 'node:http';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { API_PROXY_PATH } from './preview/preview-routes';
import { PROJECT_ROOT } from './project-root';

/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const REACT_NATIVE_GLOBALS = { __DEV__: 'true', global: 'globalThis' };

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_ROOT,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

interface ViteConfigOptions {
  httpServer: Server;
  serverUrl: string;
  cacheDirectory: string;
}

export function createViteConfig({
  httpServer,
  serverUrl,
  cacheDirectory,
}: ViteConfigOptions): InlineConfig {
  return {
    configFile: false,
    root: path.join(__dirname, 'preview'),
    appType: 'mpa',
    cacheDir: cacheDirectory,
    clearScreen: false,
    plugins: [workletsPlugin],
    define: {
      ...REACT_NATIVE_GLOBALS,
      'import.meta.env.SERVER_URL': JSON.stringify(serverUrl),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      watch: process.env.CI ? null : {},
      warmup: { clientFiles: ['*.html'] },
      proxy: {
        [`${API_PROXY_PATH}/`]: {
          target: serverUrl,
          rewrite: requestPath => requestPath.slice(API_PROXY_PATH.length),
        },
      },
    },
  };
}
