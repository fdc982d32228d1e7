export const zh = {
  states: {
    draft: '草稿',
    submitted: '审核中',
    approved: '已通过',
    rejected: '已驳回',
  },
  submit: '提交审核',
  approve: '通过',
  reject: '驳回',
  createVersion: '新建版本',
  approval: {
    title: '通过该版本？',
    message: '通过后不能撤回，并会通知{{name}}。',
    confirm: '确认通过',
  },
  rejection: {
    title: '驳回该版本',
    label: '审核意见',
    placeholder: '哪些地方需要修改？',
    required: '请填写驳回的原因',
    confirm: '确认驳回',
  },
  notices: {
    cancelled: '项目已取消，仅可查看。',
    draft: '{{name}}还在编辑这份草稿。',
    submitted: '正在等待审核，暂时不能修改。',
    awaitingYou: '{{name}}已提交，等待你审核。',
    approved: '{{name}}已审核通过，内容已锁定。',
    rejected: '{{name}}已驳回',
  },
  history: {
    title: '审核记录',
    created: '创建',
    submitted: '提交审核',
  },
  current: '当前版本',
};
