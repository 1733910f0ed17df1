/**
 * Runs in the page. Doubles every font as a phone at 200% text does, within each text's own limit,
 * because react-native-web has no font scale. Returns a function that restores the styles.
 */
export function enlargeText() {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }

  const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea')].map(
    element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const multiplier = getMultiplier(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== 'normal')
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
  return () => {
    for (const { element, cssText } of texts) element.style.cssText = cssText;
  };
}
