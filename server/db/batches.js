/** `items` in runs of `size`, which keeps a statement under SQL's parameter limit. */
export function* inBatches(items, size = 200) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
