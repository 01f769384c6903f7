export { buildArrivalFeedRow, buildFeedRow, type FeedRow } from "./feed-row";
export { type FeedContent, type FeedSimulator, startFeedSimulator } from "./feed-simulator";
export { generateFeedRows } from "./generator/generated-rows";
