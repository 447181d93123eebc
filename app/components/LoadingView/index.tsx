import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';

// Most reads finish sooner, and a spinner would only flash.
const SPINNER_DELAY_MS = 250;

export function LoadingView({ message }: { message?: string }) {
  const { t } = useTranslation();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View testID="loading" style={[LAYOUT.fill, LAYOUT.centered, LAYOUT.stack]}>
      {isSpinnerVisible && <ActivityIndicator aria-label={message ?? t('common.loading')} />}
      {isSpinnerVisible && message ? <AppText color="secondaryText">{message}</AppText> : null}
    </View>
  );
}
