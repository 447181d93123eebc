import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { useColors } from '@/config/theme';
import type { PdfDocumentProps } from '@/platform/documents';

export function PdfDocumentView({ uri, onError }: PdfDocumentProps) {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      onError={onError}
      style={[styles.document, { backgroundColor: colors.card }]}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1 } });
