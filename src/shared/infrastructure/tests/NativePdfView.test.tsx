import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Pdf from 'react-native-pdf';
import { NativePdfView } from '../NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

async function renderView(props = {}) {
  const handlers = { onLoad: jest.fn(), onPasswordRequired: jest.fn(), onError: jest.fn() };
  await render(<NativePdfView uri="file:///plan.bin" {...handlers} {...props} />);
  return { ...handlers, pdfProps: Pdf.mock.lastCall[0] };
}

test('a loaded file reports its page count', async () => {
  const { pdfProps, onLoad } = await renderView();
  pdfProps.onLoadComplete(4, '/plan.bin', { width: 612, height: 792 });
  expect(onLoad).toHaveBeenCalledWith(4);
});

test('opens at a page, and jumps to another', async () => {
  const ref = createRef();
  const { pdfProps } = await renderView({ ref, initialPageNumber: 3 });
  const setPage = jest.fn();
  pdfProps.ref.current = { setPage };
  ref.current.showPage(7);
  expect(pdfProps.page).toBe(3);
  expect(setPage).toHaveBeenCalledWith(7);
});

test('a locked file asks for a password instead of failing', async () => {
  const { pdfProps, onPasswordRequired, onError } = await renderView();
  pdfProps.onError(new Error('Password required or incorrect password.'));
  expect(onPasswordRequired).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('a damaged file reports its error', async () => {
  const { pdfProps, onError } = await renderView();
  const error = new Error('Load pdf failed');
  pdfProps.onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
