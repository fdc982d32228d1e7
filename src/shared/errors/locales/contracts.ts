export const en = {
  approved_budget_required:
    'Get a budget approved before creating the contract.',
  contract_exists: 'This project already has a contract.',
  contract_not_signed: 'The contract isn’t signed yet.',
  already_signed: 'The customer has already signed this.',
  record_voided: 'This has been voided.',
  contract_amount_negative: 'This would take the contract amount below zero.',
  contract_quantity_negative:
    'This would remove more of “{{name}}” than the contract has.',
  quantity_exceeds_contract:
    'Another change order has left only {{limit}} of a revised line. Check the new quantities.',
  quantity_unchanged: 'Enter a different quantity',
  change_order_empty: 'Add a line or some days before submitting.',
  change_order_not_approved:
    'A reviewer must approve this before the customer signs.',
  change_order_is_draft: 'A draft can only be deleted.',
  refund_exceeds_received: 'Can’t be more than the ¥{{limit}} received',
  received_amount_negative: 'Part of this was refunded. Void the refund first.',
  percentages_not_100: 'The shares must total 100%.',
};

export const zh = {
  approved_budget_required: '请先让预算通过审核，再新建合同。',
  contract_exists: '该项目已有合同。',
  contract_not_signed: '合同尚未签订。',
  already_signed: '客户已经签过字了。',
  record_voided: '该记录已作废。',
  contract_amount_negative: '这会使合同金额小于零。',
  contract_quantity_negative: '这会使“{{name}}”的减少量超过合同数量。',
  quantity_exceeds_contract:
    '其他增减项生效后，某个调整项目只剩 {{limit}}。请核对调整后的数量。',
  quantity_unchanged: '请输入不同的数量',
  change_order_empty: '请先添加变更明细或顺延天数再提交。',
  change_order_not_approved: '需先审核通过，才能请客户签字。',
  change_order_is_draft: '草稿只能删除，不能作废。',
  refund_exceeds_received: '不能超过已收金额 ¥{{limit}}',
  received_amount_negative: '这笔款项已有退款，请先作废退款记录。',
  percentages_not_100: '各期比例合计须为 100%。',
};
