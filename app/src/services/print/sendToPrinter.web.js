let frame = null;

const fontRules = () =>
  [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map((rule) => rule.cssText);

// The frame stays until the next print, since some browsers return from print() before reading it.
export default async (page) => {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: page, inert: true });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const { contentDocument: printed, contentWindow } = frame;
  // An office computer may have no Sinhala or Tamil font, so the page borrows the app's.
  printed.head.append(
    Object.assign(printed.createElement('style'), { textContent: fontRules().join('') }),
  );
  await Promise.allSettled([...printed.fonts].map((font) => font.load()));
  contentWindow.print();
};
