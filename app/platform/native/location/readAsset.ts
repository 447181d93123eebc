import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Reads a text file from the Android assets or the iOS bundle. Resolves with null when it does not exist. */
export async function readAsset(assetPath: string): Promise<string | null> {
  if (Platform.OS === 'android') {
    return (await fs.existsAssets(assetPath)) ? fs.readFileAssets(assetPath, 'utf8') : null;
  }
  const path = `${fs.MainBundlePath}/${assetPath}`;
  return (await fs.exists(path)) ? fs.readFile(path, 'utf8') : null;
}
