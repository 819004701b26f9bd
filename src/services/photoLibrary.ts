import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system picker with its crop step. Returns null when the user cancels. */
export async function pickLibraryPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 1,
  });
  return assets?.[0]?.uri ?? null;
}
