import type { SqlExecutor } from '@/database/database';
import { selectStoredSettings } from '@/database/settingsRepository';
import { getFormatter } from '@/domain/formatter';
import { createDefaultSettings, resolveLanguage, type Settings } from '@/domain/settings';
import { i18n } from '@/lang';
import type { Dependencies } from './dependencies';

export async function getSettings(
  { database, localeProvider }: Dependencies,
  executor: SqlExecutor = database
): Promise<Settings> {
  return { ...createDefaultSettings(localeProvider.getDeviceLocale()), ...(await selectStoredSettings(executor)) };
}

/** Returns the translator and formatter for text that leaves the app: documents, file names, notifications. */
export function getLocalization({ localeProvider }: Dependencies, settings: Settings) {
  const { languageCodes, countryCode } = localeProvider.getDeviceLocale();
  const language = resolveLanguage(settings.language, languageCodes);
  return { t: i18n.getFixedT(language), formatter: getFormatter(`${language}-${countryCode}`) };
}
