export const zh = {
  addPhoto: '添加照片',
  takePhoto: '拍照',
  chooseFromLibrary: '从相册选择',
  openSettings: '打开设置',
  cameraDenied: {
    title: '未开启相机权限',
    message:
      '榫卯需要使用相机拍摄房间、施工现场和整改项。请在设置中允许，或从相册选择已有照片。',
  },
  libraryDenied: {
    title: '未开启相册权限',
    message: '榫卯需要访问相册，才能添加你选择的照片。请在设置中允许。',
  },
  pickerFailed: '无法打开相机或相册，请重试。',
  copyFailed: '照片未能保存。请清理手机存储空间后重试。',
  viewer: {
    title: '文件',
    share: '分享',
    pageCount_other: '共 {{count}} 页',
    shareFailed: '文件分享失败，请检查网络后重试。',
    loadFailedTitle: '文件加载失败',
    loadFailedMessage: '请检查网络后重试。',
    noPreview: '文件已生成。点击“分享”，可用其他应用打开或发送给他人。',
  },
};
