import { CachesDirectoryPath, DownloadDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { PermissionsAndroid, Platform, Share } from 'react-native';

const ANDROID_10 = 29;

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

async function askForStorage(): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
}

/** Android's share sheet takes no file from React Native, so there it goes to Downloads. */
export async function saveTextFile(
  name: string,
  text: string,
): Promise<'shared' | 'downloaded' | 'denied'> {
  if (Platform.OS === 'android') {
    // Later versions let an app add a file to Downloads without asking.
    if (Platform.Version <= ANDROID_10 && !(await askForStorage())) {
      return 'denied';
    }
    // The time in its name keeps it from replacing an earlier file there.
    const unusedName = name.replace(/(\.\w+)?$/, `-${Date.now()}$1`);
    await writeFile(`${DownloadDirectoryPath}/${unusedName}`, text, 'utf8');
    return 'downloaded';
  }
  await writeFile(`${CachesDirectoryPath}/${name}`, text, 'utf8');
  await Share.share({ url: encodeURI(`file://${CachesDirectoryPath}/${name}`) });
  return 'shared';
}
