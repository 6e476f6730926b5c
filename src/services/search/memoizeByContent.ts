import type { Content } from '../content/contentSchema';

/** Returns a getter that runs `build` on its first call for each `content`, and not at launch. */
export function memoizeByContent<Value>(
  build: (content: Content) => Value,
): (content: Content) => Value {
  const valueByContent = new WeakMap<Content, Value>();
  return (content) => {
    const value = valueByContent.get(content) ?? build(content);
    valueByContent.set(content, value);
    return value;
  };
}
