/** A layer may import only the layers after it. */
const LAYERS = ["components", "hooks", "controllers", "stores", "storage"];
const LAYERS_WITH_REACT = ["components", "hooks"];

const OVERSIZED_ENTRY_POINTS = [
  { name: "lucide-react-native", message: "Import lucide-react-native/icons/NAME.", allowTypeImports: true },
  { name: "date-fns", message: "Import date-fns/NAME.", allowTypeImports: true },
  { name: "zod", message: "Import zod/v3." },
  { name: "zod/mini", message: "Import zod/v3." },
];

const STAND_INS = {
  regex: "(^|/)(dev|test)(/|$)",
  message: "Production code must not import dev/ or test/.",
};

const DEVICE_LIBRARIES = {
  regex:
    "^expo-(audio|background-task|clipboard|constants|crypto|document-picker|file-system|haptics|keep-awake|linking|" +
    "localization|notifications|sensors|sharing|speech|task-manager)$|^react-native-(android-widget|view-shot)$|" +
    "^@react-native-(async-storage|community)/|^@bacons/|/(platform|modules)/",
  message: "Call a device through an interface in src/services.",
};

const REACT = {
  regex: "^(react|expo)",
  allowTypeImports: true,
  message: "This layer must not depend on React, React Native or Expo.",
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: OVERSIZED_ENTRY_POINTS, patterns: [STAND_INS, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, layerIndex) {
  const higherLayers = ["app", ...LAYERS.slice(0, layerIndex)];
  const higherLayerPattern = {
    regex: `^(\\.\\./)+(${higherLayers.join("|")})/`,
    message: `Imports run one way: routes, ${LAYERS.join(", ")}, core.`,
  };
  const reactPatterns = LAYERS_WITH_REACT.includes(layer) ? [] : [REACT];
  return restrictImports([`apps/mobile/src/${layer}/**`], [higherLayerPattern, DEVICE_LIBRARIES, ...reactPatterns]);
}

export const importBoundaries = [
  restrictImports(["apps/mobile/index.ts", "apps/mobile/{src,modules}/**"], []),
  restrictImports(["apps/mobile/app/**", "apps/mobile/src/{providers,services,theme}/**"], [DEVICE_LIBRARIES]),
  ...LAYERS.map(restrictLayer),
  restrictImports(
    ["packages/core/src/**"],
    [REACT, { regex: "apps/mobile|@lampway/", message: "Core imports no app." }],
  ),
];
