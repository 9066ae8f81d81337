import { render, screen } from '@testing-library/react-native';

import { UncachedImage } from './UncachedImage';

it('turns the image cache off', () => {
  render(<UncachedImage uri="data:image/jpeg;base64,/9j/" accessibilityLabel="Photo" />);

  expect(screen.getByLabelText('Photo')).toHaveProp('cachePolicy', 'none');
});
