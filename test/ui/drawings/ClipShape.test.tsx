import { render, screen } from '@testing-library/react-native';
import { ClipPath } from 'react-native-svg';

import { ClipShape } from '@/ui/drawings/ClipShape';

test('a new path mounts a new clip, because Android caches the shape of a mounted one', () => {
  render(<ClipShape id="clip" path="M0 0H10V10H0Z" />);
  const firstClip = screen.UNSAFE_getByType(ClipPath).instance;

  screen.rerender(<ClipShape id="clip" path="M20 0H30V10H20Z" />);

  expect(screen.UNSAFE_getByType(ClipPath).instance === firstClip).toBe(false);
});
