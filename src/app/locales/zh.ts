export const zh = {
  tabs: {
    workbench: '工作台',
    customers: '客户',
    projects: '项目',
    inspections: '巡检',
    me: '我的',
  },
  startFailed: '榫卯未能启动',
  signOut: '退出登录',
  crash: {
    title: '应用出错了',
    message: '已保存的内容和待同步的记录都不会丢失。',
    restart: '重新启动',
  },
};
