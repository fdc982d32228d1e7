export const en = {
  last_admin: 'The company needs an admin. Give someone else that role first.',
  active_elsewhere:
    'This person has since joined a company again, so they can’t be reactivated.',
  invite_used: 'This code has already been used.',
  company_not_empty:
    'A company that has customers or other staff can’t be deleted.',
};

export const zh = {
  last_admin: '公司至少需要一名管理员，请先把该角色分配给其他人。',
  active_elsewhere: '该员工已重新加入一家公司，无法恢复。',
  invite_used: '该邀请码已被使用。',
  company_not_empty: '公司已有客户或其他员工，不能删除。',
};
