import AsyncStorage from "@react-native-async-storage/async-storage";
import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "../../src/components/ErrorBoundary";
import { NoticeHost } from "../../src/components/NoticeHost";
import { Text } from "../../src/components/UI";
import { palettes } from "../../src/constants/colors";
import { usePalette } from "../../src/hooks/usePalette";
import { linking } from "../../src/navigation/linking";
import { chooseAppearance, loadAppearance, useAppearance } from "../../src/state/appearance";
import { notify } from "../../src/state/notices";

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("the chosen theme outlives a restart, and an unreadable one follows the system", async () => {
  chooseAppearance("dark");
  useAppearance.setState(useAppearance.getInitialState());
  const palette = renderHook(usePalette).result;
  await act(loadAppearance);
  expect(palette.current).toBe(palettes.dark);

  await AsyncStorage.setItem("appearance", "sepia");
  await act(loadAppearance);
  expect(palette.current).toBe(palettes.light);
});

test("a notice replaces the one before, gets its full time, and leaves by itself", () => {
  jest.useFakeTimers();
  render(<NoticeHost />);
  act(() => notify("Saved"));
  act(() => jest.advanceTimersByTime(3000));
  act(() => notify("Sent"));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText("Saved")).toBeNull();
  expect(screen.getByText("Sent")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText("Sent")).toBeNull();
});

test("a screen that throws can be tried again", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let broken = true;
  function Page() {
    if (broken) throw new Error("broken");
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByText("Mended")).toBeOnTheScreen();
});

test.each([
  { name: "ConfirmReceipt", params: { shipmentId: "s1" } },
  { name: "NewDispatch", params: { replaces: { shipmentId: "s1", titleIds: ["t1", "t2"] } } },
])("the address of $name leads back to it, above the tabs", (route) => {
  const path = getPathFromState({ routes: [route] }, linking.config);
  expect(getStateFromPath(path, linking.config)?.routes).toMatchObject([{ name: "Tabs" }, route]);
});
