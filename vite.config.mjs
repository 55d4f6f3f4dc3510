import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

// No `.web.tsx` here: only third-party packages' own web files can match.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// The Babel step Metro also runs. It compiles code and resolves nothing.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {id: /node_modules\/@gorhom\/bottom-sheet\/.*\.js$/},
    async handler(source, filename) {
      const {code} = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code, map: null};
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: 'dev',
    plugins: [worklets, react({jsxImportSource: 'nativewind'})],
    define,
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    css: {postcss: {plugins: [tailwindcss()]}},
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: {extensions},
        moduleTypes: {'.js': 'jsx'},
        transform: {define},
      },
    },
    build: {
      outDir: '../out/web',
      emptyOutDir: true,
      rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    },
    server: {host: '127.0.0.1'},
  };
});
