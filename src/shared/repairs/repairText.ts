import { createTranslationHook } from '../infrastructure/i18n/i18n';

const en = {
  due: 'Due {{date}}',
  dueToday: 'Due today',
  overdue_one: '{{count}} day overdue',
  overdue_other: '{{count}} days overdue',
  showMore: 'Show more',
  site: 'Site',
  call: 'Call {{name}}',
};

const zh = {
  due: '{{date}}到期',
  dueToday: '今天到期',
  overdue_other: '逾期 {{count}} 天',
  showMore: '查看更多',
  site: '工地',
  call: '致电{{name}}',
};

declare global {
  interface TranslationResources {
    repairs: typeof en;
  }
}

export const useRepairText = createTranslationHook('repairs', { en, zh });
