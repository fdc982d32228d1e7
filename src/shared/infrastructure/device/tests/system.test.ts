import { Linking } from 'react-native';
import { createLocaleProvider } from '../localeProvider';
import { createSystemLinks } from '../systemLinks';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'zh-Hans-CN', languageCode: 'zh' },
    { languageTag: 'en-US', languageCode: 'en' },
  ],
}));

test('lists language codes in order of preference', () => {
  expect(createLocaleProvider().getLanguageCodes()).toEqual(['zh', 'en']);
});

test('opens the dialler with the phone number', async () => {
  await createSystemLinks().callPhone('13800138000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:13800138000');
});
