import { exists, unlink } from 'react-native-fs';

/** Removes the file or the directory tree at `path`, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
