/** expo-widgets' own runtime bundle in a bare engine, with a stand-in for the Swift that stores props and calls it. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const stored = { timeline: [], writes: 0, afterRead: undefined };
// No Intl, console or timers: the layout may count on the language alone.
const engine = vm.createContext({ Intl: undefined, console: undefined, now: () => Date.now() });

export function startEngine() {
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-'));
  const bundle = path.join(folder, 'runtime.js');
  execFileSync(process.execPath, ['node_modules/expo-widgets/scripts/build-bundle.mjs', process.cwd(), 'ios', bundle], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  vm.runInContext('Date = class extends Date { constructor(at = now()) { super(at); } static now = now; };', engine);
  vm.runInContext(readFileSync(bundle, 'utf8'), engine);
  rmSync(folder, { recursive: true });
}

class Widget {
  constructor(_name, layout) {
    engine.__expoWidgetLayout = vm.runInContext(`(${layout})`, engine);
  }
  updateTimeline(timeline) {
    stored.timeline = timeline;
    stored.writes++;
  }
  getTimeline() {
    const { timeline, afterRead } = stored;
    stored.afterRead = undefined;
    afterRead?.();
    return timeline;
  }
}

export const nativeModule = { Widget };
export const widgetStorage = stored;

export function tap(target) {
  const [{ timestamp, props }] = stored.timeline;
  const changes = engine.__expoWidgetHandlePress(props, { colorScheme: 'light', target });
  stored.timeline = [{ timestamp, props: { ...props, ...changes } }];
}

const flatten = (node) => [node, ...[node.props.children ?? []].flat().flatMap(flatten)];

/** Every view that is drawn, in order. */
export const views = (environment = {}) =>
  flatten(engine.__expoWidgetRender(stored.timeline[0].props, { colorScheme: 'light', ...environment }));

export const placeholderViews = () => flatten(engine.__expoWidgetRender(undefined, { colorScheme: 'light' }));
