let resolve: () => void;

/** For work that is due at every launch, but that the first screen should not wait for. */
export const firstScreenDrawn = new Promise<void>((done) => (resolve = done));

/** The timer lets React Native hand the screen to the phone first, which it does only when the present task ends. */
export const reportFirstScreen = () => void setTimeout(resolve);
