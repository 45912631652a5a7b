import { transformAsync } from "@babel/core";
import { defineConfig, loadEnv, type Plugin } from "vite";
import { rnw } from "vite-plugin-rnw";

import { apiProxy } from "./scripts/lib/apiProxy.mts";

const root = import.meta.dirname;
const checks = { bundlerTimings: false };

/** Reanimated reads a style function's dependencies from what this Babel plugin adds. */
const worklets: Plugin = {
  name: "worklets",
  enforce: "pre",
  async transform(code, id) {
    const ours =
      id.startsWith(`${root}/src/`) &&
      /\.tsx?$/.test(id) &&
      code.includes("react-native-reanimated");
    const theirs =
      /node_modules\/react-native-(reanimated|worklets)\/.*\.js$/.test(id) &&
      /["']worklet["']/.test(code);
    if (!ours && !theirs) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: { plugins: ["jsx", "typescript"] },
      plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: null };
  },
};

/** vite-plugin-rnw defines `global` as `window`, which a worker lacks. */
const workerSafeGlobal: Plugin = {
  name: "worker-safe-global",
  enforce: "post",
  config: () => ({ define: { global: "globalThis" } }),
};

/** Names the on-demand chunks in the page, for `web/main.ts` to fetch once the app is up. */
const lazyChunkList: Plugin = {
  name: "lazy-chunk-list",
  transformIndexHtml: (_html, { bundle = {} }) =>
    Object.values(bundle)
      .filter((file) => file.type === "chunk" && !file.isEntry)
      .map((file) => ({
        tag: "meta",
        attrs: { name: "lazy-chunk", content: `./${file.fileName}` },
        injectTo: "head",
      })),
};

export default defineConfig(({ mode }) => {
  const { API_URL, ANALYSIS_BOARD_URL } = loadEnv(mode, root, "");
  return {
    root: "web",
    base: "./",
    cacheDir: `${root}/.tools/vite`,
    plugins: [worklets, rnw(), workerSafeGlobal, lazyChunkList],
    define: { BUILD_ENV: JSON.stringify({ API_URL, ANALYSIS_BOARD_URL }) },
    resolve: {
      alias: [
        {
          find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
          replacement: "@sqlite.org/sqlite-wasm/sqlite3.wasm?url",
        },
      ],
    },
    optimizeDeps: {
      exclude: ["@op-engineering/op-sqlite", "@sqlite.org/sqlite-wasm"],
    },
    worker: { format: "es", rolldownOptions: { checks } },
    // `pnpm web` works with `scripts/server` on its default port.
    server: { host: "127.0.0.1", proxy: apiProxy("http://127.0.0.1:8787") },
    preview: { host: "127.0.0.1", proxy: {} },
    build: {
      outDir: `${root}/dist/web`,
      emptyOutDir: true,
      rolldownOptions: { checks },
      chunkSizeWarningLimit: 4000,
      assetsInlineLimit: (file) => file.endsWith(".wav"),
    },
  };
});
