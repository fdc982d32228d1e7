export const zh = {
  project: {
    label: '项目',
    search: '搜索项目或客户',
    empty: '还没有项目',
    emptyMessage: '客户量房后即可转为项目。',
  },
  customer: {
    title: '选择客户',
    search: '搜索姓名、电话或地址',
    empty: '还没有客户',
  },
};
