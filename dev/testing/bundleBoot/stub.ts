/** Returns a native object that has `members`, and whose other methods are `defaultMethod`. */
export function createStub(members = {}, defaultMethod = () => undefined) {
  return new Proxy(
    { getConstants: () => ({}), ...members },
    // An object with `then` would be taken for a promise.
    { get: (target, name) => (name in target || name === 'then' ? target[name] : defaultMethod) },
  );
}
