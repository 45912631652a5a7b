const { readdirSync } = require("node:fs");

const reactNative = require("@react-native/eslint-config/flat");
const importX = require("eslint-plugin-import-x");
const importSort = require("eslint-plugin-simple-import-sort");
const {
  createTypeScriptImportResolver,
} = require("eslint-import-resolver-typescript");

const core = (...names) => names.map((name) => `src/core/${name}`);
const PURE = core(
  "clock",
  "scoresheet",
  "notation",
  "pgn",
  "openings",
  "analysis",
  "codes",
);

// A layer may import only the layers below it.
const LAYERS = [
  ["src/app"],
  ["src/navigation"],
  ["src/features"],
  ["src/ui"],
  ["src/hooks"],
  ["src/atoms"],
  core("library"),
  core("storage", "platform", "api", "i18n"),
  PURE,
  ["src/models"],
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports run down the layers only.",
  })),
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature],
    message: "One feature never imports another.",
  })),
  {
    target: "server",
    from: LAYERS.slice(0, -2).flat(),
    message: "The server imports only the models and the pure core.",
  },
  { target: "src", from: ["server", "scripts", "bench", "web"] },
];

module.exports = [
  { ignores: [".tools", ".data", "dist", "android", "ios", "src/generated"] },
  ...reactNative,
  {
    plugins: { "import-x": importX, "simple-import-sort": importSort },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ["error", "multi-line"],
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { zones }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            'JSXElement[openingElement.name.name="View"] > JSXExpressionContainer > Literal[raw=/^"/]',
          message: "A browser shows text outside <Text>, but a phone throws.",
        },
      ],
      "no-void": "off",
      "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
      "react/react-in-jsx-scope": "off",
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["**/*.mts"],
    languageOptions: { parser: require("@typescript-eslint/parser") },
  },
  {
    files: ["src/**/*.{ts,tsx}", "server/**/*.ts"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: [...PURE, "src/models", "src/features/*/logic"].map(
      (folder) => `${folder}/**`,
    ),
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["react", "react-*", "@react-*", "jotai", "jotai/*"],
              message: "Rules stay pure: no React and no device.",
            },
          ],
        },
      ],
    },
  },
];
