export const zh = {
  fields: {
    amount: '金额',
    date: '日期',
    optionalNote: '备注（选填）',
  },
  changeOrderStatuses: {
    draft: '草稿',
    submitted: '审核中',
    approved: '待客户确认',
    rejected: '已驳回',
    confirmed: '已确认',
    voided: '已作废',
  },
  signing: {
    methods: {
      signature: '手机签字',
      photos: '纸质签字',
    },
    signature: '客户签字',
    photos: '签字文件照片',
    privacy: '仅管理员、客户负责人和项目成员可见。',
    missing: {
      signature: '请客户在框内签字',
      photos: '请添加签字文件的照片',
    },
    confirm: '确认签字',
    recordedAt: '登记时间：{{time}}',
  },
  voiding: {
    title: '作废“{{name}}”？',
    reason: '作废原因',
    voided: '已作废',
    voidedOn: '已于 {{date}}作废',
  },
};
