const listeners = new Set<(event: { url: string }) => void>();
let latestUrl: string | null = null;

/** Replaces expo-linking's link delivery, which retains the latest URL until it is cleared. */
export const mockLinking = {
  getLinkingURL: () => latestUrl,
  clearInitialURL() {
    latestUrl = null;
  },
  addEventListener(_type: 'url', listener: (event: { url: string }) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function emitLink(url: string) {
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
