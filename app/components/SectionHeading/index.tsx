import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkButton, type LinkButtonProps } from '@/components/LinkButton';
import { LAYOUT } from '@/config/layout';

export function SectionHeading({ title, action }: { title: string; action?: LinkButtonProps }) {
  return (
    <View style={[LAYOUT.spreadRow, styles.heading]}>
      <AppText role="heading" variant="heading" style={LAYOUT.shrink}>
        {title}
      </AppText>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4, paddingTop: 4 } });
