import { renderRouter, screen } from "expo-router/testing-library";
import { join } from "node:path";
import { Dimensions } from "react-native";

import { RuntimeProvider } from "../src/providers/RuntimeProvider";
import { flushUpdates } from "./screenActions";
import { createTestProcess, START_TIME, type TestOptions, type TestProcess } from "./testRuntime";

// No query reads the artwork, and its shapes are a large part of each render.
jest.mock("react-native-svg", () => ({
  ...jest.requireActual("react-native-svg"),
  __esModule: true,
  default: () => null,
  Svg: () => null,
  SvgXml: () => null,
}));

const ROUTES_DIRECTORY = join(__dirname, "../app");

export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  const dimensions = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  setWindowSize();
});

/** Mounts the real routes on `app`, as a cold start by a link to `initialUrl` does. */
export async function renderProcess(app: TestProcess, initialUrl = "/"): Promise<TestProcess> {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <RuntimeProvider runtime={app.runtime}>{children}</RuntimeProvider>,
  });
  await flushUpdates();
  return app;
}

export async function renderApp({ initialUrl, ...options }: TestOptions & { initialUrl?: string } = {}) {
  return renderProcess(await createTestProcess(options), initialUrl);
}

/** Kills `app` without a save, and launches again on the same phone. */
export function restartApp(app: TestProcess, initialUrl?: string): Promise<TestProcess> {
  screen.unmount();
  return renderProcess(app.killProcess(), initialUrl);
}
