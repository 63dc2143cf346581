import {
  check,
  type Permission,
  request,
  RESULTS,
} from 'react-native-permissions';

export async function hasPermission(permission: Permission): Promise<boolean> {
  return (await check(permission)) === RESULTS.GRANTED;
}

/** Resolves to whether `permission` is granted. Prompts only if the platform still allows it. */
export async function requestPermission(
  permission: Permission,
): Promise<boolean> {
  return (await request(permission)) === RESULTS.GRANTED;
}
