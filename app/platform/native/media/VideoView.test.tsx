import { render, screen } from '@testing-library/react-native';
import { VideoView } from './VideoView';

jest.mock('react-native-video', () => 'Video');

test('plays with the system controls, also in silent mode', () => {
  render(<VideoView uri="file:///a.mp4" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///a.mp4' },
    controls: true,
    ignoreSilentSwitch: 'ignore',
  });
});

test('reports a playback failure', () => {
  const onError = jest.fn();
  render(<VideoView uri="file:///a.mp4" onError={onError} />);

  screen.root.props.onError({ error: { code: -11828 } });

  expect(onError).toHaveBeenCalledWith();
});
