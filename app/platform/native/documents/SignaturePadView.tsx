import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '@/platform/documents';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

// The web view does not answer while it reloads after its process was terminated.
const READ_TIMEOUT_MS = 10_000;

export function SignaturePadView({ ref, inkColor }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const hasStrokeRef = useRef(false);
  const resolveReadRef = useRef<(base64: string | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    async readSignature() {
      // A call made before the page has loaded is lost; no stroke can exist by then.
      if (!hasStrokeRef.current) return null;
      const signature = new Promise<string | null>((resolve) => {
        resolveReadRef.current = resolve;
      });
      canvasRef.current?.readSignature();
      return rejectAfterTimeout(signature, READ_TIMEOUT_MS);
    },
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={inkColor}
      webStyle={WEB_STYLE}
      trimWhitespace
      onBegin={() => {
        hasStrokeRef.current = true;
      }}
      onOK={(dataUri) => resolveReadRef.current?.(dataUri.slice(dataUri.indexOf(',') + 1))}
      onEmpty={() => resolveReadRef.current?.(null)}
    />
  );
}
