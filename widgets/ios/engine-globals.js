// Stands for @expo/ui and the JSX runtime in the bundle. expo-widgets' engine has their exports as globals.
module.exports = globalThis;
