export { buildArrivalFeedRow, buildFeedRow, type FeedRow } from "./feed-row";
export { type FeedSimulator, startFeedSimulator } from "./feed-simulator";
