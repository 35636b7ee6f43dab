import { INTERFACE_FONT, THEME_FONTS } from '../../src/constants/fonts';

/** Registers the fonts that the native projects bundle, and waits for the interface's faces. */
export async function loadFonts(): Promise<void> {
  const interfaceFaces = Object.values(INTERFACE_FONT);
  const themeFaces = Object.values(THEME_FONTS).flatMap(font =>
    Object.values(font),
  );
  for (const name of new Set([...interfaceFaces, ...themeFaces])) {
    document.fonts.add(
      new FontFace(name, `url(/assets/assets/fonts/${name}.ttf)`),
    );
  }
  await Promise.all(
    interfaceFaces.map(name => document.fonts.load(`16px "${name}"`)),
  );
}
