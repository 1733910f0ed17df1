import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import { createNativeModules } from './nativeModules';
import { createNetworkingModules } from './networking';
import { createStub } from './stub';
import { ViewTree } from './viewTree';

/** V8 has these and this Hermes does not. A new context also lacks `TextDecoder`, as Hermes does. */
const MISSING_BUILTINS = [
  'Array.prototype.toSorted',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'WebAssembly',
];

const formatFrame = ({ methodName, lineNumber, column }) =>
  `  at ${methodName} (${lineNumber}:${column})`;

/** What Reanimated, Worklets and Nitro install from C++. Worklets are accepted and never run. */
function createLibraryGlobals() {
  const cameraFactory = createStub({
    createDeviceFactory: async () => createStub({ cameraDevices: [] }),
  });
  return {
    __RUNTIME_KIND: 1,
    __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }),
    __workletsModuleProxy: createStub({}, () => createStub()),
    NitroModulesProxy: createStub({
      version: nitroVersion,
      createHybridObject: name => (name === 'CameraFactory' ? cameraFactory : createStub()),
    }),
  };
}

/** Runs a release bundle in a context that has only what Hermes and React Native's host provide. */
export function startBundle({ bundlePath, platform, serverUrl }) {
  const viewTree = new ViewTree();
  const errors = [];
  const emitEvent = (name, payload) => context.__rctDeviceEventEmitter.emit(name, payload);
  const members = {
    ...createNativeModules(platform),
    ...createNetworkingModules({ platform, serverUrl, emitEvent }),
    ExceptionsManager: {
      reportException: ({ message, stack }) =>
        errors.push([message, ...stack.slice(0, 8).map(formatFrame)].join('\n')),
    },
    NativeDOMCxx: viewTree.domModule,
  };
  const modules = new Map();
  function getModule(name) {
    if (!modules.has(name)) modules.set(name, createStub(members[name]));
    return modules.get(name);
  }

  const context = vm.createContext({
    ...{ atob, btoa, TextEncoder, setTimeout, clearTimeout, setInterval, clearInterval },
    requestAnimationFrame: callback => setTimeout(() => callback(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeFabricUIManager: viewTree.uiManager,
    // `console.error` also reaches `reportException`.
    nativeLoggingHook() {},
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => getModule(name) }),
    __nativeComponentRegistry__hasComponent: () => true,
    ...createLibraryGlobals(),
  });
  for (const name of MISSING_BUILTINS) vm.runInContext(`delete globalThis.${name}`, context);
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath });
  context.RN$AppRegistry.runApplication('Kingpost', { rootTag: 1, initialProps: {}, fabric: true });
  return { viewTree, errors };
}
