export {
  buildArrivalFeedRow,
  buildFeedRow,
  type WireRow,
  getRowDirection,
  getRowScope,
  toFeedTime,
} from "./feed-row";
export { type FeedContent, type FeedSimulator, startFeedSimulator } from "./feed-simulator";
export { generateFeedRows, generateRowsForDays } from "./generator/generated-rows";
