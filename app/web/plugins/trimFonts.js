import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;
const ICON_FONT = `${ICONS}/fonts/MaterialDesignIcons.ttf`;

// Latin letters with their accents, then punctuation and signs.
const LATIN_RANGES = [
  [0x20, 0x36f],
  [0x1e00, 0x1eff],
  [0x2000, 0x25ff],
];
const LATIN = LATIN_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);

/** The icons that the app may show: those whose name stands in quotes anywhere in its code. */
const glyphsNamedIn = async (folder) => {
  const files = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
  const texts = await Promise.all(files.map((name) => readFile(path.join(folder, name), 'utf8')));
  const quoted = new Set(texts.join().match(/(?<=')[a-z0-9-]+(?=')/g));
  const glyphs = JSON.parse(await readFile(require.resolve(GLYPH_MAP)));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
};

const trimmed = async (file, codePoints) =>
  subsetFont(await readFile(file), String.fromCodePoint(...codePoints));

/**
 * Cuts the icons and the Latin font down to what the app can use, since a browser downloads them
 * and reads them whole at each start. `source` is the app's code.
 */
const trimFonts = (source) => ({
  name: 'trim-fonts',
  async config({ cacheDir }) {
    const glyphs = await glyphsNamedIn(source);
    const latin = (name) => trimmed(path.join(source, 'assets/fonts', name), LATIN);
    const contents = {
      [GLYPH_MAP]: JSON.stringify(glyphs),
      [ICON_FONT]: trimmed(require.resolve(ICON_FONT), Object.values(glyphs)),
      '../src/assets/fonts/NotoSans.ttf': latin('NotoSans.ttf'),
      '../src/assets/fonts/NotoSans_bold.ttf': latin('NotoSans_bold.ttf'),
    };
    await mkdir(cacheDir, { recursive: true });
    const alias = Object.entries(contents).map(async ([find, content]) => {
      const replacement = path.join(cacheDir, path.basename(find));
      await writeFile(replacement, await content);
      return { find, replacement };
    });
    return { resolve: { alias: await Promise.all(alias) } };
  },
});

export default trimFonts;
