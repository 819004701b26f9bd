import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): void;
}

/** The directory must exist. On Android, `app.plugin.js` excludes all app data instead. */
export function excludeFromBackup(directoryUri: string): void {
  if (Platform.OS !== 'ios') return;
  requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directoryUri);
}
