import type { Feature } from '../../shared/navigation/types';
import { HistoryScreen } from './screens/HistoryScreen';

export const historyFeature: Feature = { screens: { History: HistoryScreen } };
