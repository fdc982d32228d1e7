export const en = {
  spreadsheet_unreadable:
    'This isn’t a readable XLSX, XLS or CSV file. Open it in Excel or WPS and save it as XLSX.',
  spreadsheet_encrypted: 'This file has a password. Save a copy without one.',
  spreadsheet_empty: 'This file has no rows.',
  spreadsheet_too_many_rows:
    'This file has more than {{limit}} rows. Split it into smaller files.',
  spreadsheet_too_complex:
    'This file takes too much memory to read, usually because of a stray cell far from the table. Copy the table into a new workbook.',
  spreadsheet_unbalanced_quote:
    'Row {{row}} has a quotation mark out of place. Correct it, or save the file as XLSX.',
  import_has_no_rows: 'There are no rows to import.',
  import_too_many_lines:
    'A budget holds at most {{limit}} lines, and this file would exceed that.',
};

export const zh = {
  spreadsheet_unreadable:
    '这不是可读取的 XLSX、XLS 或 CSV 文件。请用 Excel 或 WPS 打开后另存为 XLSX。',
  spreadsheet_encrypted: '文件设有密码，请另存一份不带密码的副本。',
  spreadsheet_empty: '文件里没有内容。',
  spreadsheet_too_many_rows: '文件超过了 {{limit}} 行的上限，请拆分后导入。',
  spreadsheet_too_complex:
    '读取该文件占用的内存过多，通常是离表格很远的地方有多余的单元格。请把表格复制到新文件后再试。',
  spreadsheet_unbalanced_quote:
    '第 {{row}} 行的引号不成对。请修改，或将文件另存为 XLSX。',
  import_has_no_rows: '没有可导入的行。',
  import_too_many_lines: '一份预算最多 {{limit}} 行，导入该文件会超出上限。',
};
