import { fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function pressTab(name) {
  await fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function pressLink(name) {
  await fireEvent.press(await screen.findByRole("link", { name }));
}

export async function toggleSwitch(name) {
  await fireEvent.press(await screen.findByRole("switch", { name }));
}

export async function typeSearch(query) {
  await fireEvent.changeText(await screen.findByRole("searchbox"), query);
}

export function findFlightRow(flightNumber) {
  return screen.findByRole("button", { name: new RegExp(`^${flightNumber} `) });
}

/** Returns the leading number of each rendered flight row, in order. */
export function listFlightNumbers() {
  const rows = screen.queryAllByRole("button", { name: /^[A-Z\d]{2,3}\d{4} / });
  return rows.map((row) => row.props.accessibilityLabel.split(" ")[0]);
}

export async function openFlight(flightNumber) {
  await fireEvent.press(await findFlightRow(flightNumber));
}
