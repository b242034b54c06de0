/** The part of React Native that the widgets' and the watch's libraries call, with stand-ins for their native sides. */
import { EventEmitter } from 'node:events';

export const native = { events: new EventEmitter(), tasks: {}, modules: {} };

const listen = (name, listener) => {
  native.events.on(name, listener);
  return { remove: () => native.events.off(name, listener) };
};

export const Platform = { OS: 'ios' };
export const StyleSheet = { create: (styles) => styles };
export const AppState = { addEventListener: listen };
export const AppRegistry = { registerHeadlessTask: (name, provide) => (native.tasks[name] = provide()) };
export const NativeModules = native.modules;
export const TurboModuleRegistry = {
  get: (name) => native.modules[name] ?? null,
  getEnforcing(name) {
    if (!native.modules[name]) throw new Error(`${name} could not be found`);
    return native.modules[name];
  },
};
export class NativeEventEmitter {
  addListener = listen;
}
