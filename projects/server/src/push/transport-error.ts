/** A request that got no usable reply. The message is safe to log. */
export class TransportError extends Error {}
