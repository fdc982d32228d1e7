export const en = {
  titles: {
    prices: 'Import prices',
    budget: 'Import budget lines',
    customers: 'Import customers',
  },
  stepOf: 'Step {{number}} of {{total}} · {{name}}',
  steps: {
    file: 'Choose a file',
    columns: 'Check the columns',
    preview: 'Preview',
  },
  file: {
    heading: 'Use your own spreadsheet',
    formats:
      'XLSX, XLS or CSV, up to 10 MB. Title rows, merged headers and subtotals are fine.',
    example: 'For example',
    choose: 'Choose file',
    failed: '{{name}} couldn’t be read',
    notes: {
      prices:
        'Importing again updates prices and creates no duplicates. Nothing changes until you confirm.',
      budget:
        'The rows are added to this draft, grouped by the sheet’s rooms. Nothing changes until you confirm.',
      customers:
        'You become the owner of the imported customers. Nothing changes until you confirm.',
    },
  },
  examples: {
    prices: 'Item,Unit,Unit price;Floor tiling,m²,80.50;Skirting,m,26.70',
    budget:
      'Item,Quantity,Unit price;Floor screed,6.48,32.60;Wall tiling,25.13,90.50',
    customers: 'Name,Phone;Wang Lei,138 0013 8001;Li Na,138 0013 8002',
  },
  fields: {
    name: 'Name',
    unit_price: 'Unit price',
    qty: 'Quantity',
    unit: 'Unit',
    room: 'Room',
    category: 'Category',
    note: 'Note',
    wastage_rate: 'Wastage',
    coverage_per_unit: 'Coverage per unit',
    phone: 'Phone',
    address: 'Address',
    area_m2: 'Area',
    source: 'Source',
    budget_range: 'Budget range',
  },
  columns: {
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count}} rows',
    changeFile: 'Change',
    sheet: 'Sheet',
    required: 'Required',
    optional: 'Optional',
    column: 'Column {{letter}}',
    choose: 'Choose a column',
    none: 'No column',
    fromHeadings: 'Taken from the sheet’s section headings, if it has any',
    samples: 'For example: {{values}}',
    ambiguous: 'Could be {{titles}}',
    unanswered: 'Choose the column for this',
    needsChoice_one: '{{count}} field needs your choice of column.',
    needsChoice_other: '{{count}} fields need your choice of column.',
    submit: 'Preview',
  },
  preview: {
    created: 'New',
    updated: 'Updated',
    unchanged: 'Same',
    skipped: 'Skipped',
    lines: 'Lines',
    rooms: 'Rooms',
    subtotal: 'Subtotal',
    total: 'With fee and tax',
    directCostTitle: 'The sheet’s direct cost differs',
    directCost:
      'The sheet says {{sheetAmount}}, but these lines add up to {{subtotal}}. Check the sheet’s formula and any skipped rows.',
    readable: 'Readable rows',
    skippedRows: 'Skipped rows',
    row: 'Row {{number}}',
    previousPrice: 'was {{price}}',
    moreRows_one: 'and {{count}} more row',
    moreRows_other: 'and {{count}} more rows',
    skippedHint:
      'These rows won’t be imported. To include them, correct the file, go back and choose it again.',
    emptyTitle: 'No rows to import',
    emptyMessage: 'Go back and check the sheet and its columns.',
    upToDate: 'Already up to date',
    submit_one: 'Import {{count}} row',
    submit_other: 'Import {{count}} rows',
    done_one: '{{count}} row imported',
    done_other: '{{count}} rows imported',
  },
  issues: {
    required:
      '{{field}} is empty. If it’s a formula, open the file in Excel and save it again.',
    invalid_number: '{{field}} “{{value}}” is not a number.',
    ambiguous_number:
      '{{field}} “{{value}}” can be read in two ways. Remove its thousands separator or trailing zeros.',
    foreign_currency: '{{field}} “{{value}}” is not in yuan.',
    formula_error: '{{field}} shows the formula error {{value}}.',
    invalid_phone: '“{{value}}” is not an 11-digit phone number.',
    extra_cells:
      'It has more cells than the header. Check for a comma inside a value.',
    duplicate_row: '“{{value}}” repeats row {{otherRowNumber}}.',
    conflicting_price:
      '“{{value}}” is also in row {{otherRowNumber}}, and the file gives it different prices.',
    existing_customer: 'A customer with the phone {{value}} already exists.',
    other: '{{field}} “{{value}}”: {{cause}}',
  },
  export: {
    title: 'Export company records',
    intro:
      'One Excel workbook, with a sheet for each kind of record. Photos and documents aren’t included.',
    contents: 'What it contains',
    customers: 'Customers and staff',
    customersDetail: 'With follow-ups, visits and measured rooms',
    projects: 'Projects',
    projectsDetail:
      'Designs, stages, site logs, inspections, defects and warranty tickets',
    money: 'Money',
    moneyDetail: 'Budgets, contracts, change orders, payments and costs',
    prices: 'Price list',
    pricesDetail: 'Every item with its unit and price',
    privacy:
      'The file shows full phone numbers. The export is recorded in the company’s history.',
    submit: 'Export',
  },
};
