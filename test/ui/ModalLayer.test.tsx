import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { ModalLayer } from '@/ui/components/ModalLayer';
import { ThemeNameContext } from '@/ui/hooks/useColors';

function renderLayer(onDismiss = jest.fn()) {
  render(
    <ThemeNameContext value="light">
      <ModalLayer onDismiss={onDismiss}>
        <Text>Content</Text>
      </ModalLayer>
    </ThemeNameContext>,
  );
}

test('only Android uses a native modal, which iOS cannot close together with a screen', () => {
  renderLayer();

  expect(screen.UNSAFE_queryByType(Modal) !== null).toBe(Platform.OS === 'android');
});

test('the system back action dismisses the layer', () => {
  const onDismiss = jest.fn();
  renderLayer(onDismiss);

  const eventName = Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' });
  fireEvent(screen.getByText('Content'), eventName);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
