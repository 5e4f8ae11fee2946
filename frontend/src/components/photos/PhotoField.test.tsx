import ImageResizer from '@bam.tech/react-native-image-resizer';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PhotoField } from './PhotoField.tsx';

const resize = jest.mocked(ImageResizer.createResizedImage);
const onChange = jest.fn();

async function press(name: string, most = 1) {
  render(<PhotoField label="Photo" photos={[]} onChange={onChange} most={most} />);
  await userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  resize.mockImplementation(async uri => ({ uri: `${uri}.small`, size: 300_000 }) as never);
});

test('a camera photo is shrunk to 1600 px at quality 80, never enlarged, with no metadata', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  await press('Camera');
  expect(resize).toHaveBeenCalledWith('file:///a.heic', 1600, 1600, 'JPEG', 80, 0, null, false, {
    mode: 'contain',
    onlyScaleDown: true,
  });
  expect(onChange).toHaveBeenCalledWith([{ uri: 'file:///a.heic.small' }]);
});

test('the gallery gives no more photos than there is room for', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: ['a', 'b', 'c'].map(uri => ({ uri })) });
  await press('Gallery', 2);
  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 2 });
  expect(onChange).toHaveBeenCalledWith([{ uri: 'a.small' }, { uri: 'b.small' }]);
});

test('cancelling changes nothing', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  await press('Camera');
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['Camera', launchCamera, /may not use the camera/],
  ['Gallery', launchImageLibrary, /may not open your photos/],
])(
  'denied access to the %s is explained, with a way to the settings',
  async (name, launch, explanation) => {
    jest.mocked(launch).mockResolvedValue({ errorCode: 'permission' });
    await press(name);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

test.each([
  [() => Promise.reject(new Error('decode failed')), /could not be read as a photo/],
  [async () => ({ uri: 'big', size: 5_242_881 }), /over 5 MB/],
])('a photo that cannot be used says why', async (outcome, message) => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'a' }] });
  resize.mockImplementation(outcome as never);
  await press('Camera');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
