import type { Feature } from '../../shared/navigation/types';
import { BudgetEditorScreen } from './screens/BudgetEditorScreen';
import { ComparisonScreen } from './screens/ComparisonScreen';
import { TakeOffScreen } from './screens/TakeOffScreen';

export { BudgetSection } from './components/BudgetSection';

export const budgetsFeature: Feature = {
  screens: {
    BudgetEditor: BudgetEditorScreen,
    BudgetComparison: ComparisonScreen,
    BudgetTakeOff: TakeOffScreen,
  },
};
