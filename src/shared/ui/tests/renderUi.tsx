import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { UiProvider } from '../UiProvider';

export function renderUi(element: ReactElement) {
  return render(element, { wrapper: UiProvider });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
