import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ZoomableImage } from '../ZoomableImage';

function renderImage(props) {
  render(
    <GestureHandlerRootView>
      <ZoomableImage uri="file:///photo.jpg" label="Photo" {...props} />
    </GestureHandlerRootView>,
  );
  const frame = screen.root.find(node => node.type === 'View' && node.props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  return screen.getByLabelText('Photo').props;
}

test('a 12-megapixel photo is laid out at its pixel size and is not resized by Android', () => {
  const { style, resizeMethod } = renderImage({ pixelSize: { width: 4000, height: 3000 } });
  expect(style.width * PixelRatio.get()).toBe(4000);
  expect(resizeMethod).toBe('none');
});

test('a 48-megapixel photo is resized, because Android cannot draw its whole bitmap', () => {
  expect(renderImage({ pixelSize: { width: 8000, height: 6000 } }).resizeMethod).toBe('resize');
});

test('a preview is laid out at the fitted size', () => {
  const { style } = renderImage({ pixelSize: { width: 4000, height: 3000 }, isPreview: true });
  expect(style).toMatchObject({ width: 400, height: 300 });
});
