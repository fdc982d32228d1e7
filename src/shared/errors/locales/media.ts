export const en = {
  unsupported_file_type: 'Choose a JPEG, PNG, WebP, HEIC or PDF file.',
  corrupt_file: 'This file is damaged or incomplete. Choose another one.',
  encrypted_pdf: 'This PDF needs a password. Choose a copy without one.',
  too_many_pages: 'This PDF is over the limit of {{limit}} pages.',
  too_many_pixels: 'This image is over the limit of {{limit}} megapixels.',
  request_too_large:
    'A photo is too large for the server. Replace it with a smaller one.',
  server_storage_full:
    'The server has run out of space. Tell your administrator.',
  media_not_found:
    'A photo or file is no longer on the server. Remove it and add it again.',
  photo_file_missing:
    'A photo is no longer on this phone. Remove it or take it again.',
  file_copy_failed:
    'The file couldn’t be read. Free up some space on this phone and try again.',
};

export const zh = {
  unsupported_file_type: '请选择 JPEG、PNG、WebP、HEIC 或 PDF 文件。',
  corrupt_file: '文件已损坏或不完整，请选择其他文件。',
  encrypted_pdf: '该 PDF 设有密码，请选择没有密码的文件。',
  too_many_pages: '该 PDF 超过了 {{limit}} 页的上限。',
  too_many_pixels: '该图片超过了 {{limit}} 百万像素的上限。',
  request_too_large: '有照片过大，服务器无法接收。请换一张较小的照片。',
  server_storage_full: '服务器存储空间已满，请联系管理员。',
  media_not_found: '有照片或文件已不在服务器上，请移除后重新添加。',
  photo_file_missing: '有照片已不在这台手机上，请移除或重新拍摄。',
  file_copy_failed: '无法读取文件。请清理手机存储空间后重试。',
};
