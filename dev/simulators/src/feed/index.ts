export {
  buildArrivalFeedRow,
  buildFeedRow,
  type FeedRow,
  getRowDirection,
  getRowScope,
  toFeedTime,
} from "./feed-row";
export { type FeedContent, type FeedSimulator, startFeedSimulator } from "./feed-simulator";
export { generateFeedRows } from "./generator/generated-rows";
