export const en = {
  invalid_email: 'Enter an email address',
};

export const zh = {
  invalid_email: '请输入邮箱地址',
};
