import type { Feature } from '../../shared/navigation/types';
import { BudgetTemplateFormScreen } from './screens/BudgetTemplateFormScreen';
import { BudgetTemplateListScreen } from './screens/BudgetTemplateListScreen';
import { ChecklistFormScreen } from './screens/ChecklistFormScreen';
import { ChecklistListScreen } from './screens/ChecklistListScreen';
import { PriceItemFormScreen } from './screens/PriceItemFormScreen';
import { PriceListScreen } from './screens/PriceListScreen';
import { StageTemplateFormScreen } from './screens/StageTemplateFormScreen';
import { StageTemplateListScreen } from './screens/StageTemplateListScreen';

export const catalogFeature: Feature = {
  screens: {
    PriceList: PriceListScreen,
    PriceItemForm: PriceItemFormScreen,
    StageTemplates: StageTemplateListScreen,
    StageTemplateForm: StageTemplateFormScreen,
    ChecklistTemplates: ChecklistListScreen,
    ChecklistTemplateForm: ChecklistFormScreen,
    BudgetTemplates: BudgetTemplateListScreen,
    BudgetTemplateForm: BudgetTemplateFormScreen,
  },
};
