export const en = {
  openings_exceed_wall: 'Doors and windows add up to more than the wall area.',
  no_floor_left: 'The subtracted areas leave no floor.',
  rooms_required: 'Add at least one room first.',
  measurement_submitted: 'A submitted measurement can’t be deleted.',
  measurement_not_linkable:
    'Choose a submitted measurement that no other project uses.',
  length_in_millimetres: 'Did you mean {{limit}}\u00a0m?',
  length_not_positive: 'Must be more than 0',
};

export const zh = {
  openings_exceed_wall: '门窗面积之和超过了墙面面积。',
  no_floor_left: '扣除后已没有地面面积。',
  rooms_required: '请先添加至少一个房间。',
  measurement_submitted: '已提交的量房记录不能删除。',
  measurement_not_linkable: '请选择已提交且未被其他项目使用的量房记录。',
  length_in_millimetres: '是指 {{limit}} m 吗？',
  length_not_positive: '必须大于 0',
};
