import { fireEvent, screen } from "@testing-library/react-native";

function listImages(element = screen.root) {
  return element.queryAll((node) => node.type === "ViewManagerAdapter_ExpoImage");
}

export function listImageUrls(element) {
  return listImages(element).map((image) => image.props.source[0].uri);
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
