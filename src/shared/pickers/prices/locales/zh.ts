export const zh = {
  title: '价格表',
  search: '搜索项目、拼音或类别',
  categories: '类别',
  add_other: '添加 {{count}} 项',
  selectItems: '请选择项目',
  perUnit: '/{{unit}}',
  unit: '单位',
  units: { piece: '个', set: '套', item: '项' },
  suggestions: '常用{{label}}',
  emptyTitle: '价格表还是空的',
  emptyMessage: '管理员可在“我的”中添加或导入价格。',
};
