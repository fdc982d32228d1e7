import { createTranslationHook } from '../infrastructure/i18n/i18n';

const en = {
  due: 'Due {{date}}',
  overdue_one: '{{count}} day overdue',
  overdue_other: '{{count}} days overdue',
  showMore: 'Show more',
};

const zh = {
  due: '{{date}}到期',
  overdue_other: '逾期 {{count}} 天',
  showMore: '查看更多',
};

declare global {
  interface TranslationResources {
    repairs: typeof en;
  }
}

export const useRepairText = createTranslationHook('repairs', { en, zh });
