export const en = {
  customer_not_measured:
    'Submit a measurement before converting this customer.',
  contract_amount_locked: 'The amount now follows the signed contract.',
  project_completed: 'This project is already completed.',
  project_not_cancelled: 'This project has already been restored.',
  project_has_financial_records:
    'This project has a signed contract or a payment, so it can only be cancelled.',
  project_name_mismatch: 'That isn’t the project’s current name.',
};

export const zh = {
  customer_not_measured: '请先提交量房记录，再转为项目。',
  contract_amount_locked: '合同已签订，金额以合同为准。',
  project_completed: '该项目已竣工。',
  project_not_cancelled: '该项目已经恢复。',
  project_has_financial_records:
    '该项目已有签订的合同或收款记录，只能取消，不能删除。',
  project_name_mismatch: '与项目当前的名称不一致。',
};
