import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { THEMES } from '@/config/theme';
import { PdfDocumentView } from './PdfDocumentView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderDocument(onError = jest.fn()) {
  render(
    <ThemeProvider theme={THEMES.light}>
      <PdfDocumentView uri="file:///documents/sheet.pdf" onError={onError} />
    </ThemeProvider>
  );
}

test('shows the file at uri, fitted to the width', () => {
  renderDocument();
  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///documents/sheet.pdf' }, fitPolicy: 0 });
});

test('reports a file that cannot be read', () => {
  const onError = jest.fn();
  renderDocument(onError);
  fireEvent(screen.root, 'error', new Error('Password required'));
  expect(onError).toHaveBeenCalledTimes(1);
});
