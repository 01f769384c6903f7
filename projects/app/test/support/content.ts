import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { listImages } from "./actions";
import { renderApp } from "./renderApp";

/** Renders the app as the link leylek://`path` opens it. */
export function renderPath(path, options) {
  Linking.getInitialURL.mockResolvedValueOnce(`leylek://${path}`);
  return renderApp(options);
}

export async function pressLink(name) {
  await fireEvent.press(await screen.findByRole("link", { name }));
}

function getImage(url) {
  return listImages().find((image) => image.props.source[0].uri === url);
}

export async function loadImage(url) {
  await fireEvent(getImage(url), "load", { nativeEvent: {} });
}

export async function failImageRequest(url) {
  await fireEvent(getImage(url), "error", { nativeEvent: { error: "Request failed" } });
}

/** Fails the first request for the image and its one retry. */
export async function failImage(url) {
  await failImageRequest(url);
  await failImageRequest(url);
}
