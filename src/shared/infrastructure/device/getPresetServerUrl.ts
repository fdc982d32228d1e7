import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 8710;

/** A debug build that Metro serves uses the dev server on the same host. Others use `configuredUrl`. */
export function getPresetServerUrl(
  configuredUrl: string | null,
): string | null {
  if (__DEV__) {
    const { scriptURL } = NativeModules.SourceCode.getConstants();
    if (scriptURL.startsWith('http')) {
      return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
    }
  }
  return configuredUrl;
}
