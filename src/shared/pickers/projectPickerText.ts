import { createTranslationHook } from '../infrastructure/i18n/i18n';

const en = {
  label: 'Project',
  search: 'Search project or customer',
  emptyTitle: 'No projects yet',
};

const zh = {
  label: '项目',
  search: '搜索项目或客户',
  emptyTitle: '还没有项目',
};

declare global {
  interface TranslationResources {
    projectPicker: typeof en;
  }
}

export const useProjectPickerText = createTranslationHook('projectPicker', {
  en,
  zh,
});
