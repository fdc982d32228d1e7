export const en = {
  budget_empty: 'Add at least one line before submitting.',
  budget_total_too_large: 'A budget’s total can’t be more than ¥{{limit}}.',
  measurement_required: 'Link a measurement to this project first.',
};

export const zh = {
  budget_empty: '请至少添加一个项目后再提交。',
  budget_total_too_large: '预算合计不能超过 ¥{{limit}}。',
  measurement_required: '请先为项目关联量房记录。',
};
