import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PermissionStatus } from '../speech';

function listSpeechPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];
}

export async function getSpeechPermission(): Promise<PermissionStatus> {
  const statuses = Object.values(await checkMultiple(listSpeechPermissions()));
  if (
    statuses.some(status => status === 'blocked' || status === 'unavailable')
  ) {
    return 'denied';
  }
  // In a check, the library's "denied" means that the permission can still be requested.
  return statuses.includes('denied') ? 'undetermined' : 'granted';
}

export async function requestSpeechPermission(): Promise<PermissionStatus> {
  const statuses = Object.values(
    await requestMultiple(listSpeechPermissions()),
  );
  return statuses.every(status => status === 'granted') ? 'granted' : 'denied';
}
