import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { SignaturePadView } from './SignaturePadView';

jest.mock('react-native-signature-canvas', () =>
  jest.fn(({ ref }) => {
    ref.current = mockCanvas;
    return null;
  })
);
jest.useFakeTimers();

const mockCanvas = { clearSignature: jest.fn(), readSignature: jest.fn() };
const padRef = createRef();

function emitCanvasEvent(name, ...args) {
  act(() => SignatureCanvas.mock.lastCall[0][name](...args));
}

function resizePad(width, height) {
  fireEvent(screen.getByTestId('signature-pad'), 'layout', { nativeEvent: { layout: { width, height } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<SignaturePadView ref={padRef} inkColor="#14213D" />);
  resizePad(600, 800);
});

test('reads null before the first stroke, without asking a page that may not have loaded', async () => {
  expect(await padRef.current.readSignature()).toBeNull();
  expect(mockCanvas.readSignature).not.toHaveBeenCalled();
});

test('reads base64 without the data URI prefix', async () => {
  emitCanvasEvent('onBegin');
  const signature = padRef.current.readSignature();
  emitCanvasEvent('onOK', 'data:image/png;base64,iVBORw0K');
  expect(await signature).toBe('iVBORw0K');
});

test('reads null when the page has reloaded and lost its strokes', async () => {
  emitCanvasEvent('onBegin');
  const signature = padRef.current.readSignature();
  emitCanvasEvent('onEmpty');
  expect(await signature).toBeNull();
});

test('rejects when the page does not answer', async () => {
  emitCanvasEvent('onBegin');
  const signature = padRef.current.readSignature();
  jest.runOnlyPendingTimers();
  await expect(signature).rejects.toThrow();
});

test('a rotation scales a canvas that has strokes, and keeps its size', () => {
  emitCanvasEvent('onBegin');
  resizePad(900, 400);
  expect(screen.getByTestId('signature-canvas')).toHaveStyle({ width: 600, height: 800, transform: [{ scale: 0.5 }] });
});

test('clearing erases the strokes and lets the canvas fill the pad again', () => {
  emitCanvasEvent('onBegin');
  act(() => padRef.current.clear());
  expect(mockCanvas.clearSignature).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('signature-canvas')).toHaveStyle({ position: 'absolute' });
});
