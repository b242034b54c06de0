/** Thrown on any doubt about what a line says. The message names the doubt and holds nothing of the line. */
export class Unreadable extends Error {}
