import { render, screen } from "@testing-library/react-native";
import { Circle, Path, SvgXml } from "react-native-svg";

import { palettes } from "../theme/palettes";
import { createLandscapeSvg } from "./landscapeSvg";

const OPTIONS = {
  width: 390,
  height: 844,
  palette: palettes.dawn,
  horizonY: 600,
  scale: 1,
  sunRadius: 30,
  hasPath: true,
  idPrefix: "card-",
};

function renderLandscape(overrides = {}) {
  render(<SvgXml xml={createLandscapeSvg({ ...OPTIONS, ...overrides })} />);
}

describe("createLandscapeSvg", () => {
  it("centres the sun on the horizon", () => {
    renderLandscape();

    expect(screen.UNSAFE_getAllByType(Circle).at(-1).props).toMatchObject({ cx: 195, cy: 600, r: 30, fill: "#FFC46B" });
  });

  it.each([
    [false, 3],
    [true, 4],
  ])("with hasPath %s draws %i ground shapes", (hasPath, expectedCount) => {
    renderLandscape({ hasPath });

    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(expectedCount);
  });

  it("defines each gradient that it refers to under idPrefix", () => {
    const markup = createLandscapeSvg(OPTIONS);

    expect(markup.match(/(?<= id=")[^"]+/g)).toEqual(["card-sky", "card-glow", "card-path"]);
    expect(markup.match(/(?<=url\(#)[^)]+/g)).toEqual(["card-sky", "card-glow", "card-path"]);
  });
});
