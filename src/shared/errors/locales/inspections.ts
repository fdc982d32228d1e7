export const en = {
  defect_not_open: 'This defect is no longer waiting for a fix.',
  defect_not_fixed: 'This defect has no fix waiting to be checked.',
  inspection_voided: 'This inspection is already void.',
  inspection_request_not_open: 'This request is already done or cancelled.',
  unanswered_items: 'Every checklist item needs an answer.',
};

export const zh = {
  defect_not_open: '该整改项已不在待整改状态。',
  defect_not_fixed: '该整改项当前没有待复验的整改。',
  inspection_voided: '该巡检已作废。',
  inspection_request_not_open: '该巡检申请已完成或已取消。',
  unanswered_items: '每个检查项都需要填写结果。',
};
