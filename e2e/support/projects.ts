import { screen, userEvent } from '@testing-library/react-native';
import { pressTab, pressText } from './interactions';

/** Opens the project from the unfiltered list, at the tab `sectionName`. */
export async function openProject(name: string, sectionName = 'Overview') {
  await pressTab('Projects');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'All' }));
  await pressText(name);
  await pressTab(sectionName);
}
