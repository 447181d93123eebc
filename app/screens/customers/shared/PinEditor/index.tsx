import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingView } from '@/components/LoadingView';
import { NoticeBanner } from '@/components/NoticeBanner';
import { getCountryName } from '@/domain/countries';
import type { Language } from '@/domain/settings';
import type { Town } from '@/domain/towns';
import { useFindTownQuery } from '@/store/customerApi';
import { useSettings } from '@/store/settingsApi';
import { CountryNotice } from './CountryNotice';
import { PinForm, type PinFormProps } from './PinForm';
import { formatTownName, TownChoices } from './TownChoices';

interface PinEditorProps extends Omit<PinFormProps, 'notice'> {
  /** When this town is found, the pin starts at its centre and not at `initialPin`. */
  city: string | null;
}

function TownPinEditor({ city, countryCode, ...formProps }: PinEditorProps & { countryCode: string }) {
  const { t, i18n } = useTranslation();
  const country = getCountryName(countryCode, i18n.language as Language);
  const { data: match, isError } = useFindTownQuery(city ? { city, countryCode } : skipToken);
  const [chosenTown, setChosenTown] = useState<Town | null>(null);

  if (!city) return <PinForm {...formProps} />;
  if (isError) return <PinForm {...formProps} notice={<NoticeBanner message={t('pinEditor.lookupFailed')} />} />;
  if (match === undefined) return <LoadingView message={t('pinEditor.searching')} />;
  if (match === null) {
    const notice = <CountryNotice tone="warning" message={t('pinEditor.townNotFound', { city, country })} />;
    return <PinForm {...formProps} notice={notice} />;
  }

  const town = match.towns.length === 1 ? match.towns[0] : chosenTown;
  if (!town) {
    const message = t('pinEditor.chooseTown', { count: match.towns.length, city, country });
    return (
      <TownChoices
        towns={match.towns}
        notice={<CountryNotice tone="info" message={message} />}
        onSelect={setChosenTown}
      />
    );
  }
  return (
    <PinForm
      {...formProps}
      initialPin={{ lat: town.lat, lon: town.lon, isApproximate: true }}
      notice={<CountryNotice tone="info" message={t('pinEditor.townFound', { town: formatTownName(town), country })} />}
    />
  );
}

/** Finds the town, lets the agent choose among towns that share its name, and then edits the pin. */
export function PinEditor(props: PinEditorProps) {
  const { countryCode } = useSettings();
  return <TownPinEditor key={countryCode} countryCode={countryCode} {...props} />;
}
