export const en = {
  already_handed_over: 'This project has already been handed over.',
  handover_needs_completion: 'Complete every stage before the handover.',
  handover_needs_verified_defects:
    'Every defect must be verified before the handover.',
  not_handed_over: 'Hand the project over before adding a warranty ticket.',
  ticket_not_open: 'This ticket is already resolved.',
  ticket_not_resolved: 'This ticket is already open.',
};

export const zh = {
  already_handed_over: '该项目已交付。',
  handover_needs_completion: '请先完成所有施工阶段再交付。',
  handover_needs_verified_defects: '所有整改项复验通过后才能交付。',
  not_handed_over: '项目交付后才能登记保修单。',
  ticket_not_open: '该保修单已处理完成。',
  ticket_not_resolved: '该保修单已在处理中。',
};
