/** A device without a lock, on which every file exists and every call is recorded. */
export function standInDevice(overrides = {}) {
  return {
    lock: { isAvailable: async () => false, authenticate: async () => false },
    media: { audio: name => name, video: name => name },
    sound: {
      speak: jest.fn(),
      playEffect: jest.fn(),
      stop: jest.fn(),
      isMuted: jest.fn(async () => false),
    },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    ...overrides,
  };
}
