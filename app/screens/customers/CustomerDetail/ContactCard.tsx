import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { type Customer, formatCustomerAddress } from '@/domain/customer';
import { MiniMap } from '../shared/MiniMap';
import { useContactActions } from './useContactActions';

/** The title bar may truncate a longer name, so the card repeats it in full. */
const MAX_TITLE_LENGTH = 32;

const LINE_HEIGHT = 30;
const LINE_HIT_SLOP = (SIZES.touchTarget - LINE_HEIGHT) / 2;

interface ContactLineProps {
  icon: IconName;
  text: string | null;
  onPress?(): void;
}

/** Renders nothing without `text`. */
function ContactLine({ icon, text, onPress }: ContactLineProps) {
  if (!text) return null;
  const content = (
    <>
      <Icon name={icon} size={18} color={onPress ? 'primary' : 'secondaryText'} />
      <View style={LAYOUT.fill}>
        <AppText variant="label" selectable={!onPress} color={onPress ? 'primary' : 'text'}>
          {text}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable hitSlop={LINE_HIT_SLOP} onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

export function ContactCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { composeEmail } = useContactActions(customer);
  const { businessName, pin, vatNumber } = customer;
  const openPinEditor = () => navigation.navigate('CustomerPin', { customerId: customer.id });
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {pin && <MiniMap pin={pin} onPress={openPinEditor} />}
      <View style={styles.lines}>
        {businessName.length > MAX_TITLE_LENGTH && <ContactLine icon="storefront-outline" text={businessName} />}
        <ContactLine icon="map-marker-outline" text={formatCustomerAddress(customer)} />
        {!pin && <ContactLine icon="map-marker-plus-outline" text={t('pinEditor.add')} onPress={openPinEditor} />}
        <ContactLine icon="account-outline" text={customer.contactName} />
        <ContactLine icon="phone-outline" text={customer.phone} />
        <ContactLine icon="email-outline" text={customer.email} onPress={composeEmail} />
        <ContactLine icon="card-account-details-outline" text={vatNumber && `${t('fields.vatNumber')} ${vatNumber}`} />
        <ContactLine icon="note-text-outline" text={customer.notes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  lines: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  line: { minHeight: LINE_HEIGHT, paddingVertical: 5, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
});
