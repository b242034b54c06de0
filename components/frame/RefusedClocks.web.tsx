/** The web has no widget to take clock events from. */
export const RefusedClocks = () => null;
