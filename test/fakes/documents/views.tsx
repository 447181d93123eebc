import { useImperativeHandle, useRef } from 'react';
import { Pressable, Text } from 'react-native';
import type { PdfDocumentProps, SignaturePadProps } from '@/platform/documents';
import { SIGNATURE_BASE64 } from '../../constants';

/** A press stands for drawing a signature. */
export function SignaturePadView({ ref }: SignaturePadProps) {
  const isSignedRef = useRef(false);
  useImperativeHandle(ref, () => ({
    clear() {
      isSignedRef.current = false;
    },
    readSignature: async () => (isSignedRef.current ? SIGNATURE_BASE64 : null),
  }));
  return (
    <Pressable
      role="button"
      aria-label="Signature pad"
      onPress={() => {
        isSignedRef.current = true;
      }}
    />
  );
}

export function PdfDocumentView({ uri }: PdfDocumentProps) {
  return <Text testID="pdf-document">{uri}</Text>;
}
