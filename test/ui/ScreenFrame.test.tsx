import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/ui/components/ScreenFrame';
import { ThemeNameContext } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';

function ScreenWidth() {
  return <Text testID="width">{useLayout().screenWidth}</Text>;
}

/** Returns the `screenWidth` that a screen's content receives. */
function measureScreenWidth({ windowWidth, frameWidth = windowWidth, leftInset = 0 }) {
  const window = { width: windowWidth, height: 400, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 0, left: leftInset });
  render(
    <ThemeNameContext value="light">
      <ScreenFrame>
        <ScreenWidth />
      </ScreenFrame>
    </ThemeNameContext>,
  );
  fireEvent(screen.getByTestId('screen-frame'), 'layout', {
    nativeEvent: { layout: { width: frameWidth } },
  });
  return screen.getByTestId('width').props.children;
}

test('content is centred clear of a cutout on one side', () => {
  expect(measureScreenWidth({ windowWidth: 720, leftInset: 40 })).toBe(640);
});

test('a sheet that is narrower than the window gives its own width', () => {
  expect(measureScreenWidth({ windowWidth: 700, frameWidth: 540 })).toBe(540);
});

test('the side panel ignores the side insets of the window', () => {
  expect(measureScreenWidth({ windowWidth: 844, frameWidth: 390, leftInset: 59 })).toBe(390);
});

test('a sheet that fills a wide window limits the width of its content', () => {
  expect(measureScreenWidth({ windowWidth: 844, leftInset: 59 })).toBe(600);
});
