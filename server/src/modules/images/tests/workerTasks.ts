/** Ignores a refused growth, as Emscripten's allocator does. */
export async function growHeap({ pageCount }) {
  try {
    return { pageCount: new WebAssembly.Memory({ initial: 1 }).grow(pageCount) };
  } catch {
    return {};
  }
}

export async function loopForever() {
  for (;;);
}
