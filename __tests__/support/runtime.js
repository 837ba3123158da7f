const { default: Runtime } = require('jest-runtime');

const REACT_NATIVE = require.resolve('react-native');

const isLibrary = ([path]) => path.includes('node_modules') && !path.includes('__tests__');

/**
 * A launch resets the modules. Loading React Native and the other libraries again took a third of the tests' time,
 * and they keep nothing that outlives the screens, so only the app and the stand-ins are loaded afresh.
 */
module.exports = class extends Runtime {
  /** React Native's index requires `View` and the rest at every use, and Jest would look each up again. */
  requireModuleOrMock(from, name) {
    if (from !== REACT_NATIVE) return super.requireModuleOrMock(from, name);
    if (!this.fromReactNative.has(name))
      this.fromReactNative.set(name, super.requireModuleOrMock(from, name));
    return this.fromReactNative.get(name);
  }

  resetModules() {
    this.fromReactNative = new Map();
    const kept = [this._moduleRegistry, this._mockRegistry].map((registry) => [
      registry,
      this.ending ? [] : [...registry].filter(isLibrary),
    ]);
    super.resetModules();
    for (const [registry, entries] of kept) entries.forEach(([path, module]) => registry.set(path, module));
  }

  teardown() {
    this.ending = true;
    super.teardown();
  }
};
