import type { SqlExecutor } from '@/database/database';
import { selectStoredSettings, upsertSettings } from '@/database/settingsRepository';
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

/** Stores the defaults that come from the device's region, so that a later change of region does not relabel prices. */
export async function storeRegionDefaults(dependencies: Dependencies): Promise<void> {
  const storedSettings = await selectStoredSettings(dependencies.database);
  if (storedSettings.currency && storedSettings.countryCode) return;
  const { currency, countryCode } = await getSettings(dependencies);
  await upsertSettings(dependencies.database, { currency, countryCode });
}

/** Returns the translator and formatter for text that leaves the app: documents, file names, notifications. */
export function getLocalization({ localeProvider }: Dependencies, settings: Settings) {
  const { languageCodes, countryCode } = localeProvider.getDeviceLocale();
  const language = resolveLanguage(settings.language, languageCodes);
  return { t: i18n.getFixedT(language), formatter: getFormatter(`${language}-${countryCode}`) };
}
