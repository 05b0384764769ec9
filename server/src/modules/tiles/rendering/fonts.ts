import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const FONT_VARIANTS = {
  regular: '400Regular',
  italic: '400Regular_Italic',
  medium: '500Medium',
  semiBold: '600SemiBold',
};

export type FontVariant = keyof typeof FONT_VARIANTS;

export function registerFonts(): void {
  const require = createRequire(import.meta.url);
  for (const variant of Object.values(FONT_VARIANTS)) {
    const path = require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
    GlobalFonts.registerFromPath(path, `Inter${variant}`);
  }
}

export function formatFont(variant: FontVariant, size: number): string {
  return `${size}px Inter${FONT_VARIANTS[variant]}`;
}
