import { screen } from "@testing-library/react-native";

import { pressButton } from "./support/actions";
import { renderApp } from "./support/renderApp";

function failFirstDatabaseOpen({ dependencies }) {
  jest.spyOn(dependencies, "openDatabase").mockRejectedValueOnce(new Error("disk I/O error"));
}

// React logs each error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
});

it("shows the error screen when the database cannot be opened", async () => {
  await renderApp({ beforeLaunch: failFirstDatabaseOpen });

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

it("starts the app on Retry", async () => {
  await renderApp({ beforeLaunch: failFirstDatabaseOpen });

  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});
