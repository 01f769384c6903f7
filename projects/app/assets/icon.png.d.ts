/** The id under which Metro registers the asset. */
declare const assetId: number;
export default assetId;
