import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { logError } from '@/lib/logError';

const FALLBACK_LOCALE = 'en-US';

export interface LanguageOptions {
  lang: string;
  requiresOnDeviceRecognition: boolean;
}

/**
 * Prefers an installed English model, which needs no signal, and then the phone's own accent.
 * iOS lists every locale as installed, and applies the on-device flag only where it can.
 */
export async function selectLanguage(): Promise<LanguageOptions> {
  const phoneLocales = getLocales();
  const englishLocales = phoneLocales
    .filter(({ languageCode }) => languageCode === 'en')
    .map(({ languageTag }) => languageTag);
  const preferred = [...englishLocales, `en-${phoneLocales[0]?.regionCode}`, FALLBACK_LOCALE];
  const { locales, installedLocales } = await listSupportedLocales();
  const installed =
    preferred.find((locale) => installedLocales.includes(locale)) ??
    installedLocales.find((locale) => locale.startsWith('en-'));
  if (installed) return { lang: installed, requiresOnDeviceRecognition: true };
  // Android 12 and earlier list no locales.
  const lang =
    preferred.find((locale) => locales.includes(locale)) ?? englishLocales[0] ?? FALLBACK_LOCALE;
  return { lang, requiresOnDeviceRecognition: false };
}

async function listSupportedLocales(): Promise<{ locales: string[]; installedLocales: string[] }> {
  try {
    return await recognition.getSupportedLocales({});
  } catch (error) {
    logError(error);
    return { locales: [], installedLocales: [] };
  }
}
