import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { CardList } from '@/components/PagedList';
import { LAYOUT } from '@/config/layout';
import { formatCoordinates } from '@/domain/coordinateText';
import type { Town } from '@/domain/towns';
import { joinDefined } from '@/utils/joinDefined';

interface TownChoicesProps {
  towns: Town[];
  notice: ReactNode;
  onSelect(town: Town): void;
}

export function formatTownName({ name, regionCode }: Town): string {
  return regionCode ? `${name} (${regionCode})` : name;
}

export function TownChoices({ towns, notice, onSelect }: TownChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={LAYOUT.controls}>{notice}</View>
      <CardList
        items={towns.map((town, index) => ({ id: String(index), town }))}
        renderItem={({ town }) => (
          <CardRow
            title={formatTownName(town)}
            subtitle={joinDefined(
              [town.nearbyCityName && t('pinEditor.nearCity', { city: town.nearbyCityName }), formatCoordinates(town)],
              '\n'
            )}
            leading={<IconTile icon="city-variant-outline" />}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
            onPress={() => onSelect(town)}
          />
        )}
      />
    </>
  );
}
