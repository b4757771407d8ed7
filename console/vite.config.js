import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  // With the default fields moment is bundled twice, and German is lost.
  resolve: { mainFields: ['browser', 'module', 'main'] },
});
