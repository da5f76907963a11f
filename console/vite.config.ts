import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/staff/',
  plugins: [react()],
  // The content security policy allows no inlined assets.
  build: {assetsInlineLimit: 0, chunkSizeWarningLimit: 900},
  server: {proxy: {'/api': `http://127.0.0.1:${process.env.PORT ?? 3000}`}},
});
