import { screen } from "expo-router/testing-library";
import { useColorScheme } from "react-native";

import { openApp, setUpScreenTests } from "../app";
import { HANA, TRIP } from "../records";

jest.mock("react-native/Libraries/Utilities/useColorScheme");

setUpScreenTests();

test.each([
  ["light", "#4A382E", "#FBE3E8"],
  ["dark", "#F3E9E0", "#52303A"]
])(
  "in %s mode a title is %s and the child's tag is on %s",
  async (scheme, color, backgroundColor) => {
    useColorScheme.mockReturnValue(scheme);

    await openApp("/", { children: [HANA], events: [{ ...TRIP, childId: "hana" }] });

    expect(screen.getByText("遠足")).toHaveStyle({ color });
    expect(screen.getAllByText("はな").at(-1)).toHaveStyle({ backgroundColor });
  }
);
