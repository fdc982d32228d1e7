export const zh = {
  tabs: {
    workbench: '工作台',
    customers: '客户',
    projects: '项目',
    inspections: '巡检',
    me: '我的',
  },
  startFailed: '榫卯未能启动',
};
