export const en = {
  draft_exists: 'There is already a draft. Submit or delete it first.',
  version_not_draft: 'This version has been submitted, so it can’t be changed.',
  version_not_submitted: 'This version has already been reviewed.',
  own_submission: 'Another reviewer must review your own submission.',
  design_files_required: 'Add at least one drawing before you submit.',
};

export const zh = {
  draft_exists: '已有一份草稿，请先提交或删除。',
  version_not_draft: '该版本已提交，不能再修改。',
  version_not_submitted: '该版本已经审核过了。',
  own_submission: '自己提交的内容需由其他审核人审核。',
  design_files_required: '请至少添加一份图纸后再提交。',
};
