export const zh = {
  pending: '待同步',
  failed: '同步失败',
  storageFull: '无法保存到手机。请清理存储空间后重试。',
  conflictCopy: {
    title: '冲突副本 · {{time}}',
    message:
      '同事先保存了这条记录，已采用同事的版本。你的修改仍保存在这台手机上。',
    action: '对比',
  },
};
