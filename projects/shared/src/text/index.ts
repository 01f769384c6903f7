export * from "./localizedText";
