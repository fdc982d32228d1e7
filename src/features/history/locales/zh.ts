export const zh = {
  title: '操作记录',
  subtitle: '谁在什么时候改了什么',
  empty: { title: '还没有操作记录', message: '团队的每次修改都会记录在这里。' },
};
