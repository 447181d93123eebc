import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { LAYOUT } from '@/config/layout';
import type { SignaturePadProps } from '@/platform/documents';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

// The web view does not answer while it reloads after its process was terminated.
const READ_TIMEOUT_MS = 10_000;

interface Size {
  width: number;
  height: number;
}

/** A resize crops the strokes, and tablets ignore an orientation lock, so a canvas with strokes is scaled instead. */
function getScaledStyle(canvasSize: Size, padSize: Size) {
  const scale = Math.min(padSize.width / canvasSize.width, padSize.height / canvasSize.height);
  return { ...canvasSize, transform: [{ scale }] };
}

export function SignaturePadView({ ref, inkColor }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const [padSize, setPadSize] = useState<Size | null>(null);
  const [sizeAtFirstStroke, setSizeAtFirstStroke] = useState<Size | null>(null);
  const resolveReadRef = useRef<(base64: string | null) => void>(null);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.clearSignature();
      setSizeAtFirstStroke(null);
    },
    async readSignature() {
      // A call made before the page has loaded is lost; no stroke can exist by then.
      if (!sizeAtFirstStroke) return null;
      const signature = new Promise<string | null>((resolve) => {
        resolveReadRef.current = resolve;
      });
      canvasRef.current?.readSignature();
      return rejectAfterTimeout(signature, READ_TIMEOUT_MS);
    },
  }));

  return (
    <View
      testID="signature-pad"
      style={[LAYOUT.fill, LAYOUT.centered]}
      onLayout={({ nativeEvent: { layout } }) => setPadSize({ width: layout.width, height: layout.height })}
    >
      <View
        testID="signature-canvas"
        collapsable={false}
        style={sizeAtFirstStroke && padSize ? getScaledStyle(sizeAtFirstStroke, padSize) : StyleSheet.absoluteFill}
      >
        <SignatureCanvas
          ref={canvasRef}
          penColor={inkColor}
          webStyle={WEB_STYLE}
          trimWhitespace
          onBegin={() => setSizeAtFirstStroke((size) => size ?? padSize)}
          onOK={(dataUri) => resolveReadRef.current?.(dataUri.slice(dataUri.indexOf(',') + 1))}
          onEmpty={() => resolveReadRef.current?.(null)}
        />
      </View>
    </View>
  );
}
