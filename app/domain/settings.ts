import * as yup from 'yup';
import type { Instant } from './calendarDate';
import { createVatSchema } from './validation';

export const LANGUAGES = ['en', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  agentName: string;
  agentDetails: string;
  defaultVatPercent: number;
  currency: string;
  countryCode: string;
  appearance: (typeof APPEARANCES)[number];
  language: 'system' | Language;
  catalogViewMode: 'list' | 'grid';
  catalogSupplierId: string | null;
  /** When the data of the last saved backup was read. */
  lastBackupAt: Instant | null;
  backupNoticeDismissedAt: Instant | null;
}

export function createDefaultSettings(region: { countryCode: string; currencyCode: string }): Settings {
  return {
    agentName: '',
    agentDetails: '',
    defaultVatPercent: 22,
    currency: region.currencyCode,
    countryCode: region.countryCode,
    appearance: 'system',
    language: 'system',
    catalogViewMode: 'list',
    catalogSupplierId: null,
    lastBackupAt: null,
    backupNoticeDismissedAt: null,
  };
}

export function resolveLanguage(setting: Settings['language'], deviceLanguageCodes: string[]): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

export const agentSchema = yup.object({
  agentName: yup.string().trim().defined(),
  agentDetails: yup.string().trim().defined(),
});

export const defaultVatSchema = yup.object({ defaultVatPercent: createVatSchema() });

export const currencySchema = yup.object({
  currency: yup
    .string()
    .trim()
    .uppercase()
    .defined()
    .matches(/^[A-Z]{3}$/, 'validation.currency'),
});
