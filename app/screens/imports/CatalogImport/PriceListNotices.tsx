import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { listSkippedValues, type PriceListPlan } from '@/domain/import/priceList';
import type { PriceListChoices } from '@/domain/import/productRow';
import { VatRateSheet } from './VatRateSheet';

interface PriceListNoticesProps {
  plan: PriceListPlan;
  choices: PriceListChoices;
  onChange(changes: PriceListChoices): void;
}

/** Offers the corrections that apply to many rows at once, and shows those in effect. */
export function PriceListNotices({ plan, choices, onChange }: PriceListNoticesProps) {
  const { t } = useTranslation();
  const [isAssigningRates, setIsAssigningRates] = useState(false);
  const fractionalPriceCount = useMemo(() => listSkippedValues(plan, 'fractionalCents').length, [plan]);
  const vatCodes = useMemo(() => [...new Set(listSkippedValues(plan, 'vatCode'))], [plan]);
  const { decimalSeparator, roundsPrices, vatPercentsByCode = new Map<string, number>() } = choices;
  const openRates = () => setIsAssigningRates(true);
  return (
    <>
      {decimalSeparator && (
        <NoticeBanner
          tone="info"
          message={decimalSeparator === ',' ? t('imports.decimals.comma') : t('imports.decimals.point')}
          action={{ label: t('common.undo'), onPress: () => onChange({ decimalSeparator: undefined }) }}
        />
      )}
      {fractionalPriceCount > 0 && (
        <NoticeBanner
          message={t('imports.catalog.fractionalPrices', { count: fractionalPriceCount })}
          action={{ label: t('imports.catalog.round'), onPress: () => onChange({ roundsPrices: true }) }}
        />
      )}
      {roundsPrices && (
        <NoticeBanner
          tone="info"
          message={t('imports.catalog.rounded')}
          action={{ label: t('common.undo'), onPress: () => onChange({ roundsPrices: false }) }}
        />
      )}
      {vatCodes.length > 0 && (
        <NoticeBanner
          message={t('imports.catalog.vatCodes', { count: vatCodes.length })}
          action={{ label: t('imports.catalog.assignRates'), onPress: openRates }}
        />
      )}
      {vatCodes.length === 0 && vatPercentsByCode.size > 0 && (
        <NoticeBanner
          tone="info"
          message={t('imports.catalog.ratesAssigned')}
          action={{ label: t('common.edit'), onPress: openRates }}
        />
      )}
      {isAssigningRates && (
        <VatRateSheet
          unassignedCodes={vatCodes}
          percentsByCode={vatPercentsByCode}
          onSave={(percents) => onChange({ vatPercentsByCode: percents })}
          onDismiss={() => setIsAssigningRates(false)}
        />
      )}
    </>
  );
}
