export const zh = {
  banner: {
    offline: '离线',
    pending: '{{count}} 条待同步',
    failed: '{{count}} 条同步失败',
    conflicts_other: '{{count}} 份冲突副本',
  },
};
