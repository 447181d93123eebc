import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { SIZES, SPACING } from '@/config/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no leading button. */
  variant?: 'tab' | 'back' | 'close';
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, variant = 'back', children }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isTab = variant === 'tab';
  return (
    <View style={[styles.bar, !isTab && styles.barWithButton]}>
      {!isTab && (
        <RoundButton
          icon={variant === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${variant}`)}
          size={SIZES.touchTarget}
          iconSize={24}
          background="transparent"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={LAYOUT.fill}>
        <AppText
          role="heading"
          variant={isTab ? 'largeTitle' : 'title'}
          numberOfLines={isTab ? 1 : 2}
          adjustsFontSizeToFit={isTab}
          style={isTab && isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={LAYOUT.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: SPACING.title,
    paddingTop: SPACING.card,
    paddingBottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  barWithButton: { paddingLeft: 4, paddingTop: SPACING.gap, paddingBottom: SPACING.card },
  narrowTitle: { fontSize: 28 },
});
