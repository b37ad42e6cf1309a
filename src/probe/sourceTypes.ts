/** A native call's result: one `Fact`, serialized as JSON. */
export type FactJson = Promise<string>;

interface EventSubscription {
  remove(): void;
}

/** A native event. Each payload is a JSON string. */
export type SourceEvent = (
  listener: (payloadJson: string) => void,
) => EventSubscription;
