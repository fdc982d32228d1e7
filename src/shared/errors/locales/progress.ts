export const en = {
  previous_stage_not_done: 'Complete “{{name}}” first.',
  stages_already_planned: 'This project’s stages are already planned.',
  too_many_stages: 'A project can have at most {{limit}} stages.',
  pending_stages_changed:
    'The stages have just changed. Check the order and try again.',
  stage_not_pending: 'This stage has already started.',
  stage_not_active: 'This stage isn’t in progress.',
  stage_done: 'This stage is already done.',
  stage_has_site_logs: 'This stage has site logs, so it can’t be deleted.',
  stage_has_defects: 'Not verified yet: {{names}}',
  not_latest_transition: 'Only the latest start or completion can be undone.',
  project_handed_over:
    'This project has been handed over, so its stages are final.',
  site_log_empty: 'Write a note or add a photo',
  end_before_start: 'Can’t be before the start',
  stage_too_long: 'A stage can last at most {{limit}} days',
  before_previous_stage: 'Must be after the previous stage',
  date_in_future: 'Can’t be in the future',
};

export const zh = {
  previous_stage_not_done: '请先完成“{{name}}”。',
  stages_already_planned: '该项目已经排好施工阶段。',
  too_many_stages: '每个项目最多 {{limit}} 个施工阶段。',
  pending_stages_changed: '施工阶段刚有变动，请核对顺序后重试。',
  stage_not_pending: '该阶段已经开工。',
  stage_not_active: '该阶段不在施工中。',
  stage_done: '该阶段已经完工。',
  stage_has_site_logs: '该阶段已有施工日志，不能删除。',
  stage_has_defects: '尚未验收的整改项：{{names}}',
  not_latest_transition: '只能撤销最近一次开工或完工。',
  project_handed_over: '项目已竣工交付，施工阶段不能再改动。',
  site_log_empty: '请填写内容或添加照片',
  end_before_start: '不能早于开始日期',
  stage_too_long: '单个阶段最长 {{limit}} 天',
  before_previous_stage: '须晚于上一阶段',
  date_in_future: '不能晚于今天',
};
