import { NativeModules } from 'react-native';
import { getPresetServerUrl } from '../getPresetServerUrl';

const METRO_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

test.each([
  [true, METRO_URL, 'http://192.168.1.20:8710'],
  [true, 'file:///app/main.jsbundle', 'https://a.example'],
  [false, METRO_URL, 'https://a.example'],
])(
  'with __DEV__ %s and script %s, returns %s',
  (isDev, scriptURL, expected) => {
    Object.assign(globalThis, { __DEV__: isDev });
    NativeModules.SourceCode.getConstants = () => ({ scriptURL });

    expect(getPresetServerUrl('https://a.example')).toBe(expected);
  },
);
