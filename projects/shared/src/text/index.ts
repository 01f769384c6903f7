export * from "./localizedText";
export * from "./searchText";
