// partysocket constructs a MessageEvent for each frame, and React Native has no such global.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

globalThis.MessageEvent ??= MessageEventPolyfill as unknown as typeof MessageEvent;
