// The web has no widgets and no watch. A phone gets start.ios.ts or start.android.ts in place of this file.
export {};
