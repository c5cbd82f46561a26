const page = document.documentElement;
const STANDARD_FONT_SIZE = 16;

const fontScale = parseFloat(getComputedStyle(page).fontSize) / STANDARD_FONT_SIZE;

// A phone scales all text by the system's setting. Here the browser's font size plays that part.
function followBrowserFontSize() {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.length === 1 && style[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) / STANDARD_FONT_SIZE}rem`;
    }
  }
}
queueMicrotask(followBrowserFontSize);

export const display = {
  fontScale: () => fontScale,
  hideFromSwitcher: async () => {},

  /** Lights up the page around the phone. */
  async brighten() {
    page.style.background = 'white';
    return async () => page.style.removeProperty('background');
  },
};
