import { Image, StyleSheet } from 'react-native';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { FIXED_COLORS, RADII } from '@/config/theme';
import { useMediaUri } from '@/hooks/useMediaUri';

interface SupplierLogoProps {
  name: string;
  logoPath: string | null;
  size?: number;
}

export function SupplierLogo({ name, logoPath, size = 44 }: SupplierLogoProps) {
  const uri = useMediaUri(logoPath);
  if (!uri) return <InitialsAvatar name={name} size={size} />;
  return <Image source={{ uri }} resizeMode="contain" style={[styles.logo, { width: size, height: size }]} />;
}

const styles = StyleSheet.create({ logo: { borderRadius: RADII.button, backgroundColor: FIXED_COLORS.paper } });
